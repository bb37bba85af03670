import type { Citation, Segment } from '@quotepin/contracts';

import { findHighlightRanges, getTokenTexts } from '../search';
import type { TextRange } from '../wordRanges';

export interface CitationLocation {
  segment: Segment;
  range: TextRange;
}

/** A new transcript can differ in case and punctuation alone, which leaves the quote's words intact. */
function findQuoteRange(text: string, quote: string): TextRange | undefined {
  const [wordRange] = findHighlightRanges(text, {
    terms: [{ tokens: getTokenTexts(quote), isPrefix: false }],
  });
  const start = text.indexOf(quote);
  return start < 0 ? wordRange : { start, end: start + quote.length };
}

/** Finds a citation in the current transcript by time and text. Returns undefined if the passage has changed. */
export function locateCitation(
  citation: Citation,
  currentSegments: Segment[]
): CitationLocation | undefined {
  const citedSegment = currentSegments.find(segment => segment.id === citation.segmentId);
  const candidates = citedSegment
    ? [citedSegment]
    : currentSegments.filter(
        segment => segment.startMs < citation.endMs && segment.endMs > citation.startMs
      );
  for (const segment of candidates) {
    const range = findQuoteRange(segment.text, citation.quote);
    if (range) return { segment, range };
  }
  return undefined;
}
