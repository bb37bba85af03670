import { memoize } from 'es-toolkit';

import { readSynset } from '../lexicon/wordNet';
import { getLikelySenses, isPersonNoun, type Word } from '../lexicon/wordSenses';
import { createSimilarityMeasure, type SimilarityMeasure } from '../lexicon/wordSimilarity';

const MIN_SIMILARITY = 0.4;
const PEOPLE_SIMILARITY = 0.8;
const ANTONYM_POINTER = '!';

/** Creates a symmetric measure, which is 0 for related words that name different events. */
export function createEventWordMeasure(): SimilarityMeasure {
  const measureSimilarity = createSimilarityMeasure();
  // `measureSimilarity` caches by object identity, so equal words must be one object.
  const internWord = memoize((word: Word) => word, {
    getCacheKey: word => `${word.lemma}:${word.partOfSpeech}`,
  });

  return (firstWord, secondWord) => {
    if (firstWord.stem === secondWord.stem) return 1;
    // WordNet relates "first" to "second".
    if (firstWord.partOfSpeech === 'NUM' && secondWord.partOfSpeech === 'NUM') return 0;
    const [first, second] = [internWord(firstWord), internWord(secondWord)];
    if (isKindOfPeople(first, second) || isKindOfPeople(second, first)) return PEOPLE_SIMILARITY;
    const similarity = Math.max(measureSimilarity(first, second), measureSimilarity(second, first));
    return similarity < MIN_SIMILARITY || areAntonyms(first, second) ? 0 : similarity;
  };
}

/** WordNet lists `people` as a group, not as the plural of `person`. */
function isKindOfPeople(word: Word, category: Word): boolean {
  return category.lemma === 'people' && word.partOfSpeech === 'NOUN' && isPersonNoun(word);
}

function areAntonyms(first: Word, second: Word): boolean {
  const secondIds = getLikelySenses(second).map(sense => sense.synsetId);
  return getLikelySenses(first)
    .flatMap(sense => readSynset(sense.synsetId).pointers)
    .some(({ symbol, synsetId }) => symbol === ANTONYM_POINTER && secondIds.includes(synsetId));
}
