import { maxBy, sumBy } from 'es-toolkit';

import type { Token } from '../text/tokenizer';
import { memoizeBounded } from './memoizeBounded';
import { findSenses, type Sense, type WordClass } from './wordNet';

export type Word = Pick<Token, 'lemma' | 'stem' | 'partOfSpeech'>;

type LikelySense = Pick<Sense, 'synsetId' | 'category'> & { weight: number };

const WORD_CLASSES: Partial<Record<Word['partOfSpeech'], WordClass>> = {
  NOUN: 'noun',
  PROPN: 'noun',
  VERB: 'verb',
  ADJ: 'adj',
  ADV: 'adv',
};
/** The tagger is often wrong on speech, so the other word classes are discounted, not dropped. */
const OTHER_CLASS_FACTOR = 0.1;
const MIN_SENSE_WEIGHT = 0.4;
const SENSE_WEIGHT_EXPONENT = 0.25;
/** From WordNet's lexnames(5) manual page. */
const CATEGORIES = { location: 15, person: 18, time: 28 };
/** The tag count at which a word's rarity is one half. */
const COMMON_TAG_COUNT = 300;
const MAX_GENERIC_RARITY = 0.5;

export function getWordKey({ lemma, partOfSpeech }: Word): string {
  return `${lemma} ${partOfSpeech}`;
}

/** Returns the likely senses of `word`. The most likely has weight 1. */
export const getLikelySenses = memoizeBounded((word: Word): LikelySense[] => {
  const senses = findSenses(word.lemma);
  const getFrequency = ({ tagCount, rank, wordClass }: Sense): number =>
    (tagCount + 1 / rank) *
    (wordClass === WORD_CLASSES[word.partOfSpeech] ? 1 : OTHER_CLASS_FACTOR);
  const maxFrequency = Math.max(...senses.map(getFrequency));
  return senses
    .map(sense => ({
      synsetId: sense.synsetId,
      category: sense.category,
      weight: (getFrequency(sense) / maxFrequency) ** SENSE_WEIGHT_EXPONENT,
    }))
    .filter(sense => sense.weight >= MIN_SENSE_WEIGHT);
}, getWordKey);

/** Returns how rare a lemma is in general English: near 0 for `thing`, and 1 for `contactor`. */
export const getRarity = memoizeBounded(
  (lemma: string): number =>
    COMMON_TAG_COUNT / (COMMON_TAG_COUNT + sumBy(findSenses(lemma), sense => sense.tagCount))
);

/** True for a word with too many meanings to relate to others, such as `put` or `go`. */
export function isGeneric({ lemma }: Word): boolean {
  return getRarity(lemma) <= MAX_GENERIC_RARITY;
}

export function isPersonNoun(word: Word): boolean {
  return getMainCategory(word) === CATEGORIES.person;
}

export function isPlaceNoun(word: Word): boolean {
  return getMainCategory(word) === CATEGORIES.location;
}

export function isTimeNoun(word: Word): boolean {
  return getMainCategory(word) === CATEGORIES.time;
}

function getMainCategory(word: Word): number | undefined {
  return maxBy(getLikelySenses(word), sense => sense.weight)?.category;
}
