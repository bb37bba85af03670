import { join } from 'node:path';

import { MAX_FILE_DURATION_SEC } from '@quotepin/contracts';
import { range } from 'es-toolkit';

import { SAMPLE_RATE_HZ } from '../speech/speechRecognizer';
import { MediaError } from './mediaError';
import type { AudioTrack, ProbedMedia } from './probeMedia';
import { FfmpegInputError, runFfmpeg } from './runFfmpeg';

function buildChannelArguments(
  media: ProbedMedia,
  track: AudioTrack,
  channelIndex: number
): string[] {
  const filters = [
    `pan=mono|c0=c${channelIndex}`,
    `aresample=${SAMPLE_RATE_HZ}`,
    // Fills gaps in the timestamps with silence. Its `first_pts=0` could replace `adelay`, but that
    // pads from 0 again whenever the audio format changes in the middle of a file.
    ...(media.hasTimestamps ? ['aresample=async=1'] : []),
    `adelay=${track.delayMs}`,
  ];
  return [
    ['-map', `0:${track.streamIndex}`, '-af', filters.join()],
    // One more second lets the caller see that the file exceeds the limit.
    ['-t', `${MAX_FILE_DURATION_SEC + 1}`, '-f', 's16le'],
  ].flat();
}

/**
 * Decodes each channel of each track to its own file of 16 kHz signed 16-bit PCM, and returns the
 * paths. Every file starts at time 0 of the recording.
 */
export async function decodeChannels(
  media: ProbedMedia,
  outputDirectory: string,
  signal: AbortSignal
): Promise<string[]> {
  const outputs = media.audioTracks.flatMap(track =>
    range(track.channelCount).map(channelIndex => ({
      channelArguments: buildChannelArguments(media, track, channelIndex),
      path: join(outputDirectory, `channel-${track.streamIndex}-${channelIndex}.pcm`),
    }))
  );
  const outputArguments = outputs.flatMap(output => [...output.channelArguments, output.path]);
  try {
    await runFfmpeg({ inputPath: media.path, outputArguments, signal });
  } catch (error) {
    throw error instanceof FfmpegInputError ? new MediaError('unsupported_media') : error;
  }
  return outputs.map(output => output.path);
}
