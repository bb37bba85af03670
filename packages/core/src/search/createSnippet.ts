import type { SearchHit } from '@quotepin/contracts';

import { findHighlightRanges } from './matchSearchQuery';
import type { ParsedSearchQuery } from './parseSearchQuery';
import { tokenizeText } from './tokenizeText';

const SNIPPET_LENGTH = 160;
const LEADING_CONTEXT_LENGTH = 50;
const ELLIPSIS = '…';

/** Cuts `text` between tokens, around its first match, which is never cut. */
export function createSnippet(
  text: string,
  query: ParsedSearchQuery
): Pick<SearchHit, 'snippet' | 'highlightRanges'> {
  const ranges = findHighlightRanges(text, query);
  const [firstRange] = ranges;
  if (!firstRange || text.length <= SNIPPET_LENGTH)
    return { snippet: text, highlightRanges: ranges };

  const tokens = tokenizeText(text);
  const minStart = Math.min(
    firstRange.start - LEADING_CONTEXT_LENGTH,
    text.length - SNIPPET_LENGTH
  );
  const firstToken = tokens.find(token => token.start >= minStart) ?? firstRange;
  const start = minStart <= 0 ? 0 : firstToken.start;
  const maxEnd = Math.max(start + SNIPPET_LENGTH, firstRange.end);
  const lastToken = tokens.findLast(token => token.end <= maxEnd) ?? firstRange;
  const end = maxEnd >= text.length ? text.length : lastToken.end;

  const prefix = start > 0 ? ELLIPSIS : '';
  const suffix = end < text.length ? ELLIPSIS : '';
  const offset = prefix.length - start;
  return {
    snippet: prefix + text.slice(start, end) + suffix,
    highlightRanges: ranges
      .filter(range => range.start < end)
      .map(range => ({ start: range.start + offset, end: Math.min(range.end, end) + offset })),
  };
}
