import { clamp } from 'es-toolkit';

import type { Claim } from '../../../adapters/analyzer/transcriptAnalyzer';
import { createExcerptClaim, type Excerpt } from '../excerpts/excerpt';
import { selectExcerpts } from '../excerpts/selectExcerpts';
import { getStemWeights } from '../excerpts/stemWeights';

const MIN_QUOTE_WORDS = 6;
const MAX_QUOTE_WORDS = 80;
const MIN_QUOTE_COUNT = 5;
const MAX_QUOTE_COUNT = 10;

export function findKeyQuotes(excerpts: Excerpt[]): Claim[] {
  const candidates = excerpts.filter(isQuotable);
  const quoteCount = clamp(
    Math.round(Math.sqrt(candidates.length)),
    MIN_QUOTE_COUNT,
    MAX_QUOTE_COUNT
  );
  return selectExcerpts(candidates, getStemWeights(excerpts), quoteCount).map(createExcerptClaim);
}

function isQuotable({ sentence, isSelfContained, isByInterviewer, wordCount }: Excerpt): boolean {
  return (
    isSelfContained &&
    !isByInterviewer &&
    !sentence.isQuestion &&
    wordCount >= MIN_QUOTE_WORDS &&
    wordCount <= MAX_QUOTE_WORDS
  );
}
