import { expect, test } from 'vitest';

import { getFailureState } from './retryPolicy';

test.each([
  ['network_unavailable', 4, 'pending', 5],
  ['network_unavailable', 5, 'failed', 6],
  ['internal_error', 0, 'pending', 1],
  ['invalid_token', 5, 'pending', 5],
  ['minutes_exhausted', 2, 'overQuota', 2],
  ['file_too_long', 0, 'failed', 1],
])(
  '%s after %i attempts leaves the item %s with %i attempts',
  (errorCode, attempts, state, expectedAttempts) => {
    expect(getFailureState(attempts, errorCode)).toEqual({
      state,
      attempts: expectedAttempts,
      errorCode,
    });
  }
);
