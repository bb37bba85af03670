import type { ReviewOrderStatus } from '@quotepin/contracts';
import { canChangeOrderStatus } from '@quotepin/core';
import { eq } from 'drizzle-orm';

import { type Database, type DatabasePool, getOnlyRow } from '../db/database';
import { type OwnerTransaction, runOwnerTransaction } from '../db/ownerTransaction';
import { type ReviewOrderRow, reviewOrders } from '../db/tables/reviewOrders';
import { ApiError } from '../http/apiError';
import { requireRow } from '../http/ownedRows';

type OrderChanges = Pick<ReviewOrderRow, 'status'> & Partial<ReviewOrderRow>;

/** Returns the order of any owner. */
export async function findOrder(
  database: Database,
  orderId: string
): Promise<ReviewOrderRow | undefined> {
  const [order] = await database.select().from(reviewOrders).where(eq(reviewOrders.id, orderId));
  return order;
}

/** Like `findOrder`, but throws `not_found`. A route uses `getOwnedOrder`. */
export async function getOrder(database: Database, orderId: string): Promise<ReviewOrderRow> {
  const order = await findOrder(database, orderId);
  if (!order)
    throw new ApiError(
      'not_found',
      `No order has the id ${orderId}; it may have been cancelled, or its file purged`
    );
  return order;
}

export async function getOwnedOrder(
  database: Database,
  ownerId: string,
  orderId: string
): Promise<ReviewOrderRow> {
  const order = await findOrder(database, orderId);
  return requireRow(order?.ownerId === ownerId ? order : undefined, 'reviewOrders', orderId);
}

/** Runs `writeChanges` in a transaction of the order's owner, with the order as read under its lock. */
export async function runOrderTransaction<T>(
  database: DatabasePool,
  orderId: string,
  writeChanges: (transaction: OwnerTransaction, order: ReviewOrderRow) => Promise<T>
): Promise<T> {
  const { ownerId } = await getOrder(database, orderId);
  return runOwnerTransaction(database, ownerId, async transaction =>
    writeChanges(transaction, await getOwnedOrder(transaction.database, ownerId, orderId))
  );
}

/** Throws `invalid_order_status` unless the order has `status` or can change to it. */
export function checkStatusChange(order: ReviewOrderRow, status: ReviewOrderStatus): void {
  if (order.status === status || canChangeOrderStatus(order.status, status)) return;
  throw new ApiError(
    'invalid_order_status',
    `Order ${order.id} has status ${order.status} and cannot become ${status}`
  );
}

/** Applies a legal status change. An order that already has the status is returned unchanged. */
export async function changeOrderStatus(
  { database, changeSequence }: OwnerTransaction,
  order: ReviewOrderRow,
  changes: OrderChanges
): Promise<ReviewOrderRow> {
  checkStatusChange(order, changes.status);
  if (order.status === changes.status) return order;
  return database
    .update(reviewOrders)
    .set({ ...changes, changeSequence })
    .where(eq(reviewOrders.id, order.id))
    .returning()
    .then(getOnlyRow);
}

/** Sets one of the statuses that involve neither the payment nor the transcript. */
export function setOrderStatus(
  database: DatabasePool,
  orderId: string,
  status: 'in_review' | 'failed'
): Promise<ReviewOrderRow> {
  return runOrderTransaction(database, orderId, (transaction, order) =>
    changeOrderStatus(transaction, order, { status })
  );
}
