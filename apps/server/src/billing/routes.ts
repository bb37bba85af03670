import { createRoute } from '@hono/zod-openapi';
import {
  entitlementSchema,
  paymentInstructionsSchema,
  planListSchema,
  type PlanOffer,
  planRequestSchema,
} from '@quotepin/contracts';

import { runOwnerTransaction } from '../db/ownerTransaction';
import type { Dependencies } from '../dependencies';
import { type App, describeJsonBody, describeJsonResponses } from '../http/openApi';
import { getEntitlement, requestPlan } from './plans';

const listPlansRoute = createRoute({
  method: 'get',
  path: '/billing/plans',
  summary: 'List the plans with their prices',
  responses: describeJsonResponses(planListSchema),
});

const getPaymentInstructionsRoute = createRoute({
  method: 'get',
  path: '/billing/payment-instructions',
  summary: "Get the operator's instructions for paying for a plan or a review",
  responses: describeJsonResponses(paymentInstructionsSchema),
});

const getEntitlementRoute = createRoute({
  method: 'get',
  path: '/billing/entitlement',
  summary: 'Get the current plan and the requested one',
  responses: describeJsonResponses(entitlementSchema),
});

const requestPlanRoute = createRoute({
  method: 'put',
  path: '/billing/plan-request',
  summary: 'Ask the operator for a plan',
  request: { body: describeJsonBody(planRequestSchema) },
  responses: describeJsonResponses(entitlementSchema),
});

export function registerBillingRoutes(app: App, { config, database }: Dependencies): void {
  const plans: PlanOffer[] = [
    { id: 'free', monthlyPriceCents: 0, currency: config.BILLING_CURRENCY },
    { id: 'pro', monthlyPriceCents: config.PRO_PRICE_CENTS, currency: config.BILLING_CURRENCY },
  ];
  app.openapi(listPlansRoute, context => context.json({ plans }, 200));

  app.openapi(getPaymentInstructionsRoute, context =>
    context.json({ paymentInstructions: config.PAYMENT_INSTRUCTIONS }, 200)
  );

  app.openapi(getEntitlementRoute, async context =>
    context.json(await getEntitlement(database, context.var.session.ownerId), 200)
  );

  app.openapi(requestPlanRoute, async context => {
    const entitlement = await runOwnerTransaction(
      database,
      context.var.session.ownerId,
      transaction => requestPlan(transaction, context.req.valid('json').plan)
    );
    return context.json(entitlement, 200);
  });
}
