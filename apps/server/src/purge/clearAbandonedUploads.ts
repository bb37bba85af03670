import { and, eq, gt, lt, notExists, sql } from 'drizzle-orm';

import { getOriginalKey } from '../adapters/media-store/mediaKeys';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { files, uploadParts } from '../db/tables/files';
import type { Dependencies } from '../dependencies';
import { updateFile } from '../files/fileRows';

const ABANDONED_BEFORE = sql`now() - interval '7 days'`;

/**
 * Deletes the parts of uploads that have received nothing for 7 days. The file returns to `local`,
 * so the device that holds it can upload it again.
 */
export async function clearAbandonedUploads({ database, mediaStore }: Dependencies): Promise<void> {
  const recentParts = database
    .select()
    .from(uploadParts)
    .where(and(eq(uploadParts.fileId, files.id), gt(uploadParts.receivedAt, ABANDONED_BEFORE)));
  const isAbandoned = and(
    eq(files.status, 'uploading'),
    lt(files.updatedAt, ABANDONED_BEFORE),
    notExists(recentParts)
  );

  for (const file of await database.select().from(files).where(isAbandoned)) {
    const wasCleared = await runOwnerTransaction(database, file.ownerId, async transaction => {
      if ((await transaction.database.$count(files, and(eq(files.id, file.id), isAbandoned))) === 0)
        return false;
      await transaction.database.delete(uploadParts).where(eq(uploadParts.fileId, file.id));
      await updateFile(transaction, file.id, { status: 'local' });
      return true;
    });
    if (wasCleared) await mediaStore.deleteParts(getOriginalKey(file));
  }
}
