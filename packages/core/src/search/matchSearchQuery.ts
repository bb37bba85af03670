import { sortBy } from 'es-toolkit';

import type { TextRange } from '../wordRanges';
import type { ParsedSearchQuery, SearchTerm } from './parseSearchQuery';
import { type SearchToken, tokenizeText } from './tokenizeText';

function matchesTermAt(tokens: SearchToken[], index: number, term: SearchTerm): boolean {
  return term.tokens.every((termToken, offset) => {
    const text = tokens[index + offset]?.text;
    const isPrefix = term.isPrefix && offset === term.tokens.length - 1;
    return isPrefix ? text?.startsWith(termToken) : text === termToken;
  });
}

function findTermRanges(tokens: SearchToken[], term: SearchTerm): TextRange[] {
  return tokens.flatMap((token, index) => {
    const lastToken = tokens[index + term.tokens.length - 1];
    return lastToken && matchesTermAt(tokens, index, term)
      ? { start: token.start, end: lastToken.end }
      : [];
  });
}

export function matchesSearchQuery(text: string, { terms }: ParsedSearchQuery): boolean {
  if (terms.length === 0) return false;
  const tokens = tokenizeText(text);
  return terms.every(term => tokens.some((_, index) => matchesTermAt(tokens, index, term)));
}

/** Returns the ranges of `text` that match any term, sorted and without overlap. */
export function findHighlightRanges(text: string, { terms }: ParsedSearchQuery): TextRange[] {
  const tokens = tokenizeText(text);
  const termRanges = terms.flatMap(term => findTermRanges(tokens, term));
  const mergedRanges: TextRange[] = [];
  for (const range of sortBy(termRanges, ['start'])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && range.start <= lastRange.end)
      lastRange.end = Math.max(lastRange.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}
