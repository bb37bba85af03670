import type { Entitlement, PaidPlan, PlanOffer, ReviewOrder } from '@quotepin/contracts';
import type { ComponentType } from 'react';

import type { ApiClient } from '../api/apiClient';

/** A `pending` purchase takes effect when the operator confirms it. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled';

/** How this build takes payments. The server alone decides what an account is entitled to. */
export interface Billing {
  getPlans(): Promise<PlanOffer[]>;
  /** Rejects with `payment_failed` when the payment is declined. */
  purchase(planId: PaidPlan): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  entitlement(): Promise<Entitlement>;
  /** The payment method on the Paywall. */
  PlanPayment: ComponentType;
  /** The payment method in the pay sheet of a quoted order. */
  OrderPayment: ComponentType<{ order: ReviewOrder }>;
}

export type CreateBilling = (api: ApiClient) => Billing;
