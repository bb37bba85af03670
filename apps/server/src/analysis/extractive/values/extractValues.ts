import type { TextRange } from '@quotepin/core';
import { sortBy, takeWhile } from 'es-toolkit';

import { isNoun } from '../text/contentWords';
import type { Sentence } from '../text/sentences';
import type { Token } from '../text/tokenizer';
import { findClockTimes } from './findClockTimes';
import { findDates } from './findDates';
import { findHedge } from './findHedge';
import { findQuantities } from './findQuantities';
import { getSourceRange } from './mappedText';
import { normalizeNumbers } from './normalizeNumbers';
import { ORDINAL_PATTERN, SMALL_NUMBER_PATTERN } from './numberWords';
import { MONTH, TIME_UNIT } from './patterns';
import type { Value, ValueKind } from './value';

/** Most sentences hold no value, and fail this test before any parser runs. */
const VALUE_WORD_PATTERN = new RegExp(
  `\\d|${SMALL_NUMBER_PATTERN.source}|${ORDINAL_PATTERN.source}|${MONTH}\\b|${TIME_UNIT}|` +
    'noon|tomorrow|once|twice|couple|single|half|quarter|dozen|hundred|thousand|illion|grand',
  'i'
);
/** In reply to `How many?`, the number of `just the one` is a count. */
const LIMITED_COUNT_PATTERN = /\b(?:just|only) the $/i;

/**
 * Returns the dates, clock times, amounts, counts and durations of `sentence`, in text order.
 * `expectedKind` is what the preceding question asks for: `About nine` can be a time or a count.
 */
export function extractValues(sentence: Sentence, expectedKind?: ValueKind): Value[] {
  if (!VALUE_WORD_PATTERN.test(sentence.text)) return [];
  const mappedText = normalizeNumbers(sentence.text);
  const { text } = mappedText;

  const dates = findDates(text, new Date(sentence.document.recordedAt));
  const times = findClockTimes(maskRanges(text, dates), expectedKind === 'time');
  const quantities = findQuantities(maskRanges(text, [...dates, ...times]));

  return sortBy([...dates, ...times, ...quantities], ['start'])
    .map((match): Value => {
      const { start, end } = getSourceRange(mappedText, match);
      const hedge = findHedge(text, match);
      return { hedge, ...match, start, end, text: sentence.text.slice(start, end) };
    })
    .map(value => addCountedNoun(value, sentence.tokens))
    .filter(
      value =>
        !isPronounOrLabel(value, sentence.tokens) ||
        (expectedKind === 'count' &&
          LIMITED_COUNT_PATTERN.test(sentence.text.slice(0, value.start)))
    );
}

/** Overwrites `ranges`, so that the next parser does not read their digits again. */
function maskRanges(text: string, ranges: TextRange[]): string {
  return ranges.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + ';'.repeat(end - start) + result.slice(end),
    text
  );
}

function addCountedNoun(value: Value, tokens: Token[]): Value {
  if (value.kind !== 'count') return value;
  if (/\b(?:once|twice|times)\b/i.test(value.text)) return { ...value, unit: 'time' };
  return { ...value, unit: findCountedNoun(tokens.filter(token => token.offset >= value.end)) };
}

/** Returns the lemma of the head of the noun phrase that `tokens` start with. */
export function findCountedNoun(tokens: Token[]): string | null {
  const nounPhrase = takeWhile(tokens, token =>
    ['ADJ', 'NOUN', 'PROPN'].includes(token.partOfSpeech)
  );
  const nouns = nounPhrase.filter(token => token.partOfSpeech === 'NOUN');
  const pluralNoun = nouns.find(token => token.lemma !== token.normal);
  return (pluralNoun ?? nouns.at(-1))?.lemma ?? null;
}

/** Detects a number that counts nothing: `no one`, `the blue one`, `Exhibit 4`. */
function isPronounOrLabel(value: Value, tokens: Token[]): boolean {
  if (value.kind !== 'count') return false;
  const previousToken = tokens.findLast(token => token.offset < value.start);
  const nextToken = tokens.find(token => token.offset >= value.end);
  if (value.text.toLowerCase() === 'one') {
    if (!previousToken || ['just', 'only'].includes(previousToken.normal)) {
      return nextToken?.normal === 'of';
    }
    return value.unit === null || previousToken.normal === 'no';
  }
  return (
    value.unit === null &&
    previousToken !== undefined &&
    (previousToken.normal === 'the' || isNoun(previousToken))
  );
}
