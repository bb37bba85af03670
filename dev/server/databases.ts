import pg from 'pg';

import { ConfigError } from '../../apps/server/src/parseSettings';

const DEFAULT_DATABASE_URL = 'postgres://quotepin:quotepin@127.0.0.1:5432/quotepin';
const CREATE_ROLE_SQL = "CREATE ROLE quotepin LOGIN CREATEDB PASSWORD 'quotepin'";

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns `databaseUrl` with its database replaced by `databaseName`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

function getDatabaseName(databaseUrl: string): string {
  return new pg.Client(databaseUrl).database ?? 'postgres';
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  runQueries: (client: pg.Client) => Promise<unknown>
): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    await runQueries(client);
  } catch (error) {
    const problem =
      error instanceof pg.DatabaseError
        ? `PostgreSQL answered "${error.message}". As its superuser, run ${CREATE_ROLE_SQL}`
        : `Cannot connect to PostgreSQL at ${client.host}:${client.port}. Start it`;
    throw new ConfigError(`${problem}, or set DATABASE_URL.`, { cause: error });
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnMaintenanceDatabase(databaseUrl, async client => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0)
      await client.query(
        `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`
      );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runOnMaintenanceDatabase(databaseUrl, client =>
    client.query(`drop database if exists ${name}`)
  );
}
