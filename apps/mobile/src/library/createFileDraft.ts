import { desc } from 'drizzle-orm';
import { v4 as createUuid } from 'uuid';

import { files } from '../storage/schema';
import type { FileDraft } from '../sync/fileDraft';
import type { SyncContext } from '../sync/syncContext';

const DEFAULT_LANGUAGE = 'en';

type DraftFields = Pick<
  FileDraft['file'],
  'title' | 'mediaType' | 'source' | 'durationSec' | 'sizeBytes'
>;

/** Describes a new recording or import, in the language of the newest file. It stores nothing. */
export async function createFileDraft(
  { database, profileId }: SyncContext,
  fields: DraftFields,
  extension: string
): Promise<FileDraft> {
  const id = createUuid();
  const newestFile = await database.read(queries =>
    queries
      .select({ language: files.language })
      .from(files)
      .orderBy(desc(files.createdAt))
      .limit(1)
      .get()
  );
  return {
    file: {
      ...fields,
      id,
      ownerId: profileId,
      tag: null,
      speakerCount: null,
      language: newestFile?.language ?? DEFAULT_LANGUAGE,
      createdAt: new Date().toISOString(),
    },
    localUri: `${id}.${extension}`,
  };
}
