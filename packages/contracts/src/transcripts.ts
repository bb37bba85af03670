import { z } from 'zod';

import { dateTimeSchema, idSchema, syncedEntitySchema, textSchema } from './common';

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

const wordSchema = z.object({ text: z.string(), startMs: z.int(), endMs: z.int() });
export type Word = z.infer<typeof wordSchema>;

/** Text that a later write replaced before its author had seen it. */
const segmentConflictSchema = z.object({ id: idSchema, text: z.string() });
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

const MAX_SEGMENT_TEXT_LENGTH = 20_000;
export const MAX_SPEAKER_NAME_LENGTH = 80;
const MAX_ASSIGNED_SEGMENT_COUNT = 20_000;

export const speakerNameSchema = textSchema.trim().min(1).max(MAX_SPEAKER_NAME_LENGTH);
export const segmentTextSchema = textSchema.trim().min(1).max(MAX_SEGMENT_TEXT_LENGTH);

const segmentEditSchema = z.object({
  text: segmentTextSchema.optional(),
  speaker: speakerNameSchema.optional(),
  /** The conflicts that the user has seen and settled with this edit. */
  resolvedConflictIds: z.array(idSchema).optional(),
});
export type SegmentEdit = z.infer<typeof segmentEditSchema>;

export const editSegmentRequestSchema = segmentEditSchema
  .extend({
    mutationId: idSchema,
    baseVersion: z.int().min(0),
    /** The text that the user was looking at. If it is still current, a stale `baseVersion` is no conflict. */
    baseText: textSchema.optional(),
  })
  .refine(
    request => request.text !== undefined || request.speaker !== undefined,
    'Either text or speaker is required'
  );
export type EditSegmentRequest = z.infer<typeof editSegmentRequestSchema>;

export const segmentResponseSchema = z.object({ segment: segmentSchema });

export const assignSpeakerRequestSchema = z.object({
  mutationId: idSchema,
  speaker: speakerNameSchema,
  segmentIndexes: z.array(z.int32().min(0)).min(1).max(MAX_ASSIGNED_SEGMENT_COUNT),
});
export type AssignSpeakerRequest = z.infer<typeof assignSpeakerRequestSchema>;
