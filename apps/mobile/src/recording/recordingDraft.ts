import { MAX_FILE_DURATION_SEC } from '@quotepin/contracts';

import { formatDateTime } from '../i18n/formatDate';
import { createFileDraft } from '../library/createFileDraft';
import type { FileDraft } from '../sync/fileDraft';
import { isItemOf, type QueueItem } from '../sync/queueOperation';
import type { Sync } from '../sync/startSync';
import type { SyncContext } from '../sync/syncContext';
import type { SyncQueue } from '../sync/syncQueue';
import { uploadOperation } from '../sync/uploadOperation';
import { purgeFile } from '../trash/purgeFile';

/** The recorder's bit rate of 48 kbit/s. */
const NOMINAL_BYTES_PER_SEC = 6000;

export type DraftContext = SyncContext & Pick<Sync, 'queue' | 'push'>;

function listUploadItems(queue: SyncQueue): QueueItem<FileDraft>[] {
  return queue.items.getState().filter(item => isItemOf(uploadOperation, item));
}

/** Adds an empty recording to the Library. Its upload is queued, and held. */
export async function createRecordingDraft(context: DraftContext): Promise<FileDraft> {
  const title = context.t('recording.defaultTitle', { date: formatDateTime(new Date()) });
  const draft = await createFileDraft(
    context,
    { title, mediaType: 'audio', source: 'recorded', durationSec: 0, sizeBytes: 0 },
    'aac'
  );
  context.push.holdFile(draft.file.id);
  await context.queue.enqueue(uploadOperation, draft);
  return draft;
}

export async function deleteDraft(context: DraftContext, { file }: FileDraft): Promise<void> {
  await purgeFile(context, file.id);
  // The hold would keep the purge from reaching a live draft on the server.
  context.push.releaseFile(file.id);
}

async function readSizeBytes({ device, storage }: SyncContext, draft: FileDraft): Promise<number> {
  return (await device.fileSystem.getFileSize(storage.resolveUri(draft.localUri))) ?? 0;
}

/** Returns `draft` with `durationMs` and the current size of its audio file. */
export async function measureDraft(
  context: SyncContext,
  draft: FileDraft,
  durationMs: number
): Promise<FileDraft> {
  const durationSec = Math.min(Math.round(durationMs / 1000), MAX_FILE_DURATION_SEC);
  const sizeBytes = await readSizeBytes(context, draft);
  return { ...draft, file: { ...draft.file, durationSec, sizeBytes } };
}

/** Replaces the payload of the queued upload in place, so that it stays ahead of the file's bookmarks. */
export async function saveCheckpoint(
  { database, queue }: DraftContext,
  draft: FileDraft
): Promise<void> {
  const item = listUploadItems(queue).find(({ entityId }) => entityId === draft.file.id);
  if (item && (await queue.updateItem(item.id, { payload: draft })))
    await database.write(queries => uploadOperation.applyLocally(queries, draft));
}

/** After a kill, adds the audio since the last checkpoint, and removes a recording that has none. */
export async function recoverRecordings(context: DraftContext): Promise<void> {
  for (const { payload: draft } of listUploadItems(context.queue)) {
    const { file } = draft;
    if (file.source !== 'recorded') continue;
    const addedBytes = (await readSizeBytes(context, draft)) - file.sizeBytes;
    if (addedBytes > 0) {
      const durationMs = (file.durationSec + addedBytes / NOMINAL_BYTES_PER_SEC) * 1000;
      await saveCheckpoint(context, await measureDraft(context, draft, durationMs));
    } else if (file.sizeBytes === 0) {
      await deleteDraft(context, draft);
    }
  }
}
