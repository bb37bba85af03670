import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

import { LoggableError, type Logger } from '../logger';
import { MIGRATIONS_DIRECTORY } from '../paths';

/** Runs queries, on the pool or inside a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type DatabasePool = NodePgDatabase & { $client: pg.Pool };

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const CONNECTION_TIMEOUT_MS = 30_000;
const SCHEMA_LOCK_KEY = 1;

export function createDatabasePool(databaseUrl: string, logger: Logger): DatabasePool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool listens to idle clients only.
  pool.on('error', error => logger.debug({ error }, 'Idle database connection removed'));
  pool.on('connect', client =>
    client.on('error', error => logger.warn({ error }, 'Database connection lost'))
  );
  return drizzle(pool, DRIZZLE_OPTIONS);
}

export async function migrateDatabase(database: DatabasePool): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
}

/** Serializes schema changes between processes that start at the same time. */
export async function runWithSchemaLock<T>(
  database: DatabasePool,
  changeSchema: () => Promise<T>
): Promise<T> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [SCHEMA_LOCK_KEY]);
    return await changeSchema();
  } finally {
    // Destroying the connection releases its advisory lock.
    client.release(true);
  }
}

/** Returns the row of a statement that always yields one, such as `insert … returning`. */
export function getOnlyRow<T>(rows: T[]): T {
  const [row] = rows;
  if (row === undefined) throw new LoggableError('Expected 1 row, received 0');
  return row;
}
