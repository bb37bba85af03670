import { z } from 'zod';

import { runFfmpeg, runFfprobe } from './runFfmpeg';

/** More than 10 hours of 20 ms packets. The rest of an overlong file is never read. */
const MAX_PACKET_COUNT = 2_000_000;

const packetsSchema = z.object({
  packets: z.array(z.object({ pts_time: z.coerce.number().optional() })),
});

/** ffprobe's `start_time` cannot serve: it misses a start that is more than 5 s late. */
export async function readStreamStartSec(
  inputPath: string,
  streamIndex: number,
  signal: AbortSignal
): Promise<number> {
  const outputArguments = [
    ['-select_streams', `${streamIndex}`, '-read_intervals', '%+#1'],
    ['-show_entries', 'packet=pts_time', '-of', 'json'],
  ].flat();
  const { packets } = packetsSchema.parse(
    JSON.parse(await runFfprobe({ inputPath, outputArguments, signal }))
  );
  return packets[0]?.pts_time ?? 0;
}

/** Reads the packets without decoding them, because a header's duration can be absent or wrong. */
export async function estimateDurationSec(
  inputPath: string,
  streamIndexes: number[],
  signal: AbortSignal
): Promise<number> {
  const outputArguments = [
    streamIndexes.flatMap(streamIndex => ['-map', `0:${streamIndex}`]),
    ['-frames:a', `${MAX_PACKET_COUNT}`, '-c', 'copy', '-progress', 'pipe:1', '-f', 'null', '-'],
  ].flat();
  const progressReports = await runFfmpeg({ inputPath, outputArguments, signal });
  const endMicroseconds = progressReports.match(/(?<=^out_time_us=)\d+/gm)?.at(-1) ?? 0;
  return Math.round(Number(endMicroseconds) / 1e6);
}
