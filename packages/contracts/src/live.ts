import { z } from 'zod';

import { textSchema } from './common';
import { errorResponseSchema } from './errors';
import { createFileRequestSchema, MAX_FILE_DURATION_SEC } from './files';
import { segmentSchema } from './transcripts';

export const LIVE_PATH = '/live';
export const MAX_LIVE_MESSAGE_BYTES = 64 * 1024;
export const LIVE_HEARTBEAT_INTERVAL_MS = 5000;

const MAX_ACCESS_TOKEN_LENGTH = 256;

const liveStartSchema = z.object({
  type: z.literal('start'),
  accessToken: textSchema.max(MAX_ACCESS_TOKEN_LENGTH),
  file: createFileRequestSchema.pick({ id: true, title: true, language: true }),
  /** The time in the recording of the first byte that this socket carries. */
  startMs: z
    .int()
    .min(0)
    .max(MAX_FILE_DURATION_SEC * 1000),
});
export type LiveStart = z.infer<typeof liveStartSchema>;

/** The client's text messages. Between `ready` and `finish`, its binary messages are consecutive ADTS bytes. */
export const liveClientMessageSchema = z.discriminatedUnion('type', [
  liveStartSchema,
  z.object({ type: z.literal('finish') }),
]);
export type LiveClientMessage = z.infer<typeof liveClientMessageSchema>;

const liveSegmentSchema = segmentSchema.pick({
  speaker: true,
  startMs: true,
  text: true,
  words: true,
});
export type LiveSegment = z.infer<typeof liveSegmentSchema>;

export const liveServerMessageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('heartbeat') }),
  /** The open utterance so far. The next `partial` or `final` replaces it. */
  liveSegmentSchema.pick({ text: true, words: true }).extend({ type: z.literal('partial') }),
  z.object({ type: z.literal('final'), segments: z.array(liveSegmentSchema) }),
  /** The server fell behind, and did not recognize this span. */
  z.object({ type: z.literal('skipped'), startMs: z.int(), endMs: z.int() }),
  /** The server closes the socket after it. */
  errorResponseSchema.extend({ type: z.literal('error') }),
]);
export type LiveServerMessage = z.infer<typeof liveServerMessageSchema>;
