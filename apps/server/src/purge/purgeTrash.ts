import { TRASH_RETENTION_DAYS } from '@quotepin/core';
import { lt, sql } from 'drizzle-orm';

import { runOwnerTransaction } from '../db/ownerTransaction';
import { files } from '../db/tables/files';
import type { Dependencies } from '../dependencies';
import { findFile } from '../files/fileRows';
import type { FilePayload } from '../jobs/payloads';
import { purgeFile } from './purgeFile';

/** Purges the file unless it has been restored since the purge was requested. */
export async function purgeTrashedFile(
  { database, jobQueue }: Dependencies,
  { ownerId, fileId }: FilePayload
): Promise<void> {
  await runOwnerTransaction(database, ownerId, async transaction => {
    const file = await findFile(transaction.database, ownerId, fileId);
    if (file?.deletedAt) await purgeFile(jobQueue, transaction, file);
  });
}

export async function purgeExpiredTrash(dependencies: Dependencies): Promise<void> {
  const expiredFiles = await dependencies.database
    .select({ ownerId: files.ownerId, fileId: files.id })
    .from(files)
    .where(lt(files.deletedAt, sql`now() - make_interval(days => ${TRASH_RETENTION_DAYS})`));
  for (const payload of expiredFiles) await purgeTrashedFile(dependencies, payload);
}
