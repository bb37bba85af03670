import { randomUUID } from 'node:crypto';

import { createRoute } from '@hono/zod-openapi';
import { idParamsSchema, planSchema } from '@quotepin/contracts';
import { getRemainingMinutes } from '@quotepin/core';
import { z } from 'zod';

import { setPlan } from '../../apps/server/src/billing/plans';
import {
  type OwnerTransaction,
  runOwnerTransaction,
} from '../../apps/server/src/db/ownerTransaction';
import type { Dependencies } from '../../apps/server/src/dependencies';
import { getFile } from '../../apps/server/src/files/fileRows';
import {
  type App,
  describeJsonBody,
  NO_CONTENT_RESPONSES,
} from '../../apps/server/src/http/openApi';
import { deliverOrder } from '../../apps/server/src/review-orders/deliverOrder';
import { getOwnedOrder } from '../../apps/server/src/review-orders/orderRows';
import { recordPayment } from '../../apps/server/src/review-orders/payments';
import { createDraft } from '../../apps/server/src/review-orders/reviewerFiles';
import { getUsage, reserveMinutes } from '../../apps/server/src/usage/usageLedger';

const SIMULATED_PAYMENT_REF = 'simulated';

const setPlanRoute = createRoute({
  method: 'put',
  path: '/dev/plan',
  summary: "Set the caller's plan without a payment",
  request: { body: describeJsonBody(z.object({ plan: planSchema })) },
  responses: NO_CONTENT_RESPONSES,
});

const exhaustMinutesRoute = createRoute({
  method: 'post',
  path: '/dev/exhaust-minutes',
  summary: "Use the rest of the caller's minutes for this month",
  responses: NO_CONTENT_RESPONSES,
});

const payOrderRoute = createRoute({
  method: 'post',
  path: '/dev/review-orders/{id}/pay',
  summary: 'Mark an order as paid without a payment',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

const deliverOrderRoute = createRoute({
  method: 'post',
  path: '/dev/review-orders/{id}/deliver',
  summary: "Deliver a paid order's uncorrected draft as its human transcript",
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

async function exhaustMinutes(transaction: OwnerTransaction): Promise<void> {
  const { database, owner } = transaction;
  const minutes = getRemainingMinutes(owner.plan, await getUsage(database, owner.id));
  await reserveMinutes(transaction, randomUUID(), minutes);
}

/** Stands in for the operator. Each route changes the caller's own account only. */
export function registerDevPaymentRoutes(app: App, dependencies: Dependencies): void {
  const { database } = dependencies;

  app.openapi(setPlanRoute, async context => {
    await setPlan(dependencies, context.var.session.ownerId, context.req.valid('json').plan);
    return context.body(null, 204);
  });

  app.openapi(exhaustMinutesRoute, async context => {
    await runOwnerTransaction(database, context.var.session.ownerId, exhaustMinutes);
    return context.body(null, 204);
  });

  app.openapi(payOrderRoute, async context => {
    const { ownerId } = context.var.session;
    const order = await getOwnedOrder(database, ownerId, context.req.valid('param').id);
    await recordPayment(database, order.id, SIMULATED_PAYMENT_REF);
    return context.body(null, 204);
  });

  app.openapi(deliverOrderRoute, async context => {
    const { ownerId } = context.var.session;
    const order = await getOwnedOrder(database, ownerId, context.req.valid('param').id);
    const content = await createDraft(database, await getFile(database, ownerId, order.fileId));
    await deliverOrder(database, order.id, { format: 'vtt', content });
    return context.body(null, 204);
  });
}
