import {
  FILE_SEARCH_HITS_PER_PAGE,
  type FileSearchRequest,
  type SearchHitPage,
} from '@quotepin/contracts';
import { createHitPage, parseSearchQuery } from '@quotepin/core';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { FileRow } from '../db/tables/files';
import { searchSegments } from '../db/tables/search';
import { segments } from '../db/tables/transcripts';
import { matchTokens } from './lexemes';

/** Returns one page of every hit in the file's current transcript. */
export async function searchFile(
  database: Database,
  file: FileRow,
  { q: queryText, offset }: FileSearchRequest
): Promise<SearchHitPage> {
  const query = parseSearchQuery(queryText);
  if (query.terms.length === 0 || file.deletedAt) return { hits: [], hasMoreHits: false };

  const { id, speaker, startMs, text } = segments;
  const rows = await database
    .select({ id, speaker, startMs, text })
    .from(searchSegments)
    .innerJoin(segments, eq(segments.id, searchSegments.segmentId))
    .where(and(eq(searchSegments.fileId, file.id), matchTokens(query)))
    .orderBy(searchSegments.segmentIndex)
    .offset(offset)
    .limit(FILE_SEARCH_HITS_PER_PAGE + 1);
  return createHitPage(rows, query, FILE_SEARCH_HITS_PER_PAGE);
}
