import { z } from 'zod';

import { dateTimeSchema, idSchema, textSchema } from './common';

export const MAX_SEARCH_QUERY_LENGTH = 500;
export const SEARCH_RESULTS_PER_PAGE = 20;
export const SEARCH_HITS_PER_RESULT = 3;
export const FILE_SEARCH_HITS_PER_PAGE = 50;

const MAX_CURSOR_LENGTH = 100;

const queryTextSchema = textSchema.max(MAX_SEARCH_QUERY_LENGTH);

export const searchRequestSchema = z.object({
  q: queryTextSchema,
  /** The previous page's `nextCursor`. */
  cursor: textSchema.max(MAX_CURSOR_LENGTH).optional(),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

export const fileSearchRequestSchema = z.object({
  q: queryTextSchema,
  /** The number of hits to skip. */
  offset: z.coerce.number().int().min(0).default(0),
});
export type FileSearchRequest = z.infer<typeof fileSearchRequestSchema>;

/** Half-open ranges of UTF-16 offsets. */
const highlightRangesSchema = z.array(z.object({ start: z.int(), end: z.int() }));

const searchHitSchema = z.object({
  segmentId: idSchema,
  speaker: z.string(),
  startMs: z.int(),
  snippet: z.string(),
  highlightRanges: highlightRangesSchema,
});
export type SearchHit = z.infer<typeof searchHitSchema>;

/** Hits of one file, in transcript order. */
export const searchHitPageSchema = z.object({
  hits: z.array(searchHitSchema),
  hasMoreHits: z.boolean(),
});
export type SearchHitPage = z.infer<typeof searchHitPageSchema>;

/** `hits` is empty when only the title matches. */
const searchResultSchema = searchHitPageSchema.extend({
  fileId: idSchema,
  title: z.string(),
  titleHighlightRanges: highlightRangesSchema,
  createdAt: dateTimeSchema,
});
export type SearchResult = z.infer<typeof searchResultSchema>;

export const searchResponseSchema = z.object({
  /** Newest file first. */
  results: z.array(searchResultSchema),
  nextCursor: z.string().nullable(),
});
export type SearchResponse = z.infer<typeof searchResponseSchema>;
