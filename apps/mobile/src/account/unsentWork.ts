import type { MediaFile } from '@quotepin/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { and, desc, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import { partition, uniqBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useStore } from 'zustand';

import { useSession } from '../session/useSession';
import { files, localMedia } from '../storage/schema';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { isItemOf, type QueueItem } from '../sync/queueOperation';
import { uploadOperation } from '../sync/uploadOperation';

function describeQueueItems(t: TFunction, items: QueueItem[]): string {
  const [uploads, otherItems] = partition(items, item => isItemOf(uploadOperation, item));
  const recordingCount = uniqBy(uploads, item => item.entityId).length;
  const recordings = t('account.unsent.recordings', { count: recordingCount });
  const changes = t('account.unsent.changes', { count: otherItems.length });
  if (otherItems.length === 0) return recordings;
  return recordingCount === 0 ? changes : t('account.unsent.both', { recordings, changes });
}

/** Returns a text such as "2 recordings and 1 change", or null when everything has been sent. */
export function useUnsentSummary(): string | null {
  const { queue, t } = useSession();
  return useStore(queue.items, items => (items.length > 0 ? describeQueueItems(t, items) : null));
}

/** Returns the files whose original is on this device and has not reached the server. */
export function useUnsentFiles(): UseQueryResult<MediaFile[]> {
  return useDatabaseQuery({
    key: ['unsentFiles'],
    tables: [files, localMedia],
    load: queries =>
      queries
        .select(getTableColumns(files))
        .from(files)
        .innerJoin(localMedia, eq(localMedia.fileId, files.id))
        .where(and(isNull(files.storageKey), isNotNull(localMedia.localUri)))
        .orderBy(desc(files.createdAt)),
  });
}
