import type { ReviewOrderStatus } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import { files } from '../db/tables/files';
import { profiles } from '../db/tables/profiles';
import { reviewOrders, type ReviewPaymentRow, reviewPayments } from '../db/tables/reviewOrders';

type PaymentState = 'paid' | 'delivered' | 'refund_due' | 'refunded';

/** Returns the rows of the operator's order table, oldest first. */
export function listOrders(database: Database, status?: ReviewOrderStatus): Promise<object[]> {
  return database
    .select({
      id: reviewOrders.id,
      email: profiles.email,
      language: files.language,
      status: reviewOrders.status,
      minutes: reviewOrders.minutes,
      amountCents: reviewOrders.amountCents,
      currency: reviewOrders.currency,
      etaAt: reviewOrders.etaAt,
    })
    .from(reviewOrders)
    .innerJoin(profiles, eq(profiles.id, reviewOrders.ownerId))
    .innerJoin(files, eq(files.id, reviewOrders.fileId))
    .where(status && eq(reviewOrders.status, status))
    .orderBy(reviewOrders.createdAt);
}

/** `orderStatus` is null once the order's file is purged. */
function getPaymentState(
  payment: ReviewPaymentRow,
  orderStatus: ReviewOrderStatus | null
): PaymentState {
  if (payment.refundedAt) return 'refunded';
  if (payment.deliveredAt) return 'delivered';
  return orderStatus === null || orderStatus === 'failed' ? 'refund_due' : 'paid';
}

/** Returns the rows of the operator's payment table, oldest first. */
export async function listPayments(database: Database): Promise<object[]> {
  const rows = await database
    .select({ payment: reviewPayments, email: profiles.email, orderStatus: reviewOrders.status })
    .from(reviewPayments)
    .innerJoin(profiles, eq(profiles.id, reviewPayments.payerId))
    .leftJoin(reviewOrders, eq(reviewOrders.id, reviewPayments.orderId))
    .orderBy(reviewPayments.paidAt);
  return rows.map(({ payment, email, orderStatus }) => ({
    orderId: payment.orderId,
    email,
    state: getPaymentState(payment, orderStatus),
    paymentRef: payment.paymentRef,
    amountCents: payment.amountCents,
    currency: payment.currency,
    paidAt: payment.paidAt,
  }));
}
