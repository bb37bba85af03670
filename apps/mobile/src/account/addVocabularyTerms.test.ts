import { expect, test } from 'vitest';

import { addVocabularyTerms } from './addVocabularyTerms';

test.each([
  ['voir dire', ['voir dire']],
  [' Łódź,, estoppel; tort\r\nlien ', ['Łódź', 'estoppel', 'tort', 'lien']],
  ['東京、大阪', ['東京', '大阪']],
])('%j is split into its terms', (text, expectedTerms) => {
  expect(addVocabularyTerms([], text)).toEqual(expectedTerms);
});

test('a repeated term takes its new spelling', () => {
  expect(addVocabularyTerms(['tort', 'mrna'], 'mRNA')).toEqual(['mRNA', 'tort']);
});
