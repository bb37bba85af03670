import { ERROR_STATUSES } from '@quotepin/contracts';

import type { AppErrorCode } from '../appError';
import type { QueueItem } from './queueOperation';

const MAX_ATTEMPTS = 6;

const BASE_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const HTTP_STATUSES: Partial<Record<AppErrorCode, number>> = ERROR_STATUSES;

/** Exponential backoff. The jitter keeps devices from retrying together after a server outage. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Returns the fields of an item whose send has failed with `errorCode`. */
export function getFailureState(
  attempts: number,
  errorCode: AppErrorCode
): Pick<QueueItem, 'state' | 'attempts' | 'errorCode'> {
  const status = HTTP_STATUSES[errorCode] ?? ERROR_STATUSES.internal_error;
  if (status === ERROR_STATUSES.invalid_token) return { state: 'pending', attempts, errorCode };
  if (status === ERROR_STATUSES.minutes_exhausted)
    return { state: 'overQuota', attempts, errorCode };
  const isTransient =
    status >= ERROR_STATUSES.internal_error || status === ERROR_STATUSES.rate_limited;
  const canRetry = isTransient && attempts + 1 < MAX_ATTEMPTS;
  return { state: canRetry ? 'pending' : 'failed', attempts: attempts + 1, errorCode };
}
