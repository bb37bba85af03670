import { sum, sumBy } from 'es-toolkit';

import { measureRelatedness } from '../lexicon/wordRelatedness';
import { getRarity, type Word } from '../lexicon/wordSenses';
import { measureSimilarity } from '../lexicon/wordSimilarity';
import type { QueryTerm } from './parseQuery';
import type { PassageIndex } from './passageIndex';

/** How one word of the question occurs in the transcripts. */
export interface TermMatch {
  term: QueryTerm;
  /** True when the transcripts hold the term itself, not only related words. */
  isSpoken: boolean;
  /** High for a word that is rare both in the transcripts and in general English. */
  weight: number;
  /** For each passage, 1 when it holds the term, and a fraction when it holds a related word. */
  frequencies: number[];
  /** Returns 1 when `stems` holds the term, less for a related word, and otherwise 0. */
  getStrength(stems: string[]): number;
}

/** How a term matches other words than itself. */
interface Matching {
  measure(term: Word, spokenWord: Word): number;
  minSimilarity: number;
  getStrength(similarity: number): number;
}

const MAX_RELATED_STRENGTH = 0.9;
const STRENGTH_EXPONENT = 0.3;
/** Keeps many weakly related words from outweighing one close synonym. */
const FREQUENCY_EXPONENT = 3;

export const STRICT_MATCHING: Matching = {
  measure: measureSimilarity,
  minSimilarity: 0.4,
  getStrength: similarity => MAX_RELATED_STRENGTH * similarity ** STRENGTH_EXPONENT,
};
/** For a short scope only: a large vocabulary has a loosely related word for any term. */
export const LOOSE_MATCHING: Matching = {
  measure: measureRelatedness,
  minSimilarity: 0.15,
  getStrength: similarity => Math.min(similarity, MAX_RELATED_STRENGTH),
};

export function matchTerm(
  term: QueryTerm,
  index: PassageIndex,
  { measure, minSimilarity, getStrength }: Matching
): TermMatch {
  const similarities = new Map<string, number>();
  for (const word of index.vocabulary) {
    const similarity = measure(term, word);
    if (similarity >= (similarities.get(word.stem) ?? minSimilarity))
      similarities.set(word.stem, similarity);
  }
  const isSpoken = index.vocabulary.some(word => word.stem === term.stem);

  function getStemStrength(stem: string): number {
    if (stem === term.stem) return 1;
    const similarity = similarities.get(stem);
    return similarity ? getStrength(similarity) : 0;
  }

  function getStemFrequency(stem: string): number {
    if (isSpoken) return stem === term.stem ? 1 : 0;
    return (similarities.get(stem) ?? 0) ** FREQUENCY_EXPONENT;
  }

  const frequencies = index.passages.map(passage =>
    Math.min(sumBy(passage.stems, getStemFrequency), 1)
  );
  const inverseFrequency = Math.log(1 + index.passages.length / Math.max(sum(frequencies), 1));
  return {
    term,
    isSpoken,
    weight: term.importance * inverseFrequency * Math.sqrt(getRarity(term.lemma)),
    frequencies,
    getStrength: stems => stems.reduce((max, stem) => Math.max(max, getStemStrength(stem)), 0),
  };
}
