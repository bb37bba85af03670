import {
  type CreateReviewOrderRequest,
  type ReviewOrder,
  reviewOrderResponseSchema,
  type ReviewQuote,
  reviewQuoteSchema,
} from '@quotepin/contracts';
import { z } from 'zod';

import type { HttpClient } from './httpClient';

export function fetchReviewQuote(api: HttpClient, fileId: string): Promise<ReviewQuote> {
  return api.sendJson({
    method: 'GET',
    path: `/files/${fileId}/review-quote`,
    responseSchema: reviewQuoteSchema,
  });
}

export async function postReviewOrder(
  api: HttpClient,
  body: CreateReviewOrderRequest
): Promise<ReviewOrder> {
  const { order } = await api.sendJson({
    method: 'POST',
    path: '/review-orders',
    body,
    responseSchema: reviewOrderResponseSchema,
  });
  return order;
}

export function deleteReviewOrder(api: HttpClient, orderId: string): Promise<void> {
  return api.sendJson({
    method: 'DELETE',
    path: `/review-orders/${orderId}`,
    responseSchema: z.void(),
  });
}
