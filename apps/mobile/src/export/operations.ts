import { postExport } from '../api/exportApi';
import { type FilePayload, getFileTarget, type QueueOperation } from '../sync/queueOperation';

/** Reports an export to the audit log. It is queued because an export also works offline. */
export const recordExportOperation: QueueOperation<FilePayload> = {
  entity: 'export',
  op: 'upsert',
  getTarget: getFileTarget,
  applyLocally: () => Promise.resolve(),
  async send({ api, mutationId, signal }, { fileId }) {
    await postExport(api, fileId, mutationId, signal);
    return {};
  },
};
