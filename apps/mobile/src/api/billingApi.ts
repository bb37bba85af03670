import {
  type Entitlement,
  entitlementSchema,
  type PaidPlan,
  paymentInstructionsSchema,
  planListSchema,
  type PlanOffer,
} from '@quotepin/contracts';

import type { HttpClient } from './httpClient';

export async function fetchPlans(api: HttpClient): Promise<PlanOffer[]> {
  const { plans } = await api.sendJson({
    method: 'GET',
    path: '/billing/plans',
    responseSchema: planListSchema,
  });
  return plans;
}

export async function fetchPaymentInstructions(api: HttpClient): Promise<string> {
  const { paymentInstructions } = await api.sendJson({
    method: 'GET',
    path: '/billing/payment-instructions',
    responseSchema: paymentInstructionsSchema,
  });
  return paymentInstructions;
}

export function fetchEntitlement(api: HttpClient): Promise<Entitlement> {
  return api.sendJson({
    method: 'GET',
    path: '/billing/entitlement',
    responseSchema: entitlementSchema,
  });
}

export function putPlanRequest(api: HttpClient, plan: PaidPlan): Promise<Entitlement> {
  return api.sendJson({
    method: 'PUT',
    path: '/billing/plan-request',
    body: { plan },
    responseSchema: entitlementSchema,
  });
}
