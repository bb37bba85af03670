import { z } from 'zod';

import { dateTimeSchema, idSchema, syncedEntitySchema } from './common';

export const REVIEW_ORDER_ERROR_STATUSES = {} as const;

export const reviewOrderSchema = syncedEntitySchema.extend({
  fileId: idSchema,
  minutes: z.int(),
  amountCents: z.int(),
  currency: z.string(),
  status: z.enum(['quoted', 'paid', 'in_review', 'delivered', 'refunded', 'failed']),
  paymentRef: z.string().nullable(),
  etaAt: dateTimeSchema,
  createdAt: dateTimeSchema,
});
export type ReviewOrder = z.infer<typeof reviewOrderSchema>;
