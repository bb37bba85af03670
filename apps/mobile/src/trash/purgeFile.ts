import { getTrashDaysLeft } from '@quotepin/core';

import { listTrashedFiles } from '../storage/fileQueries';
import { deleteOrphanedMedia } from '../sync/deleteOrphanedMedia';
import type { Sync } from '../sync/startSync';
import type { SyncContext } from '../sync/syncContext';
import { purgeFileOperation } from './operations';

type PurgeContext = SyncContext & Pick<Sync, 'queue'>;

/** Deletes the file from this phone now, and queues its purge on the server. */
export async function purgeFile(context: PurgeContext, fileId: string): Promise<void> {
  await context.queue.enqueue(purgeFileOperation, { fileId });
  await deleteOrphanedMedia(context);
}

/** Purges the expired files that the server never saw. For the others, the server sends a tombstone. */
export async function purgeExpiredTrash(context: PurgeContext): Promise<void> {
  for (const { id, changeSequence, deletedAt } of await context.database.read(listTrashedFiles)) {
    if (changeSequence === 0 && deletedAt && getTrashDaysLeft(deletedAt, new Date()) === 0)
      await purgeFile(context, id);
  }
}
