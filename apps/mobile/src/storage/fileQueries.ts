import type { MediaFile } from '@quotepin/contracts';
import { desc, eq, isNotNull, isNull } from 'drizzle-orm';

import type { Queries } from './localDatabase';
import { files, type LocalMedia, localMedia } from './schema';

/** Returns the files outside the trash, newest first. */
export function listLibraryFiles(queries: Queries): Promise<MediaFile[]> {
  return queries.select().from(files).where(isNull(files.deletedAt)).orderBy(desc(files.createdAt));
}

export function listTrashedFiles(queries: Queries): Promise<MediaFile[]> {
  return queries
    .select()
    .from(files)
    .where(isNotNull(files.deletedAt))
    .orderBy(desc(files.deletedAt));
}

export async function findFile(queries: Queries, fileId: string): Promise<MediaFile | null> {
  return (await queries.select().from(files).where(eq(files.id, fileId)).get()) ?? null;
}

export async function updateLocalFile(
  queries: Queries,
  fileId: string,
  changes: Partial<MediaFile>
): Promise<void> {
  await queries.update(files).set(changes).where(eq(files.id, fileId));
}

export async function getLocalMedia(queries: Queries, fileId: string): Promise<LocalMedia> {
  const row = await queries.select().from(localMedia).where(eq(localMedia.fileId, fileId)).get();
  return row ?? { fileId, localUri: null, playbackUri: null };
}

export async function saveLocalMedia(
  queries: Queries,
  fileId: string,
  uris: Partial<Omit<LocalMedia, 'fileId'>>
): Promise<void> {
  await queries
    .insert(localMedia)
    .values({ fileId, ...uris })
    .onConflictDoUpdate({ target: localMedia.fileId, set: uris });
}
