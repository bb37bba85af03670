import { eq, getTableColumns, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

import { type Database, type DatabasePool, DRIZZLE_OPTIONS, getOnlyRow } from './database';
import { NOTIFICATION_CHANNEL } from './notifications';
import { type ProfileRow, profiles } from './tables/profiles';

export interface OwnerTransaction {
  database: Database;
  /** The connection under `database`, for libraries that issue their own SQL. */
  client: pg.PoolClient;
  owner: ProfileRow;
  /** Set this on every synced row that the transaction inserts or updates. */
  changeSequence: number;
}

export function getOwnerTopic(ownerId: string): string {
  return `owner:${ownerId}`;
}

/**
 * Runs every write to a user's data. Incrementing `changeSequence` first locks the owner's row, so
 * sequence order is commit order and two writes of one owner cannot deadlock. `writeChanges` must
 * do no media or engine I/O, and must query through the transaction, never through the pool.
 */
export async function runOwnerTransaction<T>(
  pool: DatabasePool,
  ownerId: string,
  writeChanges: (transaction: OwnerTransaction) => Promise<T>
): Promise<T> {
  const client = await pool.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(async database => {
      const { owner } = await database
        .update(profiles)
        .set({ changeSequence: sql`${profiles.changeSequence} + 1` })
        .where(eq(profiles.id, ownerId))
        .returning({
          owner: getTableColumns(profiles),
          // Delivered at commit, to the sync requests that are waiting for a change.
          notification: sql`pg_notify(${NOTIFICATION_CHANNEL}, ${getOwnerTopic(ownerId)})`,
        })
        .then(getOnlyRow);
      return writeChanges({ database, client, owner, changeSequence: owner.changeSequence });
    });
  } finally {
    client.release();
  }
}
