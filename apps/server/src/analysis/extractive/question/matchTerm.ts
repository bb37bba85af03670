import { sum, sumBy } from 'es-toolkit';

import { getRarity } from '../lexicon/wordSenses';
import type { QueryTerm } from './parseQuery';
import type { PassageIndex } from './passageIndex';

/** How one word of the question occurs in the transcripts. */
export interface TermMatch {
  term: QueryTerm;
  /** High for a word that is rare both in the transcripts and in general English. */
  weight: number;
  /** For each passage, 1 when it holds the term, and a fraction when it holds a related word. */
  frequencies: number[];
  /** Returns 1 when `stems` holds the term, less for a related word, and otherwise 0. */
  getStrength(stems: string[]): number;
}

const MIN_SIMILARITY = 0.4;
const MAX_RELATED_STRENGTH = 0.9;
const STRENGTH_EXPONENT = 0.3;
/** Keeps many weakly related words from outweighing one close synonym. */
const FREQUENCY_EXPONENT = 3;

export function matchTerm(term: QueryTerm, index: PassageIndex): TermMatch {
  const similarities = findSimilarStems(term, index);
  const isSpoken = index.vocabulary.some(word => word.stem === term.stem);

  function getStemStrength(stem: string): number {
    if (stem === term.stem) return 1;
    const similarity = similarities.get(stem);
    return similarity ? MAX_RELATED_STRENGTH * similarity ** STRENGTH_EXPONENT : 0;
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
    weight: term.importance * inverseFrequency * Math.sqrt(getRarity(term.lemma)),
    frequencies,
    getStrength: stems => stems.reduce((max, stem) => Math.max(max, getStemStrength(stem)), 0),
  };
}

function findSimilarStems(term: QueryTerm, index: PassageIndex): Map<string, number> {
  const similarities = new Map<string, number>();
  for (const word of index.vocabulary) {
    const similarity = index.measureSimilarity(term, word);
    if (similarity >= (similarities.get(word.stem) ?? MIN_SIMILARITY)) {
      similarities.set(word.stem, similarity);
    }
  }
  return similarities;
}
