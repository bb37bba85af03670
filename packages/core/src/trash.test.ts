import { expect, test } from 'vitest';

import { getTrashDaysLeft } from './trash';

test.each([
  ['2026-12-31T23:59:00Z', 30],
  ['2027-01-01T23:59:00Z', 30],
  ['2027-01-30T23:59:00Z', 1],
  ['2027-01-31T00:00:00Z', 0],
])('at %s, a file deleted on 1 January has %i days left', (now, expectedDays) => {
  expect(getTrashDaysLeft('2027-01-01T00:00:00Z', new Date(now))).toBe(expectedDays);
});
