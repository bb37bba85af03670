import { TRASH_RETENTION_DAYS } from '@quotepin/core';
import { and, eq, lt, sql } from 'drizzle-orm';

import { runOwnerTransaction } from '../db/ownerTransaction';
import { files } from '../db/tables/files';
import type { Dependencies } from '../dependencies';
import { purgeFile } from './purgeFile';

const IS_EXPIRED = lt(files.deletedAt, sql`now() - make_interval(days => ${TRASH_RETENTION_DAYS})`);

export async function purgeExpiredTrash({ database, jobQueue }: Dependencies): Promise<void> {
  for (const { id, ownerId } of await database.select().from(files).where(IS_EXPIRED)) {
    await runOwnerTransaction(database, ownerId, async transaction => {
      // Read again under the owner's lock, because the file may have been restored.
      const [file] = await transaction.database
        .select()
        .from(files)
        .where(and(eq(files.id, id), IS_EXPIRED));
      if (file) await purgeFile(jobQueue, transaction, file);
    });
  }
}
