import type { CreateReviewOrderRequest, ReviewQuote } from '@quotepin/contracts';
import { createReviewQuote, OPEN_ORDER_STATUSES } from '@quotepin/core';
import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import type { FileRow } from '../db/tables/files';
import { type ReviewOrderRow, reviewOrders } from '../db/tables/reviewOrders';
import { getFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { deleteOwnedRow, refuseDeletedId, requireRow } from '../http/ownedRows';
import { findOrder, getOwnedOrder } from './orderRows';
import { findPayment } from './payments';

/** Requires a ready file: until it is decoded, its `durationSec` is only the client's claim. */
export function quoteFile(file: FileRow, currency: string): ReviewQuote {
  if (file.deletedAt) throw new ApiError('file_not_reviewable', `File ${file.id} is in the trash`);
  if (file.status !== 'ready')
    throw new ApiError(
      'file_not_reviewable',
      `File ${file.id} has status ${file.status}; expected ready`
    );
  return createReviewQuote(file.durationSec, currency, new Date());
}

async function refuseSecondOpenOrder(database: Database, fileId: string): Promise<void> {
  const openOrderCount = await database.$count(
    reviewOrders,
    and(eq(reviewOrders.fileId, fileId), inArray(reviewOrders.status, OPEN_ORDER_STATUSES))
  );
  if (openOrderCount > 0)
    throw new ApiError('order_already_open', `File ${fileId} already has an open order`);
}

/** Creates a quoted order. A repeated request returns the order in its current state. */
export async function createOrder(
  transaction: OwnerTransaction,
  { id, fileId }: CreateReviewOrderRequest,
  currency: string
): Promise<ReviewOrderRow> {
  const { database, owner, changeSequence } = transaction;
  const file = await getFile(database, owner.id, fileId);
  const existingOrder = await findOrder(database, id);
  if (existingOrder?.fileId === fileId) return existingOrder;

  await refuseDeletedId(transaction, id);
  // A payment outlives its purged order, and must not become the payment of a new one.
  if (await findPayment(database, id))
    throw new ApiError('not_found', `The order id ${id} is not available`);
  await refuseSecondOpenOrder(database, fileId);

  const [order] = await database
    .insert(reviewOrders)
    .values({
      ...quoteFile(file, currency),
      id,
      fileId,
      status: 'quoted',
      ownerId: owner.id,
      changeSequence,
    })
    .onConflictDoNothing()
    .returning();
  return requireRow(order, 'reviewOrders', id);
}

/** Deletes an order that is still a quote. */
export async function cancelOrder(transaction: OwnerTransaction, orderId: string): Promise<void> {
  const { status } = await getOwnedOrder(transaction.database, transaction.owner.id, orderId);
  if (status !== 'quoted')
    throw new ApiError(
      'invalid_order_status',
      `Order ${orderId} has status ${status}; expected quoted`
    );
  await deleteOwnedRow(transaction, 'reviewOrders', reviewOrders, orderId);
}
