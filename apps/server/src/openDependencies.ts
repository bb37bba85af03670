import type { Config } from './config';
import { createDatabasePool } from './db/database';
import { startNotificationListener } from './db/notifications';
import type { Adapters, Dependencies } from './dependencies';
import type { Logger } from './logger';
import { prepareDatabase } from './prepareDatabase';

/** Connects to PostgreSQL, applies pending migrations and starts the job queue. */
export async function openDependencies(
  config: Config,
  adapters: Adapters,
  logger: Logger
): Promise<Dependencies> {
  const database = createDatabasePool(config.DATABASE_URL, logger);
  const jobQueue = await prepareDatabase(database, logger);
  const notifications = await startNotificationListener(config.DATABASE_URL, logger);
  return { ...adapters, config, database, jobQueue, logger, notifications };
}

export async function closeDependencies(dependencies: Dependencies): Promise<void> {
  await dependencies.speechRecognizer.close();
  await dependencies.jobQueue.stop();
  await dependencies.notifications.stop();
  await dependencies.database.$client.end();
}
