import { postRetry } from '../api/fileApi';
import { updateLocalFile } from '../storage/fileQueries';
import type { QueueOperation } from '../sync/queueOperation';

/** Resumes a failed transcription from its last good state. */
export const retryTranscriptionOperation: QueueOperation<{ fileId: string }> = {
  entity: 'transcriptionRetry',
  op: 'upsert',
  getTarget: ({ fileId }) => ({ entityId: fileId, orderingKey: fileId }),
  applyLocally: (queries, { fileId }) =>
    updateLocalFile(queries, fileId, { status: 'uploaded', failureCode: null }),
  send: async ({ api }, { fileId }) => ({ files: [await postRetry(api, fileId)] }),
};
