import { expect, it } from 'vitest';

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

it('scores a synonym as 1', () => {
  expect(measureNouns('attorney', 'lawyer')).toBe(1);
});

it('accepts a more specific word', () => {
  expect(measureNouns('parent', 'father')).toBeGreaterThan(0.8);
});

it('scores an unrelated word as 0', () => {
  expect(measureNouns('attorney', 'boiler')).toBe(0);
});

it.each(["'hood", 'zyrian'])('finds "%s", at an end of the WordNet index', lemma => {
  expect(findSenses(lemma)).toHaveLength(1);
});

it.each(['', '!', 'zzzz', '東京'])('finds no sense of "%s"', lemma => {
  expect(findSenses(lemma)).toEqual([]);
});
