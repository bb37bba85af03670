import { getReviewEta } from '@quotepin/core';
import { and, eq, isNull } from 'drizzle-orm';

import { NOW } from '../db/columns';
import type { Database, DatabasePool } from '../db/database';
import { runOwnerTransaction } from '../db/ownerTransaction';
import {
  type ReviewOrderRow,
  type ReviewPaymentRow,
  reviewPayments,
} from '../db/tables/reviewOrders';
import { ApiError } from '../http/apiError';
import { changeOrderStatus, findOrder, runOrderTransaction } from './orderRows';

export async function findPayment(
  database: Database,
  orderId: string
): Promise<ReviewPaymentRow | undefined> {
  const [payment] = await database
    .select()
    .from(reviewPayments)
    .where(eq(reviewPayments.orderId, orderId));
  return payment;
}

/** Marks a quoted order as paid, and counts its ETA from now. Safe to repeat with one `paymentRef`. */
export function recordPayment(
  database: DatabasePool,
  orderId: string,
  paymentRef: string
): Promise<ReviewOrderRow> {
  return runOrderTransaction(database, orderId, async (transaction, order) => {
    if (order.paymentRef === paymentRef) return order;
    if (order.paymentRef !== null)
      throw new ApiError(
        'invalid_order_status',
        `Order ${orderId} was already paid, with the reference ${order.paymentRef}`
      );
    const { ownerId, amountCents, currency, minutes } = order;
    await transaction.database
      .insert(reviewPayments)
      .values({ orderId, payerId: ownerId, paymentRef, amountCents, currency });
    return changeOrderStatus(transaction, order, {
      status: 'paid',
      paymentRef,
      etaAt: getReviewEta(minutes, new Date()),
    });
  });
}

/** Records that the operator returned the payment, also of a purged order. Safe to repeat. */
export async function recordRefund(database: DatabasePool, orderId: string): Promise<void> {
  const payment = await findPayment(database, orderId);
  if (!payment) throw new ApiError('not_found', `No payment is recorded for order ${orderId}`);
  await runOwnerTransaction(database, payment.payerId, async transaction => {
    const order = await findOrder(transaction.database, orderId);
    if (order) await changeOrderStatus(transaction, order, { status: 'refunded' });
    await transaction.database
      .update(reviewPayments)
      .set({ refundedAt: NOW })
      .where(and(eq(reviewPayments.orderId, orderId), isNull(reviewPayments.refundedAt)));
  });
}
