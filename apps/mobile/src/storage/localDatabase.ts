import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import { createStore } from 'zustand/vanilla';

import type { SqliteConnection } from '../native/sqlite';
import { createSerialExecutor } from '../serialExecutor';
import { MIGRATIONS } from './migrations';

export type Queries = BaseSQLiteDatabase<'async', SqliteRemoteResult>;

/** Calls run one at a time, because they share one connection. Do not nest them. */
export interface LocalDatabase {
  read<T>(runQueries: (queries: Queries) => Promise<T>): Promise<T>;
  /** Runs one transaction. */
  write<T>(runQueries: (queries: Queries) => Promise<T>): Promise<T>;
  /** Calls `listener` after each transaction. Returns the unsubscribe function. */
  subscribe(listener: (writtenTableNames: Set<string>) => void): () => void;
  close(): Promise<void>;
}

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from) "?(\w+)/i;

async function applyMigrations(queries: Queries): Promise<void> {
  const [row] = await queries.values<[number]>(sql`pragma user_version`);
  const pendingMigrations = MIGRATIONS.slice(row?.[0]);
  if (pendingMigrations.length === 0) return;
  for (const statement of pendingMigrations.flat()) await queries.run(sql.raw(statement));
  await queries.run(sql.raw(`pragma user_version = ${MIGRATIONS.length}`));
}

export async function openLocalDatabase(connection: SqliteConnection): Promise<LocalDatabase> {
  const runSerially = createSerialExecutor();
  const lastCommit = createStore(() => new Set<string>());
  let writtenTableNames = new Set<string>();

  const queries = drizzle(
    async (statement, parameters, method) => {
      const tableName = WRITTEN_TABLE_PATTERN.exec(statement)?.[1];
      if (tableName) writtenTableNames.add(tableName);
      const rows = await connection.execute(statement, parameters);
      // For `get`, Drizzle expects the first row itself, and undefined when there is none.
      return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
    },
    // Drizzle reads `casing` only from the third argument. The second is an unused batch callback.
    undefined,
    { casing: 'snake_case' }
  );

  await connection.execute('pragma journal_mode = wal', []);
  // Overwrites deleted rows, so that a purged transcript does not stay in the file's free pages.
  await connection.execute('pragma secure_delete = on', []);
  await queries.transaction(applyMigrations);

  return {
    read: runQueries => runSerially(() => runQueries(queries)),
    write: runQueries =>
      runSerially(async () => {
        writtenTableNames = new Set();
        const result = await queries.transaction(runQueries);
        lastCommit.setState(writtenTableNames, true);
        return result;
      }),
    subscribe: lastCommit.subscribe,
    close: () => runSerially(() => connection.close()),
  };
}
