import { stat } from 'node:fs/promises';

import { MediaError } from '../adapters/ffmpeg/mediaError';
import { type ProbedMedia, probeMedia } from '../adapters/ffmpeg/probeMedia';
import { getOriginalKey, getPlaybackKey } from '../adapters/media-store/mediaKeys';
import { runInTemporaryDirectory } from '../adapters/temporaryDirectory';
import { runOwnerTransaction } from '../db/ownerTransaction';
import type { FileRow } from '../db/tables/files';
import { transcriptionRuns } from '../db/tables/transcriptionRuns';
import type { Dependencies } from '../dependencies';
import { findFile, updateFile } from '../files/fileRows';
import { enqueueDecodeMedia } from '../jobs/enqueueDecodeMedia';
import type { FilePayload } from '../jobs/payloads';
import { decodeAudio, type DecodedAudio, writePlaybackCopy } from './audio/decodeAudio';
import { hasChunks } from './chunkRows';
import { failRun } from './endRun';
import { type ActiveRun, findActiveRun, getRunPayload, updateActiveRun } from './runRows';
import { startRecognition } from './startRecognition';

/** The base timeout of the job covers this much audio beyond the file's estimated duration. */
const DURATION_TOLERANCE_SEC = 10 * 60;

/** Returns the file's active run, and creates it for a new upload. */
function openRun({ database }: Dependencies, payload: FilePayload): Promise<ActiveRun | undefined> {
  const { ownerId, fileId } = payload;
  return runOwnerTransaction(database, ownerId, async transaction => {
    const file = await findFile(transaction.database, ownerId, fileId);
    if (file?.status === 'uploaded') {
      await transaction.database
        .insert(transcriptionRuns)
        .values({ fileId, language: file.language, speakerCount: file.speakerCount })
        .onConflictDoNothing();
    }
    return findActiveRun(transaction.database, payload);
  });
}

/** Replaces this job by one with the queue and the timeout that the measured duration needs. */
function rescheduleDecode(
  { database, jobQueue }: Dependencies,
  activeRun: ActiveRun,
  durationSec: number
): Promise<void> {
  return updateActiveRun(database, getRunPayload(activeRun), async (transaction, { file }) => {
    const measuredFile = await updateFile(transaction, file.id, { durationSec });
    await enqueueDecodeMedia(jobQueue, transaction, measuredFile);
  });
}

/** Returns the size of the stored copy. */
async function storePlaybackCopy(
  { mediaStore }: Dependencies,
  file: FileRow,
  audio: DecodedAudio,
  signal: AbortSignal
): Promise<number> {
  const playbackPath = await writePlaybackCopy(audio, signal);
  await mediaStore.writeObject(getPlaybackKey(file), playbackPath);
  return (await stat(playbackPath)).size;
}

function processMedia(
  dependencies: Dependencies,
  activeRun: ActiveRun,
  media: ProbedMedia,
  signal: AbortSignal
): Promise<void> {
  const { file } = activeRun;
  const payload = getRunPayload(activeRun);
  return runInTemporaryDirectory(async directory => {
    const audio = await decodeAudio(media, directory, signal);
    const playbackSizeBytes =
      file.playbackSizeBytes ?? (await storePlaybackCopy(dependencies, file, audio, signal));
    await updateActiveRun(dependencies.database, payload, transaction =>
      updateFile(transaction, file.id, {
        playbackSizeBytes,
        durationSec: audio.durationSec,
        mediaType: media.hasVideo ? 'video' : 'audio',
      })
    );
    await startRecognition(dependencies, payload, audio, signal);
  });
}

/** The first job of the pipeline: stores the playback copy and the duration, then the chunks. */
export async function decodeMedia(
  dependencies: Dependencies,
  payload: FilePayload,
  signal: AbortSignal
): Promise<void> {
  const activeRun = await openRun(dependencies, payload);
  if (!activeRun || (await hasChunks(dependencies.database, activeRun.run.id))) return;
  const { file } = activeRun;
  try {
    await dependencies.mediaStore.readObjectByPath(getOriginalKey(file), async path => {
      const media = await probeMedia(path, signal);
      return media.estimatedDurationSec > file.durationSec + DURATION_TOLERANCE_SEC
        ? rescheduleDecode(dependencies, activeRun, media.estimatedDurationSec)
        : processMedia(dependencies, activeRun, media, signal);
    });
  } catch (error) {
    if (!(error instanceof MediaError)) throw error;
    await failRun(dependencies, getRunPayload(activeRun), error.code);
  }
}
