import type { ChangeSet, EntityName } from '@quotepin/contracts';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk, mapValues } from 'es-toolkit';

import type { Queries } from './localDatabase';
import {
  analyses,
  bookmarks,
  citations,
  files,
  reviewOrders,
  segments,
  templates,
  transcripts,
} from './schema';
import { indexSegments, removeSegmentsFromIndex } from './searchIndex';

type SyncedTable = SQLiteTable & Record<'id' | 'changeSequence', SQLiteColumn>;

const SYNCED_TABLES: Record<EntityName, SyncedTable> = {
  files,
  transcripts,
  bookmarks,
  templates,
  citations,
  analyses,
  reviewOrders,
  segments,
};
const ENTITY_NAMES = Object.keys(SYNCED_TABLES) as EntityName[];

/** Keeps a statement under SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

/** A push response and a pulled page can arrive in either order, so an older state is ignored. */
async function upsertRows(
  queries: Queries,
  entity: EntityName,
  rows: { id: string }[]
): Promise<void> {
  const table = SYNCED_TABLES[entity];
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await queries
      .insert(table)
      .values(batch)
      .onConflictDoUpdate({
        target: table.id,
        set: mapValues(
          getTableColumns(table),
          (_column, key) => sql`excluded.${sql.identifier(toSnakeCase(String(key)))}`
        ),
        setWhere: sql`excluded.change_sequence >= ${table.changeSequence}`,
      });
    if (entity === 'segments')
      await indexSegments(
        queries,
        batch.map(row => row.id)
      );
  }
}

async function deleteRowsOfFile(queries: Queries, fileId: string): Promise<void> {
  const segmentRows = await queries
    .select({ id: segments.id })
    .from(segments)
    .where(eq(segments.fileId, fileId));
  await deleteRows(
    queries,
    'segments',
    segmentRows.map(row => row.id)
  );
  for (const table of [transcripts, bookmarks, citations, reviewOrders]) {
    await queries.delete(table).where(eq(table.fileId, fileId));
  }
}

/** Deletes the rows `ids` of `entity`, and the rows that belong to them. */
export async function deleteRows(
  queries: Queries,
  entity: EntityName,
  ids: string[]
): Promise<void> {
  const table = SYNCED_TABLES[entity];
  for (const batch of chunk(ids, BATCH_SIZE)) {
    if (entity === 'files') for (const fileId of batch) await deleteRowsOfFile(queries, fileId);
    if (entity === 'analyses')
      await queries.delete(citations).where(inArray(citations.analysisId, batch));
    if (entity === 'segments') await removeSegmentsFromIndex(queries, batch);
    await queries.delete(table).where(inArray(table.id, batch));
  }
}

/** Stores rows and tombstones that came from the server. */
export async function storeChanges(queries: Queries, changes: ChangeSet): Promise<void> {
  for (const entity of ENTITY_NAMES) await upsertRows(queries, entity, changes[entity] ?? []);
  for (const entity of ENTITY_NAMES) {
    const tombstones = changes.tombstones?.filter(tombstone => tombstone.entity === entity) ?? [];
    await deleteRows(
      queries,
      entity,
      tombstones.map(tombstone => tombstone.id)
    );
  }
}
