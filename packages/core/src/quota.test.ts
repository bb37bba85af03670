import { expect, test } from 'vitest';

import { getBillableMinutes, getRemainingMinutes, getUsageMonth, getUsageResetDate } from './quota';

test.each([
  [1, 1],
  [60, 1],
  [61, 2],
  [300, 5],
])('%i seconds cost %i minutes', (durationSec, expectedMinutes) => {
  expect(getBillableMinutes(durationSec)).toBe(expectedMinutes);
});

test('remaining minutes are 0 after a downgrade below the used minutes', () => {
  expect(getRemainingMinutes('free', { machineMinutes: 300 })).toBe(0);
});

test('the usage month is the UTC month', () => {
  expect(getUsageMonth(new Date('2026-12-31T20:00:00-08:00'))).toBe('2027-01');
});

test('December usage resets in January of the next year', () => {
  expect(getUsageResetDate('2026-12').toISOString()).toBe('2027-01-01T00:00:00.000Z');
});
