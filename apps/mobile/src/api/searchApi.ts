import {
  type FileSearchRequest,
  type SearchHitPage,
  searchHitPageSchema,
  type SearchRequest,
  type SearchResponse,
  searchResponseSchema,
} from '@quotepin/contracts';

import type { HttpClient } from './httpClient';

/** Short, because the local index can answer in the server's place. */
const SEARCH_TIMEOUT_MS = 3000;

export function fetchSearchResults(
  api: HttpClient,
  { q: queryText, cursor = '' }: SearchRequest
): Promise<SearchResponse> {
  return api.sendJson({
    method: 'GET',
    path: `/search?${new URLSearchParams({ q: queryText, cursor })}`,
    timeoutMs: SEARCH_TIMEOUT_MS,
    responseSchema: searchResponseSchema,
  });
}

export function fetchFileHits(
  api: HttpClient,
  fileId: string,
  { q: queryText, offset }: FileSearchRequest
): Promise<SearchHitPage> {
  return api.sendJson({
    method: 'GET',
    path: `/files/${fileId}/search?${new URLSearchParams({ q: queryText, offset: String(offset) })}`,
    timeoutMs: SEARCH_TIMEOUT_MS,
    responseSchema: searchHitPageSchema,
  });
}
