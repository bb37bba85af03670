import { expect, test } from 'vitest';

import { formatTimestamp } from './formatTimestamp';

test.each([
  [999, '0:00'],
  [65_000, '1:05'],
  [3_599_999, '59:59'],
  [36_000_000, '10:00:00'],
])('%i ms is formatted as %s', (timeMs, expected) => {
  expect(formatTimestamp(timeMs)).toBe(expected);
});
