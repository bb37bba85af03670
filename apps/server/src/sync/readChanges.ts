import { changeSetSchema, syncedEntitySchema, type SyncPage } from '@quotepin/contracts';
import { and, eq, gt, lte, type SQL, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { SyncedTable } from '../db/syncRecords';
import type { ProfileRow } from '../db/tables/profiles';
import { formatSyncCursor, type SyncCursor } from './syncCursor';
import { SYNCED_TABLES } from './syncedTables';

export const SYNC_PAGE_ROW_COUNT = 500;

interface TableQuery {
  name: string;
  table: SyncedTable;
  tableIndex: number;
  condition: SQL | undefined;
}

/** Returns a query for each table that the round has not finished. */
function planTableQueries(
  ownerId: string,
  { syncedSequence, round }: SyncCursor,
  targetSequence: number
): TableQuery[] {
  return Object.entries(SYNCED_TABLES)
    .map(([name, table], tableIndex) => {
      const isUndelivered =
        round?.tableIndex === tableIndex
          ? sql`(${table.changeSequence}, ${table.id}) > (${round.lastSequence}, ${round.lastId})`
          : gt(table.changeSequence, syncedSequence);
      const condition = and(
        eq(table.ownerId, ownerId),
        isUndelivered,
        lte(table.changeSequence, targetSequence)
      );
      return { name, table, tableIndex, condition };
    })
    .slice(round?.tableIndex);
}

/** A typical change touches one or two tables. One statement finds them, in place of one a table. */
async function filterChangedTables(
  database: Database,
  queries: TableQuery[]
): Promise<TableQuery[]> {
  const checks = queries.map(
    ({ table, condition }) =>
      sql`(select true from ${table} where ${condition} order by ${table.changeSequence} limit 1)`
  );
  const { rows } = await database.execute<{ changed: (true | null)[] }>(
    sql`select array[${sql.join(checks, sql`, `)}]::boolean[] as changed`
  );
  return queries.filter((_query, index) => rows[0]?.changed[index]);
}

/** Reads the next page of the owner's changes after `cursor`. */
export async function readChanges(
  database: Database,
  owner: ProfileRow,
  cursor: SyncCursor
): Promise<Omit<SyncPage, 'account'>> {
  const targetSequence = cursor.round?.targetSequence ?? owner.changeSequence;
  const queries = await filterChangedTables(
    database,
    planTableQueries(owner.id, cursor, targetSequence)
  );
  const rowsByTable: Record<string, unknown[]> = {};
  let nextCursor: SyncCursor = { syncedSequence: targetSequence };
  let remainingRowCount = SYNC_PAGE_ROW_COUNT;

  for (const { name, table, tableIndex, condition } of queries) {
    const rows = await database
      .select()
      .from(table)
      .where(condition)
      .orderBy(table.changeSequence, table.id)
      .limit(remainingRowCount);
    rowsByTable[name] = rows;
    remainingRowCount -= rows.length;
    if (remainingRowCount === 0) {
      const { changeSequence: lastSequence, id: lastId } = syncedEntitySchema.parse(rows.at(-1));
      nextCursor = { ...cursor, round: { targetSequence, tableIndex, lastSequence, lastId } };
      break;
    }
  }

  return {
    changes: changeSetSchema.parse(rowsByTable),
    cursor: formatSyncCursor(nextCursor),
    hasMore: nextCursor.syncedSequence < owner.changeSequence,
  };
}
