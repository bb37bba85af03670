import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from './databases';

export interface TemporaryEnvironment {
  /** The variables of a server with its own database, media directory and port. */
  variables: Record<'DATABASE_URL' | 'MEDIA_DIRECTORY' | 'PORT' | 'SPEECH_ENGINE', string>;
  remove(): Promise<void>;
}

export async function createTemporaryEnvironment(): Promise<TemporaryEnvironment> {
  const databaseUrl = replaceDatabaseName(
    getDatabaseUrl(),
    `quotepin_test_${randomBytes(6).toString('hex')}`
  );
  await createDatabaseIfMissing(databaseUrl);
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'quotepin-media-'));
  return {
    variables: {
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
      SPEECH_ENGINE: 'pocketsphinx',
    },
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
