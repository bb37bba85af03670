import { eq, getTableName, sql } from 'drizzle-orm';

import { getOwnerPrefix } from '../adapters/media-store/mediaKeys';
import { type OwnerTransaction, runOwnerTransaction } from '../db/ownerTransaction';
import { devices } from '../db/tables/devices';
import { files } from '../db/tables/files';
import type { Dependencies } from '../dependencies';
import { purgeFile } from './purgeFile';

/**
 * Reads the tables from the catalog, so that a new table needs no change here. `devices` stays: its
 * token hashes tell a device that returns later that its account was deleted.
 */
async function deleteOwnedRows({ database, owner }: OwnerTransaction): Promise<void> {
  const { rows } = await database.execute<{ name: string }>(sql`
    select table_name as name from information_schema.columns
    where table_schema = current_schema()
      and column_name = 'owner_id'
      and table_name <> ${getTableName(devices)}
  `);
  const deletions = rows.map(
    ({ name }) =>
      sql`${sql.identifier(`deleted_${name}`)} as (delete from ${sql.identifier(name)} where owner_id = ${owner.id})`
  );
  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  await database.execute(sql`with ${sql.join(deletions, sql`, `)} select`);
}

/** Permanently deletes the rows and the media of an account that `deleteAccount` has closed. */
export async function purgeAccount(
  { database, jobQueue, mediaStore }: Dependencies,
  ownerId: string
): Promise<void> {
  for (const file of await database.select().from(files).where(eq(files.ownerId, ownerId)))
    await runOwnerTransaction(database, ownerId, transaction =>
      purgeFile(jobQueue, transaction, file)
    );
  await runOwnerTransaction(database, ownerId, deleteOwnedRows);
  await mediaStore.deleteObjects(getOwnerPrefix(ownerId));
}
