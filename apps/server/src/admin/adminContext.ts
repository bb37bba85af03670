import { createMediaStore } from '../adapters/media-store/createMediaStore';
import { mediaStoreSettingsSchema } from '../adapters/media-store/settings';
import { databaseSettingsSchema } from '../config';
import { requireSecureConnections } from '../connectionSecurity';
import {
  createDatabasePool,
  type DatabasePool,
  migrateDatabase,
  runWithSchemaLock,
} from '../db/database';
import type { Dependencies } from '../dependencies';
import { startJobQueue } from '../jobs/jobQueue';
import { createLogger } from '../logger';
import { ConfigError, parseSettings } from '../parseSettings';
import { getErrorMessage } from './output';

export type AdminContext = Pick<Dependencies, 'database' | 'jobQueue' | 'mediaStore'>;
type AdminAction = (context: AdminContext) => Promise<void>;
export type RunAdminAction = (action: AdminAction) => Promise<void>;

const adminSettingsSchema = databaseSettingsSchema.extend(mediaStoreSettingsSchema.shape);

async function checkConnection(database: DatabasePool): Promise<void> {
  try {
    await database.$client.query('select');
  } catch (error) {
    throw new ConfigError(`DATABASE_URL: cannot connect to PostgreSQL: ${getErrorMessage(error)}`);
  }
}

/** Opens only what a command needs, so that DATABASE_URL is the one required setting. */
export async function runWithAdminContext(
  environment: NodeJS.ProcessEnv,
  action: AdminAction
): Promise<void> {
  const settings = parseSettings(adminSettingsSchema, environment);
  requireSecureConnections(settings);
  const logger = createLogger('silent');
  const mediaStore = createMediaStore(settings);
  const database = createDatabasePool(settings.DATABASE_URL, logger);
  try {
    await checkConnection(database);
    const jobQueue = await runWithSchemaLock(database, async () => {
      await migrateDatabase(database);
      return startJobQueue(database, logger);
    });
    await action({ database, jobQueue, mediaStore }).finally(jobQueue.stop);
  } finally {
    await database.$client.end();
  }
}
