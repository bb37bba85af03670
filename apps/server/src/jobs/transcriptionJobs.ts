import { idSchema } from '@quotepin/contracts';
import { z } from 'zod';

import type { JobDefinition } from './jobDefinition';
import {
  emptyPayloadSchema,
  type FilePayload,
  filePayloadSchema,
  type OwnerPayload,
  ownerPayloadSchema,
} from './payloads';

const runPayloadSchema = filePayloadSchema.extend({ runId: idSchema });
export type RunPayload = z.infer<typeof runPayloadSchema>;

const chunkPayloadSchema = runPayloadSchema.extend({ chunkIndex: z.int() });
export type ChunkPayload = z.infer<typeof chunkPayloadSchema>;

/** `enqueueDecodeMedia` extends the timeout by the file's size and duration. */
export const decodeMediaJob: JobDefinition<FilePayload> = {
  name: 'decode-media',
  payloadSchema: filePayloadSchema,
  retryLimit: 3,
  timeoutSec: 90,
};

/** The same job in a queue of its own, so that a short file never waits behind a long one. */
export const decodeLongMediaJob: JobDefinition<FilePayload> = {
  ...decodeMediaJob,
  name: 'decode-long-media',
};

export const transcribeChunkJob: JobDefinition<ChunkPayload> = {
  name: 'transcribe-chunk',
  payloadSchema: chunkPayloadSchema,
  retryLimit: 4,
  timeoutSec: 120,
};

export const assembleTranscriptJob: JobDefinition<RunPayload> = {
  name: 'assemble-transcript',
  payloadSchema: runPayloadSchema,
  retryLimit: 3,
  timeoutSec: 180,
};

export const deleteChunkAudioJob: JobDefinition<RunPayload> = {
  name: 'delete-chunk-audio',
  payloadSchema: runPayloadSchema,
  retryLimit: 15,
  timeoutSec: 60,
};

/** Continues the owner's files that have `isWaitingForMinutes` set. Enqueued when the plan changes. */
export const resumeWaitingFilesJob: JobDefinition<OwnerPayload> = {
  name: 'resume-waiting-files',
  payloadSchema: ownerPayloadSchema,
  retryLimit: 5,
  timeoutSec: 60,
};

/** Continues waiting files in a new month. It is hourly, so that downtime at midnight only delays it. */
export const sweepWaitingFilesJob: JobDefinition = {
  name: 'sweep-waiting-files',
  payloadSchema: emptyPayloadSchema,
  retryLimit: 0,
  timeoutSec: 1800,
  schedule: '1 * * * *',
};
