import { eq } from 'drizzle-orm';
import { v5 as deriveUuid } from 'uuid';

import { getErrorCode } from '../appError';
import { findFile, saveLocalMedia } from '../storage/fileQueries';
import { files, localMedia } from '../storage/schema';
import { deleteRows } from '../storage/storeChanges';
import type { FileDraft } from './fileDraft';
import type { QueueOperation } from './queueOperation';
import { uploadFile } from './uploadFile';

/** The new id derives from the old one, so a repeat after a crash creates no second copy. */
function createReplacementDraft(draft: FileDraft): FileDraft {
  const { file } = draft;
  return {
    ...draft,
    file: { ...file, id: deriveUuid('replacement', file.id) },
    previousFileId: file.id,
  };
}

/** Adds a file to the Library and uploads it. Enqueued again before it is sent, it replaces its draft. */
export const uploadOperation: QueueOperation<FileDraft> = {
  entity: 'uploads',
  op: 'upsert',
  isTransfer: true,
  getTarget: ({ file }) => ({ entityId: file.id, orderingKey: file.id }),
  mergePayloads: (_queuedDraft, newDraft) => newDraft,

  async applyLocally(queries, { file, localUri, previousFileId }) {
    await queries
      .insert(files)
      .values({
        ...file,
        changeSequence: 0,
        status: 'local',
        progress: 0,
        isWaitingForMinutes: false,
        liveDraft: false,
        updatedAt: file.createdAt,
      })
      .onConflictDoUpdate({ target: files.id, set: file, setWhere: eq(files.status, 'local') });
    await saveLocalMedia(queries, file.id, { localUri });
    if (previousFileId) {
      await queries.delete(localMedia).where(eq(localMedia.fileId, previousFileId));
      await deleteRows(queries, 'files', [previousFileId]);
    }
  },

  // A file that was deleted before the server saw it must not use minutes. It waits for a restore.
  async isReady(queries, draft) {
    const file = await findFile(queries, draft.file.id);
    return file !== null && !(file.deletedAt && file.changeSequence === 0);
  },

  async send(context, draft) {
    try {
      return { files: [await uploadFile(context, draft)] };
    } catch (error) {
      // Another device or retention purged the incomplete upload. This phone has the only copy.
      if (getErrorCode(error) === 'not_found' && !context.signal.aborted) {
        await context.enqueue(uploadOperation, createReplacementDraft(draft));
      }
      throw error;
    }
  },
};
