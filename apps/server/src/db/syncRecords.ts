import type { EntityName } from '@quotepin/contracts';
import { and, eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';

import type { OwnerTransaction } from './ownerTransaction';
import { mutations, tombstones } from './tables/sync';

export type SyncedTable = PgTable & Record<'id' | 'ownerId' | 'changeSequence', PgColumn>;

/** Keeps a multi-row insert under PostgreSQL's limit of 65,535 parameters. */
export const INSERT_BATCH_SIZE = 1000;

/** Records `mutationId`. Returns false for a replay, which must then change nothing. */
export async function recordMutation(
  { database, owner }: OwnerTransaction,
  mutationId: string
): Promise<boolean> {
  const insertedRows = await database
    .insert(mutations)
    .values({ ownerId: owner.id, id: mutationId })
    .onConflictDoNothing()
    .returning({ id: mutations.id });
  return insertedRows.length > 0;
}

/** Tells the owner's devices to delete the rows `ids` of `entity`. */
export async function insertTombstones(
  { database, owner, changeSequence }: OwnerTransaction,
  entity: EntityName,
  ids: string[]
): Promise<void> {
  for (const batch of chunk(ids, INSERT_BATCH_SIZE)) {
    await database
      .insert(tombstones)
      .values(batch.map(id => ({ id, entity, ownerId: owner.id, changeSequence })))
      .onConflictDoNothing();
  }
}

export async function hasTombstone(
  { database, owner }: OwnerTransaction,
  id: string
): Promise<boolean> {
  return (
    (await database.$count(
      tombstones,
      and(eq(tombstones.ownerId, owner.id), eq(tombstones.id, id))
    )) > 0
  );
}
