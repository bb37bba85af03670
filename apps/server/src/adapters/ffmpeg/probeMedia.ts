import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';

import { MAX_FILE_DURATION_SEC } from '@quotepin/contracts';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { MediaError } from './mediaError';
import { estimateDurationSec, readStreamStartSec } from './packetTimes';
import { FfmpegInputError, runFfprobe } from './runFfmpeg';

/** Over all tracks. Each channel takes 115 MB of temporary disk space an hour. */
const MAX_CHANNEL_COUNT = 16;

/** Bytes 1 to 3 of a Digital Speech Standard file; `enc` is an encrypted one. */
const DICTATION_SIGNATURES = ['dss', 'ds2', 'enc'];

/** ffmpeg computes their timestamps, and does so wrongly after a change of the sample rate. */
const FORMATS_WITHOUT_TIMESTAMPS = ['aac', 'mp3'];

const PROBE_ENTRIES =
  'format=format_name,start_time:stream=index,codec_type,sample_fmt,channels:stream_disposition=attached_pic';

const probeOutputSchema = z.object({
  format: z.object({ format_name: z.string(), start_time: z.coerce.number().default(0) }),
  streams: z.array(
    z.object({
      index: z.int(),
      codec_type: z.string().optional(),
      /** Absent when ffmpeg has no decoder for the stream. */
      sample_fmt: z.string().optional(),
      channels: z.int().default(0),
      disposition: z.object({ attached_pic: z.int() }),
    })
  ),
});
type Stream = z.infer<typeof probeOutputSchema>['streams'][number];

export interface AudioTrack {
  streamIndex: number;
  channelCount: number;
  /** How long after the start of the file the track starts. */
  delayMs: number;
}

export interface ProbedMedia {
  path: string;
  hasVideo: boolean;
  hasTimestamps: boolean;
  audioTracks: AudioTrack[];
  estimatedDurationSec: number;
}

function selectAudioStreams(streams: Stream[]): Stream[] {
  const audioStreams = streams.filter(stream => stream.codec_type === 'audio');
  if (audioStreams.length === 0) throw new MediaError('no_audio_track');
  // An iPhone video can have an undecodable spatial track beside its stereo track.
  const decodableStreams = audioStreams.filter(stream => stream.sample_fmt && stream.channels > 0);
  const channelCount = sumBy(decodableStreams, stream => stream.channels);
  if (channelCount === 0 || channelCount > MAX_CHANNEL_COUNT)
    throw new MediaError('unsupported_media');
  return decodableStreams;
}

async function describeMedia(path: string, signal: AbortSignal): Promise<ProbedMedia> {
  const outputArguments = ['-show_entries', PROBE_ENTRIES, '-of', 'json'];
  const output = await runFfprobe({ inputPath: path, outputArguments, signal });
  const { format, streams } = probeOutputSchema.parse(JSON.parse(output));

  const audioTracks: AudioTrack[] = [];
  for (const { index, channels } of selectAudioStreams(streams)) {
    const startSec =
      streams.length > 1 ? await readStreamStartSec(path, index, signal) : format.start_time;
    const delayMs = Math.max(0, Math.round((startSec - format.start_time) * 1000));
    audioTracks.push({ streamIndex: index, channelCount: channels, delayMs });
  }
  const streamIndexes = audioTracks.map(track => track.streamIndex);
  return {
    path,
    audioTracks,
    hasVideo: streams.some(
      stream => stream.codec_type === 'video' && !stream.disposition.attached_pic
    ),
    hasTimestamps: !FORMATS_WITHOUT_TIMESTAMPS.includes(format.format_name),
    estimatedDurationSec: await estimateDurationSec(path, streamIndexes, signal),
  };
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
  const media = await describeMedia(path, signal).catch(async (error: unknown) => {
    throw error instanceof FfmpegInputError ? await diagnoseRejection(path, error) : error;
  });
  if (media.estimatedDurationSec > MAX_FILE_DURATION_SEC) throw new MediaError('media_too_long');
  return media;
}
