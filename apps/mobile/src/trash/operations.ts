import { deleteFile, postPurge, postRestore } from '../api/fileApi';
import { updateLocalFile } from '../storage/fileQueries';
import { deleteRows } from '../storage/storeChanges';
import { type FilePayload, getFileTarget, type QueueOperation } from '../sync/queueOperation';

export const trashFileOperation: QueueOperation<FilePayload & { deletedAt: string }> = {
  entity: 'trashEntries',
  op: 'upsert',
  getTarget: getFileTarget,
  applyLocally: (queries, { fileId, deletedAt }) => updateLocalFile(queries, fileId, { deletedAt }),
  send: async ({ api, mutationId }, { fileId }) => ({
    files: [await deleteFile(api, fileId, mutationId)],
  }),
};

export const restoreFileOperation: QueueOperation<FilePayload> = {
  entity: 'trashEntries',
  op: 'delete',
  getTarget: getFileTarget,
  applyLocally: (queries, { fileId }) => updateLocalFile(queries, fileId, { deletedAt: null }),
  send: async ({ api, mutationId }, { fileId }) => ({
    files: [await postRestore(api, fileId, mutationId)],
  }),
};

export const purgeFileOperation: QueueOperation<FilePayload> = {
  entity: 'files',
  op: 'delete',
  getTarget: getFileTarget,
  supersedesEarlierItems: true,
  applyLocally: (queries, { fileId }) => deleteRows(queries, 'files', [fileId]),
  async send({ api, mutationId }, { fileId }) {
    // The move to the trash may have been among the superseded items.
    await deleteFile(api, fileId, mutationId);
    await postPurge(api, fileId);
    return {};
  },
};
