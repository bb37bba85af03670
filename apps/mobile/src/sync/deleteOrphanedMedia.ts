import { eq, notInArray } from 'drizzle-orm';

import { files, localMedia } from '../storage/schema';
import { getSubtitleUri } from './fileDraft';
import type { SyncContext } from './syncContext';

/**
 * Deletes the audio of purged files. A file whose upload is still queued is never among them,
 * because the queue restores its row in the transaction that stores the tombstone.
 */
export async function deleteOrphanedMedia({
  database,
  device,
  storage,
}: SyncContext): Promise<void> {
  const orphanedRows = await database.read(queries =>
    queries
      .select()
      .from(localMedia)
      .where(notInArray(localMedia.fileId, queries.select({ id: files.id }).from(files)))
  );
  for (const { fileId, localUri, playbackUri } of orphanedRows) {
    for (const uri of [localUri, playbackUri, getSubtitleUri(fileId)]) {
      if (uri) await device.fileSystem.deletePath(storage.resolveUri(uri));
    }
    await database.write(queries =>
      queries.delete(localMedia).where(eq(localMedia.fileId, fileId))
    );
  }
}
