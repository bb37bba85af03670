import { z } from 'zod';

import { planSchema } from './account';

const planOfferSchema = z.object({
  id: planSchema,
  monthlyPriceCents: z.int(),
  currency: z.string(),
});
export type PlanOffer = z.infer<typeof planOfferSchema>;

export const planListSchema = z.object({ plans: z.array(planOfferSchema) });

export const paymentInstructionsSchema = z.object({ paymentInstructions: z.string() });

export const entitlementSchema = z.object({
  plan: planSchema,
  /** The plan that the user asked for, until the operator answers. */
  requestedPlan: planSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const planRequestSchema = z.object({ plan: planSchema.exclude(['free']) });
export type PaidPlan = z.infer<typeof planRequestSchema>['plan'];
