import { z } from 'zod';

import { dateTimeSchema, idSchema, syncedEntitySchema } from './common';

export const REVIEW_ORDER_ERROR_STATUSES = {
  order_already_open: 409,
  invalid_order_status: 409,
  file_not_reviewable: 409,
} as const;

export const reviewOrderStatusSchema = z.enum([
  'quoted',
  'paid',
  'in_review',
  'delivered',
  'refunded',
  'failed',
]);
export type ReviewOrderStatus = z.infer<typeof reviewOrderStatusSchema>;

export const reviewQuoteSchema = z.object({
  minutes: z.int(),
  amountCents: z.int(),
  currency: z.string(),
  /** Before the payment, this assumes a payment at the time of the quote. */
  etaAt: dateTimeSchema,
});
export type ReviewQuote = z.infer<typeof reviewQuoteSchema>;

export const reviewOrderSchema = syncedEntitySchema.extend({
  ...reviewQuoteSchema.shape,
  fileId: idSchema,
  status: reviewOrderStatusSchema,
  paymentRef: z.string().nullable(),
  createdAt: dateTimeSchema,
});
export type ReviewOrder = z.infer<typeof reviewOrderSchema>;

export const reviewOrderResponseSchema = z.object({ order: reviewOrderSchema });

export const createReviewOrderRequestSchema = z.object({ id: idSchema, fileId: idSchema });
export type CreateReviewOrderRequest = z.infer<typeof createReviewOrderRequestSchema>;
