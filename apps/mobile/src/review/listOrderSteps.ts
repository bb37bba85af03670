import type { ReviewOrder, ReviewOrderStatus } from '@quotepin/contracts';

export interface OrderStep {
  status: ReviewOrderStatus;
  state: 'completed' | 'current' | 'upcoming';
}

const DELIVERY_STATUSES: ReviewOrderStatus[] = ['quoted', 'paid', 'in_review', 'delivered'];

function listStatuses({ status, paymentRef }: ReviewOrder): ReviewOrderStatus[] {
  if (DELIVERY_STATUSES.includes(status)) return DELIVERY_STATUSES;
  return paymentRef === null ? ['quoted', status] : ['quoted', 'paid', status];
}

/** Returns the steps of the status tracker. Those of a failed or refunded order end at its status. */
export function listOrderSteps(order: ReviewOrder): OrderStep[] {
  const statuses = listStatuses(order);
  const currentIndex = statuses.indexOf(order.status);
  return statuses.map((status, index) => {
    if (index === currentIndex) return { status, state: 'current' };
    return { status, state: index < currentIndex ? 'completed' : 'upcoming' };
  });
}
