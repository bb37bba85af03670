import { z } from 'zod';

import { dateTimeSchema, idSchema, syncedEntitySchema } from './common';

export const TRANSCRIPT_ERROR_STATUSES = { transcript_not_ready: 409 } as const;

export const transcriptSchema = syncedEntitySchema.extend({
  fileId: idSchema,
  kind: z.enum(['machine', 'human']),
  /** What produced the text: a speech engine's name, `subtitles` or `review`. */
  engine: z.string(),
  providerJobId: z.string(),
  confidence: z.number(),
  /** Increases with each edit and each replacement. */
  version: z.int(),
  segmentCount: z.int(),
  updatedAt: dateTimeSchema,
});
export type Transcript = z.infer<typeof transcriptSchema>;

export const wordSchema = z.object({ text: z.string(), startMs: z.int(), endMs: z.int() });
export type Word = z.infer<typeof wordSchema>;

/** Text that a later write replaced before its author had seen it. */
export const segmentConflictSchema = z.object({ id: idSchema, text: z.string() });
export type SegmentConflict = z.infer<typeof segmentConflictSchema>;

export const segmentSchema = syncedEntitySchema.extend({
  transcriptId: idSchema,
  fileId: idSchema,
  index: z.int(),
  speaker: z.string(),
  startMs: z.int(),
  endMs: z.int(),
  text: z.string(),
  /** The text before the first edit; null while the text is unedited. */
  originalText: z.string().nullable(),
  /** Each word's `text` occurs in the segment's `text`, in order. */
  words: z.array(wordSchema),
  /** Indexes into `words`. */
  lowConfidenceWordIdx: z.array(z.int()),
  version: z.int(),
  conflicts: z.array(segmentConflictSchema),
});
export type Segment = z.infer<typeof segmentSchema>;

export const transcriptResponseSchema = z.object({
  transcript: transcriptSchema,
  segments: z.array(segmentSchema),
});
export type TranscriptResponse = z.infer<typeof transcriptResponseSchema>;
