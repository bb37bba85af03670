import { noop } from 'es-toolkit';

import type { SyncQueue } from '../sync/syncQueue';
import { listUploadItems } from './recordingDraft';

/**
 * The queue merges only into a file's last item, so behind a bookmark Name & Save queues a second
 * upload. This copies its details to the first, which is the one that creates the file on the server.
 */
export function mergeRepeatedUploads(queue: SyncQueue): void {
  queue.items.subscribe(() => {
    const uploadItems = listUploadItems(queue);
    const lastItem = uploadItems.at(-1);
    const firstItem = uploadItems.find(item => item.entityId === lastItem?.entityId);
    if (firstItem && lastItem && firstItem.payload !== lastItem.payload)
      queue.updateItem(firstItem.id, { payload: lastItem.payload }).catch(noop);
  });
}
