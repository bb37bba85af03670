import type { JobDefinition } from './jobDefinition';
import {
  type FilePayload,
  filePayloadSchema,
  type OwnerPayload,
  ownerPayloadSchema,
} from './payloads';

export const decodeMediaJob: JobDefinition<FilePayload> = {
  name: 'decode-media',
  payloadSchema: filePayloadSchema,
  retryLimit: 3,
  timeoutSec: 900,
};

/** Continues the owner's files that have `isWaitingForMinutes` set. Enqueued when the plan changes. */
export const resumeWaitingFilesJob: JobDefinition<OwnerPayload> = {
  name: 'resume-waiting-files',
  payloadSchema: ownerPayloadSchema,
  retryLimit: 5,
  timeoutSec: 60,
};
