import { expect, test } from 'vitest';

import { getStem } from '../text/tokenizer';
import { findSenses } from './wordNet';
import { measureSimilarity } from './wordSimilarity';

function measureNouns(...lemmas) {
  const [queryWord, spokenWord] = lemmas.map(lemma => ({
    lemma,
    stem: getStem(lemma),
    partOfSpeech: 'NOUN',
  }));
  return measureSimilarity(queryWord, spokenWord);
}

test('scores a synonym as 1', () => {
  expect(measureNouns('attorney', 'lawyer')).toBe(1);
});

test('accepts a more specific word', () => {
  expect(measureNouns('parent', 'father')).toBeGreaterThan(0.8);
});

test('scores an unrelated word as 0', () => {
  expect(measureNouns('attorney', 'boiler')).toBe(0);
});

test.each(["'hood", 'zyrian'])('finds "%s", at an end of the WordNet index', lemma => {
  expect(findSenses(lemma)).toHaveLength(1);
});

test.each(['', '!', 'zzzz', '東京'])('finds no sense of "%s"', lemma => {
  expect(findSenses(lemma)).toEqual([]);
});
