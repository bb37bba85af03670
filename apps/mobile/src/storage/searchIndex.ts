import { getTokenTexts, type ParsedSearchQuery } from '@quotepin/core';
import { inArray, type SQL, sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { chunk } from 'es-toolkit';

import type { Queries } from './localDatabase';
import { segments } from './schema';

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

/** Triggers copy `tokens` to the FTS5 table `search_index`. */
export const searchSegments = sqliteTable('search_segments', {
  id: integer().primaryKey(),
  segmentId: text().notNull(),
  transcriptId: text().notNull(),
  segmentIndex: integer().notNull(),
  tokens: text().notNull(),
});

/** Indexes the stored text of the segments `segmentIds`. Called after each write to their text. */
export async function indexSegments(queries: Queries, segmentIds: string[]): Promise<void> {
  const { id, transcriptId, index } = segments;
  const rows = await queries
    .select({ segmentId: id, transcriptId, segmentIndex: index, text: segments.text })
    .from(segments)
    .where(inArray(id, segmentIds));
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await queries
      .insert(searchSegments)
      .values(batch.map(({ text, ...row }) => ({ ...row, tokens: getTokenTexts(text).join(' ') })))
      .onConflictDoUpdate({
        target: searchSegments.segmentId,
        set: { tokens: sql`excluded.tokens` },
        setWhere: sql`excluded.tokens <> ${searchSegments.tokens}`,
      });
  }
}

/** Called before the segments `segmentIds` are deleted. */
export async function removeSegmentsFromIndex(
  queries: Queries,
  segmentIds: string[]
): Promise<void> {
  await queries.delete(searchSegments).where(inArray(searchSegments.segmentId, segmentIds));
}

/** The condition that a `search_segments` row has every term. A token never contains a quote. */
export function matchTokens({ terms }: ParsedSearchQuery): SQL {
  const phrases = terms.map(
    ({ tokens, isPrefix }) => `"${tokens.join(' ')}"${isPrefix ? '*' : ''}`
  );
  // The unary plus keeps SQLite from looking up every match again for each transcript.
  return sql`+${searchSegments.id} in (select rowid from search_index(${phrases.join(' ')}))`;
}
