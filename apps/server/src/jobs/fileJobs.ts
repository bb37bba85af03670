import type { JobDefinition } from './jobDefinition';
import { emptyPayloadSchema, type FilePayload, filePayloadSchema } from './payloads';

export const deleteFileMediaJob: JobDefinition<FilePayload> = {
  name: 'delete-file-media',
  payloadSchema: filePayloadSchema,
  retryLimit: 18,
  timeoutSec: 300,
};

export const purgeExpiredTrashJob: JobDefinition = {
  name: 'purge-expired-trash',
  payloadSchema: emptyPayloadSchema,
  retryLimit: 0,
  timeoutSec: 1800,
  schedule: '10 * * * *',
};

export const clearAbandonedUploadsJob: JobDefinition = {
  name: 'clear-abandoned-uploads',
  payloadSchema: emptyPayloadSchema,
  retryLimit: 0,
  timeoutSec: 1800,
  schedule: '40 3 * * *',
};
