import type { Token } from '../text/tokenizer';
import type { TermMatcher } from './termMatcher';
import type { Terms } from './terms';

export interface Description {
  /** The words that define what a statement is about. */
  words: Token[];
  terms: Terms;
}

/**
 * True when each statement has a word, of one part of speech, that the other's terms lack:
 * `The lease started in May` and `The lease ended in June` contrast in their verbs.
 */
export function haveContrast(
  first: Description,
  second: Description,
  matcher: TermMatcher
): boolean {
  const findUnmatchedTags = ({ words }: Description, { terms }: Description): string[] =>
    words.filter(word => !matcher.hasMatch(word, terms)).map(word => word.partOfSpeech);
  const secondTags = findUnmatchedTags(second, first);
  return findUnmatchedTags(first, second).some(tag => secondTags.includes(tag));
}
