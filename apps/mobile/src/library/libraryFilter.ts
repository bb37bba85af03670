import type { MediaFile } from '@quotepin/contracts';
import { compact, keyBy, uniq } from 'es-toolkit';

import { isItemOf, type QueueItem } from '../sync/queueOperation';
import { uploadOperation } from '../sync/uploadOperation';
import { type FileState, getFileState } from './fileState';

export const STATUS_GROUPS = ['ready', 'inProgress', 'needsAttention'] as const;
type StatusGroup = (typeof STATUS_GROUPS)[number];

export interface LibraryFilter {
  statusGroup?: StatusGroup;
  tag?: string;
}

const STATUS_GROUP_BY_KIND: Record<FileState['kind'], StatusGroup> = {
  local: 'inProgress',
  remote: 'inProgress',
  uploading: 'inProgress',
  uploaded: 'inProgress',
  transcribing: 'inProgress',
  ready: 'ready',
  outOfMinutes: 'needsAttention',
  uploadFailed: 'needsAttention',
  failed: 'needsAttention',
};

export function filterFiles(
  files: MediaFile[],
  queueItems: QueueItem[],
  { statusGroup, tag }: LibraryFilter
): MediaFile[] {
  const uploadItemsByFileId = keyBy(
    queueItems.filter(item => isItemOf(uploadOperation, item)),
    item => item.entityId
  );
  return files
    .filter(file => !tag || file.tag === tag)
    .filter(
      file =>
        !statusGroup ||
        STATUS_GROUP_BY_KIND[getFileState(file, uploadItemsByFileId[file.id]).kind] === statusGroup
    );
}

/** Returns the tags in the order of `files`, so the most recently used comes first. */
export function listTags(files: MediaFile[]): string[] {
  return uniq(compact(files.map(file => file.tag)));
}
