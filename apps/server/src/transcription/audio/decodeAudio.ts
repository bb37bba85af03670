import { appendFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { MAX_FILE_DURATION_SEC } from '@quotepin/contracts';

import { decodeChannels } from '../../adapters/ffmpeg/decodeChannels';
import { encodePlaybackCopy } from '../../adapters/ffmpeg/encodePlaybackCopy';
import { MediaError } from '../../adapters/ffmpeg/mediaError';
import type { ProbedMedia } from '../../adapters/ffmpeg/probeMedia';
import { type ChannelGroup, groupChannels, readMix } from './channelGroups';
import { readPcmDurationMs } from './pcmFile';
import { listBlocks } from './timeSpans';

export interface DecodedAudio {
  /** The temporary directory that holds the channels' files and whatever derives from them. */
  directory: string;
  groups: ChannelGroup[];
  durationMs: number;
  /** Rounded to the nearest second, so that an encoder's padding never costs another minute. */
  durationSec: number;
}

export async function decodeAudio(
  media: ProbedMedia,
  directory: string,
  signal: AbortSignal
): Promise<DecodedAudio> {
  const channelPaths = await decodeChannels(media, directory, signal);
  const durationMs = Math.max(...(await Promise.all(channelPaths.map(readPcmDurationMs))));
  if (durationMs === 0) throw new MediaError('no_audio_track');
  const durationSec = Math.max(1, Math.round(durationMs / 1000));
  if (durationSec > MAX_FILE_DURATION_SEC) throw new MediaError('media_too_long');
  return {
    directory,
    durationMs,
    durationSec,
    groups: await groupChannels(channelPaths, durationMs),
  };
}

/** Mixes every channel into the playback copy, and returns its path. */
export async function writePlaybackCopy(audio: DecodedAudio, signal: AbortSignal): Promise<string> {
  const mixPath = join(audio.directory, 'mix.pcm');
  const playbackPath = join(audio.directory, 'playback.m4a');
  for (const block of listBlocks(audio.durationMs)) {
    signal.throwIfAborted();
    const samples = await readMix(audio.groups.flat(), block);
    await appendFile(mixPath, new Uint8Array(samples.buffer));
  }
  await encodePlaybackCopy(mixPath, playbackPath, signal);
  await rm(mixPath);
  return playbackPath;
}
