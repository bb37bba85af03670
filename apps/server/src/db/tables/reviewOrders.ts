import type { ReviewOrderStatus } from '@quotepin/contracts';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';
import { fileColumns } from './files';
import { profiles, syncColumns } from './profiles';

export const reviewOrders = pgTable(
  'review_orders',
  {
    id: uuid().primaryKey(),
    ...syncColumns,
    ...fileColumns,
    minutes: integer().notNull(),
    amountCents: integer().notNull(),
    currency: text().notNull(),
    status: text().$type<ReviewOrderStatus>().notNull(),
    paymentRef: text(),
    etaAt: dateTime().notNull(),
    createdAt: dateTime().notNull().default(NOW),
  },
  table => [index().on(table.ownerId, table.changeSequence, table.id), index().on(table.fileId)]
);
export type ReviewOrderRow = typeof reviewOrders.$inferSelect;

/**
 * The operator's record of a payment, without content. It has no `ownerId` and no foreign key to its
 * order, so it can still be refunded after the purge of the file or the account.
 */
export const reviewPayments = pgTable('review_payments', {
  orderId: uuid().primaryKey(),
  payerId: uuid()
    .notNull()
    .references(() => profiles.id),
  paymentRef: text().notNull(),
  amountCents: integer().notNull(),
  currency: text().notNull(),
  paidAt: dateTime().notNull().default(NOW),
  deliveredAt: dateTime(),
  refundedAt: dateTime(),
});
export type ReviewPaymentRow = typeof reviewPayments.$inferSelect;
