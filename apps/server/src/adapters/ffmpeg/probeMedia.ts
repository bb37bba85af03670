import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';

import { MAX_FILE_DURATION_SEC } from '@quotepin/contracts';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { MediaError } from './mediaError';
import { FfmpegInputError, runFfmpeg, runFfprobe } from './runFfmpeg';

/** Over all tracks. Each channel takes 115 MB of temporary disk space an hour. */
const MAX_CHANNEL_COUNT = 16;

/** Bytes 1 to 3 of an Olympus, Philips or Grundig dictation file; `enc` is an encrypted one. */
const DICTATION_SIGNATURES = ['dss', 'ds2', 'enc'];

/** Stops ffmpeg just past the limit, so that the rest of an overlong file is never read. */
export const DURATION_LIMIT_ARGUMENTS = ['-t', `${MAX_FILE_DURATION_SEC + 10}`];

const probeOutputSchema = z.object({
  format: z.object({ start_time: z.coerce.number().default(0) }),
  streams: z.array(
    z.object({
      index: z.int(),
      codec_type: z.string().optional(),
      codec_name: z.string().optional(),
      channels: z.int().default(0),
      start_time: z.coerce.number().default(0),
      disposition: z.object({ attached_pic: z.int() }),
    })
  ),
});
type ProbeOutput = z.infer<typeof probeOutputSchema>;

export interface AudioTrack {
  streamIndex: number;
  channelCount: number;
  /** How long after the start of the file the track starts. */
  delayMs: number;
}

export interface ProbedMedia {
  path: string;
  hasVideo: boolean;
  audioTracks: AudioTrack[];
  /** From the packets' timestamps, because a header's duration can be absent or wrong. */
  estimatedDurationSec: number;
}

async function readStreams(inputPath: string, signal: AbortSignal): Promise<ProbeOutput> {
  const entries =
    'format=start_time:stream=index,codec_type,codec_name,channels,start_time:stream_disposition=attached_pic';
  const outputArguments = ['-show_entries', entries, '-of', 'json'];
  return probeOutputSchema.parse(
    JSON.parse(await runFfprobe({ inputPath, outputArguments, signal }))
  );
}

function selectAudioTracks({ format, streams }: ProbeOutput): AudioTrack[] {
  const audioStreams = streams.filter(stream => stream.codec_type === 'audio');
  if (audioStreams.length === 0) throw new MediaError('no_audio_track');
  // An iPhone video has a spatial track in an unknown codec beside its stereo track.
  const knownStreams = audioStreams.filter(stream => stream.codec_name && stream.channels > 0);
  const channelCount = sumBy(knownStreams, stream => stream.channels);
  if (channelCount === 0 || channelCount > MAX_CHANNEL_COUNT)
    throw new MediaError('unsupported_media');
  return knownStreams.map(stream => ({
    streamIndex: stream.index,
    channelCount: stream.channels,
    delayMs: Math.max(0, Math.round((stream.start_time - format.start_time) * 1000)),
  }));
}

/** Reads the packets without decoding them. */
async function estimateDurationSec(
  inputPath: string,
  audioTracks: AudioTrack[],
  signal: AbortSignal
): Promise<number> {
  const outputArguments = [
    audioTracks.flatMap(track => ['-map', `0:${track.streamIndex}`]),
    DURATION_LIMIT_ARGUMENTS,
    ['-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'],
  ].flat();
  const progressReports = await runFfmpeg({ inputPath, outputArguments, signal });
  const endMicroseconds = progressReports.match(/(?<=^out_time_us=)\d+/gm)?.at(-1) ?? 0;
  return Math.round(Number(endMicroseconds) / 1e6);
}

async function diagnoseRejection(path: string, { stderr }: FfmpegInputError): Promise<MediaError> {
  if (stderr.includes('moov atom not found')) return new MediaError('truncated_media');
  const signature = await text(createReadStream(path, { start: 1, end: 3 }));
  return new MediaError(
    DICTATION_SIGNATURES.includes(signature) ? 'unsupported_dictation_format' : 'unsupported_media'
  );
}

/** Throws a MediaError unless the file has audio within the limits. */
export async function probeMedia(path: string, signal: AbortSignal): Promise<ProbedMedia> {
  try {
    const probeOutput = await readStreams(path, signal);
    const audioTracks = selectAudioTracks(probeOutput);
    const estimatedDurationSec = await estimateDurationSec(path, audioTracks, signal);
    if (estimatedDurationSec > MAX_FILE_DURATION_SEC) throw new MediaError('media_too_long');
    const hasVideo = probeOutput.streams.some(
      stream => stream.codec_type === 'video' && !stream.disposition.attached_pic
    );
    return { path, hasVideo, audioTracks, estimatedDurationSec };
  } catch (error) {
    throw error instanceof FfmpegInputError ? await diagnoseRejection(path, error) : error;
  }
}
