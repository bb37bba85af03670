import { createRoute } from '@hono/zod-openapi';
import {
  createReviewOrderRequestSchema,
  idParamsSchema,
  reviewOrderResponseSchema,
  reviewQuoteSchema,
} from '@quotepin/contracts';

import { runOwnerTransaction } from '../db/ownerTransaction';
import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import {
  type App,
  describeJsonBody,
  describeJsonResponses,
  NO_CONTENT_RESPONSES,
} from '../http/openApi';
import { getOwnedOrder } from './orderRows';
import { cancelOrder, createOrder, quoteFile } from './quotes';

const getQuoteRoute = createRoute({
  method: 'get',
  path: '/files/{id}/review-quote',
  summary: 'Get the price and the ETA of a human review',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(reviewQuoteSchema),
});

const createOrderRoute = createRoute({
  method: 'post',
  path: '/review-orders',
  summary: 'Order a human review, which stays quoted until the operator records its payment',
  request: { body: describeJsonBody(createReviewOrderRequestSchema) },
  responses: describeJsonResponses(reviewOrderResponseSchema),
});

const getOrderRoute = createRoute({
  method: 'get',
  path: '/review-orders/{id}',
  summary: 'Get an order',
  request: { params: idParamsSchema },
  responses: describeJsonResponses(reviewOrderResponseSchema),
});

const cancelOrderRoute = createRoute({
  method: 'delete',
  path: '/review-orders/{id}',
  summary: 'Cancel an order that is not paid',
  request: { params: idParamsSchema },
  responses: NO_CONTENT_RESPONSES,
});

export function registerReviewOrderRoutes(app: App, { config, database }: Dependencies): void {
  app.openapi(getQuoteRoute, async context => {
    const file = await getFile(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id
    );
    return context.json(quoteFile(file, config.BILLING_CURRENCY), 200);
  });

  app.openapi(createOrderRoute, async context => {
    const order = await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      createOrder(transaction, context.req.valid('json'), config.BILLING_CURRENCY)
    );
    return context.json(reviewOrderResponseSchema.parse({ order }), 200);
  });

  app.openapi(getOrderRoute, async context => {
    const order = await getOwnedOrder(
      database,
      context.var.session.ownerId,
      context.req.valid('param').id
    );
    return context.json(reviewOrderResponseSchema.parse({ order }), 200);
  });

  app.openapi(cancelOrderRoute, async context => {
    await runOwnerTransaction(database, context.var.session.ownerId, transaction =>
      cancelOrder(transaction, context.req.valid('param').id)
    );
    return context.body(null, 204);
  });
}
