import { z } from 'zod';

import { dateTimeSchema, idParamsSchema, idSchema, syncedEntitySchema, textSchema } from './common';
import { failureCodeSchema, languageSchema, speakerCountSchema } from './transcription';

export const FILE_ERROR_STATUSES = {
  invalid_part: 400,
  upload_incomplete: 409,
  checksum_mismatch: 409,
  invalid_file_status: 409,
  file_too_large: 413,
  file_too_long: 413,
  invalid_range: 416,
} as const;

export const MAX_FILE_SIZE_BYTES = 4 * 1024 ** 3;
export const MAX_FILE_DURATION_SEC = 10 * 60 * 60;
export const MAX_TITLE_LENGTH = 120;
const MAX_TAG_LENGTH = 40;
/** The length of the audio that `GET /files/{id}/clip` returns. */
export const CLIP_DURATION_MS = 45_000;

const fileStatusSchema = z.enum([
  'local',
  'uploading',
  'uploaded',
  'transcribing',
  'ready',
  'failed',
]);
export type FileStatus = z.infer<typeof fileStatusSchema>;

const mediaTypeSchema = z.enum(['audio', 'video']);
const fileSourceSchema = z.enum(['recorded', 'imported']);

export const fileSchema = syncedEntitySchema.extend({
  ownerId: idSchema,
  title: z.string(),
  tag: z.string().nullable(),
  language: z.string(),
  speakerCount: z.int().nullable(),
  mediaType: mediaTypeSchema,
  source: fileSourceSchema,
  /** The client's estimate (0 when unknown) until the server has decoded the media. */
  durationSec: z.int(),
  sizeBytes: z.int(),
  storageKey: z.string().nullable(),
  sha256: z.string().nullable(),
  /** Null until the playback copy exists. */
  playbackSizeBytes: z.int().nullable(),
  status: fileStatusSchema,
  /** The completed fraction of the transcription, from 0 to 1. */
  progress: z.number(),
  /** True while an `uploaded` file needs more minutes than the plan has left. */
  isWaitingForMinutes: z.boolean(),
  failureCode: failureCodeSchema.nullable(),
  /** The current transcript. */
  transcriptId: idSchema.nullable(),
  liveDraft: z.boolean(),
  createdAt: dateTimeSchema,
  updatedAt: dateTimeSchema,
  deletedAt: dateTimeSchema.nullable(),
});
export type MediaFile = z.infer<typeof fileSchema>;

/** The fields that a user enters for a file. */
export const fileDetailsSchema = z.object({
  title: textSchema.trim().min(1).max(MAX_TITLE_LENGTH),
  tag: textSchema.trim().max(MAX_TAG_LENGTH).nullish(),
  language: languageSchema,
  speakerCount: speakerCountSchema.nullish(),
});
export type FileDetails = z.infer<typeof fileDetailsSchema>;

export const createFileRequestSchema = fileDetailsSchema.extend({
  id: idSchema,
  mediaType: mediaTypeSchema,
  source: fileSourceSchema,
  sizeBytes: z.int().min(1),
  durationSec: z.number().min(0).nullish(),
  /** When the device created the file, which precedes the request after an offline period. */
  createdAt: dateTimeSchema.refine(value => value >= '1970', 'Precedes 1970').optional(),
  /** When present, `complete` refuses an upload whose SHA-256 differs. */
  sha256: z.hash('sha256').toLowerCase().optional(),
  /** The client will attach a transcript before `complete`, so the file needs no minutes. */
  hasTranscript: z.boolean().optional(),
});
export type CreateFileRequest = z.infer<typeof createFileRequestSchema>;

export const updateFileRequestSchema = fileDetailsSchema
  .pick({ title: true, tag: true })
  .partial()
  .extend({ mutationId: idSchema });
export type UpdateFileRequest = z.infer<typeof updateFileRequestSchema>;

export const partParamsSchema = idParamsSchema.extend({ n: z.coerce.number().int().min(1) });

export const clipQuerySchema = z.object({
  startMs: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_FILE_DURATION_SEC * 1000),
});

export const fileResponseSchema = z.object({ file: fileSchema });
export type FileResponse = z.infer<typeof fileResponseSchema>;

export const createFileResponseSchema = fileResponseSchema.extend({
  partSizeBytes: z.int(),
  receivedPartNumbers: z.array(z.int()),
});
export type CreateFileResponse = z.infer<typeof createFileResponseSchema>;
