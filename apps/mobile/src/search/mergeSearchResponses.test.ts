import { getSearchCursor } from '@quotepin/core';
import { expect, test } from 'vitest';

import { mergeSearchResponses } from './mergeSearchResponses';

const [april, march, february, january] = ['04', '03', '02', '01'].map(month => ({
  fileId: month,
  createdAt: `2026-${month}-01T00:00:00.000Z`,
}));

test('last pages merge newest first', () => {
  const responses = [
    { results: [march, january], nextCursor: null },
    { results: [april, february], nextCursor: null },
  ];
  expect(mergeSearchResponses(responses)).toEqual({
    results: [april, march, february, january],
    nextCursor: null,
  });
});

test("a result past the other source's page waits for the next page", () => {
  const responses = [
    { results: [march], nextCursor: getSearchCursor(march) },
    { results: [april, january], nextCursor: getSearchCursor(january) },
  ];
  expect(mergeSearchResponses(responses)).toEqual({
    results: [april, march],
    nextCursor: getSearchCursor(march),
  });
});
