import { getRarity } from '../lexicon/wordSenses';
import { getContentWords, isNoun } from '../text/contentWords';
import type { Token } from '../text/tokenizer';
import type { Excerpt } from './excerpt';

export type StemWeights = Map<string, number>;

/** Nouns and numbers carry more of the facts than other words do. */
const NON_NOUN_FACTOR = 0.3;
const RARITY_EXPONENT = 3;

/** Weighs each stem by how much `excerpts` use it, and by how rare it is in general English. */
export function getStemWeights(excerpts: Excerpt[]): StemWeights {
  const totals: StemWeights = new Map();
  for (const token of getContentWords(excerpts.map(excerpt => excerpt.sentence))) {
    const weight =
      getRarity(token.lemma) ** RARITY_EXPONENT *
      (isNoun(token) || isNumber(token) ? 1 : NON_NOUN_FACTOR);
    totals.set(token.stem, (totals.get(token.stem) ?? 0) + weight);
  }
  return new Map([...totals].map(([stem, total]) => [stem, Math.sqrt(total)]));
}

/** "One" is usually a pronoun. */
function isNumber(token: Token): boolean {
  return token.partOfSpeech === 'NUM' && token.normal !== 'one';
}
