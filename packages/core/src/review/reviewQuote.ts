import type { ReviewQuote } from '@quotepin/contracts';

import { getBillableMinutes } from '../quota';

const PRICE_PER_MINUTE_CENTS = 150;
const BASE_TURNAROUND_DAYS = 1;
const REVIEWED_MINUTES_PER_DAY = 60;

export function getTurnaroundDays(minutes: number): number {
  return BASE_TURNAROUND_DAYS + Math.ceil(minutes / REVIEWED_MINUTES_PER_DAY);
}

export function getReviewEta(minutes: number, paymentDate: Date): string {
  const eta = new Date(paymentDate);
  eta.setUTCDate(eta.getUTCDate() + getTurnaroundDays(minutes));
  return eta.toISOString();
}

export function createReviewQuote(
  durationSec: number,
  currency: string,
  quoteDate: Date
): ReviewQuote {
  const minutes = getBillableMinutes(durationSec);
  return {
    minutes,
    amountCents: minutes * PRICE_PER_MINUTE_CENTS,
    currency,
    etaAt: getReviewEta(minutes, quoteDate),
  };
}
