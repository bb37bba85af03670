import type { ReviewOrderStatus } from '@quotepin/contracts';

const NEXT_STATUSES: Record<ReviewOrderStatus, ReviewOrderStatus[]> = {
  quoted: ['paid', 'failed'],
  paid: ['in_review', 'delivered', 'failed', 'refunded'],
  in_review: ['delivered', 'failed', 'refunded'],
  delivered: ['refunded'],
  failed: ['refunded'],
  refunded: [],
};

/** A file has at most one order with one of these statuses. */
export const OPEN_ORDER_STATUSES: ReviewOrderStatus[] = ['quoted', 'paid', 'in_review'];

export function canChangeOrderStatus(
  status: ReviewOrderStatus,
  nextStatus: ReviewOrderStatus
): boolean {
  return NEXT_STATUSES[status].includes(nextStatus);
}
