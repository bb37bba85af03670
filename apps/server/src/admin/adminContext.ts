import { createMediaStore } from '../adapters/media-store/createMediaStore';
import { mediaStoreSettingsSchema } from '../adapters/media-store/settings';
import { databaseSettingsSchema } from '../config';
import { requireSecureConnections } from '../connectionSecurity';
import { createDatabasePool } from '../db/database';
import type { Dependencies } from '../dependencies';
import { createLogger } from '../logger';
import { parseSettings } from '../parseSettings';
import { prepareDatabase } from '../prepareDatabase';

export type AdminContext = Pick<Dependencies, 'database' | 'jobQueue' | 'mediaStore'>;
type AdminAction = (context: AdminContext) => Promise<void>;
export type RunAdminAction = (action: AdminAction) => Promise<void>;

const adminSettingsSchema = databaseSettingsSchema.extend(mediaStoreSettingsSchema.shape);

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
    const jobQueue = await prepareDatabase(database, logger);
    await action({ database, jobQueue, mediaStore }).finally(jobQueue.stop);
  } finally {
    await database.$client.end();
  }
}
