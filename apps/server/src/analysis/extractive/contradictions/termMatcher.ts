import { intersection, memoize, orderBy, sumBy, uniq } from 'es-toolkit';

import type { AnalysisDocument } from '../../../adapters/analyzer/transcriptAnalyzer';
import { getRarity, isGeneric, type Word } from '../lexicon/wordSenses';
import { getContentWords, isNoun } from '../text/contentWords';
import type { Sentence } from '../text/sentences';
import type { Term, Terms } from './terms';
import { measureEventSimilarity } from './wordRelations';

export interface TermMatcher {
  sentenceCount: number;
  /** True for a few pages of text, in which two statements are seldom alike by chance. */
  isSmallScope: boolean;
  /** Counts the specific nouns that both documents use. */
  countSharedNouns(first: AnalysisDocument, second: AnalysisDocument): number;
  /** How unlikely two statements are to share `word` by chance, in nats. */
  getInformation(word: Word): number;
  hasMatch(word: Word, terms: Terms): boolean;
  /** The information of `source` that `target` repeats, in the same words or in related ones. */
  getSharedInformation(source: Terms, target: Terms): number;
  /** The information that `terms` shares with itself. */
  getTotalInformation(terms: Terms): number;
}

/** Added to the sentence count, so that a word is informative even in two one-sentence files. */
const PRIOR_SENTENCE_COUNT = 100;
const MAX_SMALL_SCOPE_SENTENCES = 400;
const MIN_MAIN_TERM_WEIGHT = 0.5;
const MAX_MAIN_TERM_COUNT = 8;
const MIN_MATCH_STRENGTH = 0.55;

export function createTermMatcher(sentences: Sentence[]): TermMatcher {
  const sentenceCounts = new Map<string, number>();
  for (const { tokens } of sentences) {
    for (const stem of new Set(tokens.map(token => token.stem)))
      sentenceCounts.set(stem, (sentenceCounts.get(stem) ?? 0) + 1);
  }
  const getNouns = memoize((document: AnalysisDocument) => {
    const words = getContentWords(sentences.filter(sentence => sentence.document === document));
    return uniq(words.filter(word => isNoun(word) && !isGeneric(word)).map(word => word.stem));
  });

  function getInformation({ stem, lemma }: Word): number {
    const frequency = (sentenceCounts.get(stem) ?? 1) / (sentences.length + PRIOR_SENTENCE_COUNT);
    return -Math.log(frequency) * getRarity(lemma);
  }

  function hasMatch(word: Word, terms: Terms): boolean {
    return [terms.get(word.stem), ...getMainTerms(terms)].some(
      term => term && term.weight * measureEventSimilarity(word, term.word) >= MIN_MATCH_STRENGTH
    );
  }

  function getSharedInformation(source: Terms, target: Terms): number {
    const [sourceMainTerms, targetMainTerms] = [getMainTerms(source), getMainTerms(target)];
    return sumBy([...source.values()], term => {
      const { word, weight } = term;
      const exactMatch = (target.get(word.stem)?.weight ?? 0) * getInformation(word);
      // Squaring keeps a loosely related word from counting nearly as much as a synonym.
      const relatedMatches = (sourceMainTerms.includes(term) ? targetMainTerms : []).map(
        other =>
          other.weight *
          measureEventSimilarity(word, other.word) ** 2 *
          Math.min(getInformation(word), getInformation(other.word))
      );
      return weight * Math.max(exactMatch, ...relatedMatches);
    });
  }

  function getTotalInformation(terms: Terms): number {
    return sumBy([...terms.values()], ({ word, weight }) => weight ** 2 * getInformation(word));
  }

  return {
    sentenceCount: sentences.length,
    isSmallScope: sentences.length <= MAX_SMALL_SCOPE_SENTENCES,
    countSharedNouns: (first, second) => intersection(getNouns(first), getNouns(second)).length,
    getInformation,
    hasMatch,
    getSharedInformation,
    getTotalInformation,
  };
}

/** Discounts shared information when it is a small part of what the statements say. */
export function discountByCoverage(sharedInformation: number, totalInformation: number): number {
  return sharedInformation === 0
    ? 0
    : sharedInformation * Math.sqrt(sharedInformation / totalInformation);
}

/** Only these are looked up in WordNet, which costs far more than comparing stems. */
export function getMainTerms(terms: Terms): Term[] {
  const heavyTerms = [...terms.values()].filter(term => term.weight >= MIN_MAIN_TERM_WEIGHT);
  return orderBy(heavyTerms, ['weight'], ['desc']).slice(0, MAX_MAIN_TERM_COUNT);
}
