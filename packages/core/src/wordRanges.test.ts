import { expect, test } from 'vitest';

import { findLowConfidenceRanges } from './wordRanges';

test('a repeated word is located by its index', () => {
  const words = ['no', 'I', 'said', 'no'].map(text => ({ text }));
  const segment = { text: 'no I said no', words, lowConfidenceWordIdx: [3] };
  expect(findLowConfidenceRanges(segment)).toEqual([{ start: 10, end: 12 }]);
});

test('a word is located in text without spaces', () => {
  const words = ['明日', '東京', 'へ'].map(text => ({ text }));
  const segment = { text: '明日東京へ', words, lowConfidenceWordIdx: [1] };
  expect(findLowConfidenceRanges(segment)).toEqual([{ start: 2, end: 4 }]);
});
