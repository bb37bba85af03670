import type { EntityName } from '@quotepin/contracts';
import { and, eq } from 'drizzle-orm';

import type { OwnerTransaction } from '../db/ownerTransaction';
import { hasTombstone, insertTombstones, type SyncedTable } from '../db/syncRecords';
import { ApiError } from './apiError';

/** Throws `not_found` for a missing row. A query that filters by owner makes another user's row missing too. */
export function requireRow<Row>(row: Row | undefined, entity: EntityName, id: string): Row {
  if (!row) throw new ApiError('not_found', `${entity} has no row with id ${id}`);
  return row;
}

/** Throws `not_found` when `id` was deleted, so that a replayed request does not create it again. */
export async function refuseDeletedId(transaction: OwnerTransaction, id: string): Promise<void> {
  if (await hasTombstone(transaction, id))
    throw new ApiError('not_found', `The row with id ${id} was deleted`);
}

/** Deletes the owner's row `id` on the server and, through a tombstone, on each device. */
export async function deleteOwnedRow(
  transaction: OwnerTransaction,
  entity: EntityName,
  table: SyncedTable,
  id: string
): Promise<void> {
  const [row] = await transaction.database
    .delete(table)
    .where(and(eq(table.id, id), eq(table.ownerId, transaction.owner.id)))
    .returning({ id: table.id });
  requireRow(row, entity, id);
  await insertTombstones(transaction, entity, [id]);
}
