import { type DatabasePool, migrateDatabase, runWithSchemaLock } from './db/database';
import { getErrorMessage } from './getErrorMessage';
import { type JobQueue, startJobQueue } from './jobs/jobQueue';
import type { Logger } from './logger';
import { ConfigError } from './parseSettings';

async function checkConnection(database: DatabasePool): Promise<void> {
  try {
    await database.$client.query('select');
  } catch (error) {
    throw new ConfigError(`DATABASE_URL: cannot connect to PostgreSQL: ${getErrorMessage(error)}`);
  }
}

/** Applies pending migrations and starts the job queue. */
export async function prepareDatabase(database: DatabasePool, logger: Logger): Promise<JobQueue> {
  await checkConnection(database);
  return runWithSchemaLock(database, async () => {
    await migrateDatabase(database);
    return startJobQueue(database, logger);
  });
}
