import type { SearchResponse } from '@quotepin/contracts';
import { getSearchCursor } from '@quotepin/core';
import { compact, orderBy } from 'es-toolkit';

/**
 * Merges pages that start at the same cursor. The merged page ends where the first of them does,
 * because a later page of that source can hold files newer than the other's remaining ones.
 */
export function mergeSearchResponses(responses: SearchResponse[]): SearchResponse {
  const nextCursor =
    compact(responses.map(response => response.nextCursor))
      .sort()
      .at(-1) ?? null;
  const results = responses
    .flatMap(response => response.results)
    .filter(result => nextCursor === null || getSearchCursor(result) >= nextCursor);
  return { results: orderBy(results, [getSearchCursor], ['desc']), nextCursor };
}
