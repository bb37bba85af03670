import {
  type MediaFile,
  SEARCH_HITS_PER_RESULT,
  SEARCH_RESULTS_PER_PAGE,
  type SearchHitPage,
  type SearchResponse,
  type SearchResult,
  type Segment,
} from '@quotepin/contracts';

import { createSnippet } from './createSnippet';
import { findHighlightRanges } from './matchSearchQuery';
import type { ParsedSearchQuery } from './parseSearchQuery';

export type MatchingSegment = Pick<Segment, 'id' | 'speaker' | 'startMs' | 'text'>;

export type MatchingFile = Pick<MediaFile, 'id' | 'title' | 'createdAt'> & {
  segments: MatchingSegment[];
};

/** An index returns one row more than a page holds, which shows that more rows follow. */
export const MATCHING_FILE_LIMIT = SEARCH_RESULTS_PER_PAGE + 1;
export const MATCHING_SEGMENT_LIMIT = SEARCH_HITS_PER_RESULT + 1;

/** Results are sorted by this text, descending, so a cursor works on the server and on the phone. */
export function getSearchCursor({ createdAt, fileId }: SearchResult): string {
  return createdAt + fileId;
}

export function createHitPage(
  segments: MatchingSegment[],
  query: ParsedSearchQuery,
  pageSize: number
): SearchHitPage {
  return {
    hits: segments.slice(0, pageSize).map(({ id, speaker, startMs, text }) => ({
      segmentId: id,
      speaker,
      startMs,
      ...createSnippet(text, query),
    })),
    hasMoreHits: segments.length > pageSize,
  };
}

export function createSearchResponse(
  files: MatchingFile[],
  query: ParsedSearchQuery
): SearchResponse {
  const results = files.slice(0, SEARCH_RESULTS_PER_PAGE).map(file => ({
    fileId: file.id,
    title: file.title,
    titleHighlightRanges: findHighlightRanges(file.title, query),
    createdAt: file.createdAt,
    ...createHitPage(file.segments, query, SEARCH_HITS_PER_RESULT),
  }));
  const lastResult = results.at(-1);
  const hasNextPage = lastResult && files.length > results.length;
  return { results, nextCursor: hasNextPage ? getSearchCursor(lastResult) : null };
}
