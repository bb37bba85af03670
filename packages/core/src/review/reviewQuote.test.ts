import { expect, test } from 'vitest';

import { createReviewQuote, getReviewEta } from './reviewQuote';

test.each([
  [0, 150],
  [60, 150],
  [61, 300],
  [600, 1500],
])('a review of %i s costs %i cents', (durationSec, expectedCents) => {
  expect(createReviewQuote(durationSec, 'USD', new Date()).amountCents).toBe(expectedCents);
});

test.each([
  [60, '2027-02-01T09:30:00.000Z'],
  [61, '2027-02-02T09:30:00.000Z'],
])('a review of %i minutes that is paid on January 30 is due at %s', (minutes, expectedEta) => {
  expect(getReviewEta(minutes, new Date('2027-01-30T09:30:00Z'))).toBe(expectedEta);
});
