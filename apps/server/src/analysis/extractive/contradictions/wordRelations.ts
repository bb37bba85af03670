import { readSynset } from '../lexicon/wordNet';
import { getLikelySenses, isGeneric, isPersonNoun, type Word } from '../lexicon/wordSenses';
import { measureSimilarity } from '../lexicon/wordSimilarity';

const MIN_SIMILARITY = 0.4;
const PEOPLE_SIMILARITY = 0.8;
const MAX_GENERIC_SIMILARITY = 0.6;
const ANTONYM_POINTER = '!';

/** Is symmetric, and 0 for related words that name different events. */
export function measureEventSimilarity(first: Word, second: Word): number {
  if (first.stem === second.stem) return 1;
  // WordNet relates "first" to "second".
  if (first.partOfSpeech === 'NUM' && second.partOfSpeech === 'NUM') return 0;
  const similarity =
    isKindOfPeople(first, second) || isKindOfPeople(second, first)
      ? PEOPLE_SIMILARITY
      : Math.max(measureSimilarity(first, second), measureSimilarity(second, first));
  if (similarity < MIN_SIMILARITY || areAntonyms(first, second)) return 0;
  return isGeneric(first) || isGeneric(second)
    ? Math.min(similarity, MAX_GENERIC_SIMILARITY)
    : similarity;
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
