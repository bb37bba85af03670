import {
  FILE_SEARCH_HITS_PER_PAGE,
  type FileSearchRequest,
  type SearchHitPage,
  type SearchRequest,
  type SearchResponse,
} from '@quotepin/contracts';
import {
  createHitPage,
  createSearchResponse,
  MATCHING_FILE_LIMIT,
  MATCHING_SEGMENT_LIMIT,
  matchesSearchQuery,
  type MatchingSegment,
  type ParsedSearchQuery,
  parseSearchQuery,
} from '@quotepin/core';
import { and, desc, eq, inArray, isNull, lt, type SQL, sql } from 'drizzle-orm';

import type { Queries } from '../storage/localDatabase';
import { files } from '../storage/schema';
import { matchTokens } from '../storage/searchIndex';

const FILE_CURSOR = sql`${files.createdAt} || ${files.id}`;

/** A column of a `files` row: the matching segments of its current transcript. */
function selectMatchingSegments(
  query: ParsedSearchQuery,
  limit: number,
  offset = 0
): SQL<MatchingSegment[]> {
  return sql`(
    select json_group_array(
      json_object('id', id, 'speaker', speaker, 'startMs', start_ms, 'text', text) order by "index"
    )
    from segments where id in (
      select segment_id from search_segments
      where transcript_id = files.transcript_id and ${matchTokens(query)}
      order by segment_index limit ${limit} offset ${offset}
    )
  )`.mapWith(JSON.parse);
}

/** Answers as `GET /search` does, from this device's data. `fileIds` restricts it to those files. */
export async function searchLocalLibrary(
  queries: Queries,
  { q: queryText, cursor }: SearchRequest,
  fileIds?: string[]
): Promise<SearchResponse> {
  const query = parseSearchQuery(queryText);
  if (query.terms.length === 0) return createSearchResponse([], query);

  const { id, title, createdAt } = files;
  const rows = await queries
    .select({
      id,
      title,
      createdAt,
      segments: selectMatchingSegments(query, MATCHING_SEGMENT_LIMIT),
    })
    .from(files)
    .where(
      and(
        isNull(files.deletedAt),
        cursor ? lt(FILE_CURSOR, cursor) : undefined,
        fileIds && inArray(id, fileIds)
      )
    )
    .orderBy(desc(FILE_CURSOR));
  const matchingFiles = rows.filter(
    file => file.segments.length > 0 || matchesSearchQuery(file.title, query)
  );
  return createSearchResponse(matchingFiles.slice(0, MATCHING_FILE_LIMIT), query);
}

/** Answers as `GET /files/{id}/search` does, from this device's data. */
export async function searchLocalFile(
  queries: Queries,
  fileId: string,
  { q: queryText, offset }: FileSearchRequest
): Promise<SearchHitPage> {
  const query = parseSearchQuery(queryText);
  if (query.terms.length === 0) return { hits: [], hasMoreHits: false };

  const file = await queries
    .select({ segments: selectMatchingSegments(query, FILE_SEARCH_HITS_PER_PAGE + 1, offset) })
    .from(files)
    .where(and(eq(files.id, fileId), isNull(files.deletedAt)))
    .get();
  return createHitPage(file?.segments ?? [], query, FILE_SEARCH_HITS_PER_PAGE);
}
