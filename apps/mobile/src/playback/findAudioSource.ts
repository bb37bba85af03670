import { noop } from 'es-toolkit';

import { AppError, getErrorCode } from '../appError';
import { findFile, getLocalMedia } from '../storage/fileQueries';
import type { SyncContext } from '../sync/syncContext';
import type { AudioDownloads } from './audioDownloads';

/**
 * Both platforms seek exactly in these. In MP3 and in video containers a position can differ from
 * the transcript's, or a second audio track can be skipped, so the playback copy is preferred.
 */
const EXACT_SEEK_PATTERN = /\.(aac|m4a|wav|flac)$/;
const CLIP_TIMEOUT_MS = 8000;

export interface AudioSource {
  path: string;
  /** Where the source starts in the recording. Null when it is the whole recording. */
  clipStartMs: number | null;
}

async function downloadClip(
  { api, storage }: SyncContext,
  fileId: string,
  startMs: number,
  signal: AbortSignal
): Promise<AudioSource> {
  const path = await storage.createCachePath(`${fileId}.${startMs}.clip.m4a`);
  await api.downloadFile({
    path: `/files/${fileId}/clip?startMs=${startMs}`,
    localPath: path,
    signal,
    timeoutMs: CLIP_TIMEOUT_MS,
  });
  return { path, clipStartMs: startMs };
}

/** Finds audio that holds `positionMs`. Without it on the phone, fetches a clip and starts the download. */
export async function findAudioSource(
  context: SyncContext,
  audioDownloads: AudioDownloads,
  { fileId, positionMs, signal }: { fileId: string; positionMs: number; signal: AbortSignal }
): Promise<AudioSource> {
  const { database, storage } = context;
  const file = await database.read(queries => findFile(queries, fileId));
  const { localUri, playbackUri } = await database.read(queries => getLocalMedia(queries, fileId));
  const createLocalSource = (uri: string): AudioSource => ({
    path: storage.resolveUri(uri),
    clipStartMs: null,
  });

  if (playbackUri) return createLocalSource(playbackUri);
  if (localUri && (EXACT_SEEK_PATTERN.test(localUri) || !file?.playbackSizeBytes))
    return createLocalSource(localUri);
  if (!file?.playbackSizeBytes) throw new AppError('audio_not_ready');
  try {
    const clip = await downloadClip(context, fileId, Math.round(positionMs), signal);
    // After a failed download, playback continues from clips and the next clip starts it again.
    audioDownloads.downloadAudio(file).catch(noop);
    return clip;
  } catch (error) {
    if (localUri) return createLocalSource(localUri);
    throw getErrorCode(error) === 'network_unavailable'
      ? new AppError('audio_not_downloaded')
      : error;
  }
}
