import type { MediaFile } from '@quotepin/contracts';

import { patchFile, postRetry, postTranscribe } from '../api/fileApi';
import { updateLocalFile } from '../storage/fileQueries';
import { type FilePayload, getFileTarget, type QueueOperation } from '../sync/queueOperation';

export const renameFileOperation: QueueOperation<
  FilePayload & Partial<Pick<MediaFile, 'title' | 'tag'>>
> = {
  entity: 'fileDetails',
  op: 'upsert',
  getTarget: getFileTarget,
  mergePayloads: (queuedPayload, newPayload) => ({ ...queuedPayload, ...newPayload }),
  applyLocally: (queries, { fileId, ...details }) => updateLocalFile(queries, fileId, details),
  send: async ({ api, mutationId }, { fileId, ...details }) => ({
    files: [await patchFile(api, fileId, { ...details, mutationId })],
  }),
};

/** Resumes a failed transcription from its last good state. */
export const retryTranscriptionOperation: QueueOperation<FilePayload> = {
  entity: 'transcriptionRetries',
  op: 'upsert',
  getTarget: getFileTarget,
  applyLocally: (queries, { fileId }) => updateLocalFile(queries, fileId, { status: 'uploaded' }),
  send: async ({ api }, { fileId }) => ({ files: [await postRetry(api, fileId)] }),
};

export const transcribeAgainOperation: QueueOperation<
  FilePayload & Pick<MediaFile, 'language' | 'speakerCount'>
> = {
  entity: 'transcriptions',
  op: 'upsert',
  getTarget: getFileTarget,
  applyLocally: (queries, { fileId }) => updateLocalFile(queries, fileId, { status: 'uploaded' }),
  send: async ({ api, mutationId }, { fileId, ...options }) => ({
    files: [await postTranscribe(api, fileId, { ...options, mutationId })],
  }),
};
