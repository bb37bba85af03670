import type { MediaFile } from '@quotepin/contracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useQueueItem, useSession } from '../session/useSession';
import { findFile, listLibraryFiles } from '../storage/fileQueries';
import { files } from '../storage/schema';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';
import { uploadOperation } from '../sync/uploadOperation';
import { type FileState, getFileState } from './fileState';

export function useLibraryFiles(): UseQueryResult<MediaFile[]> {
  return useDatabaseQuery({ key: ['libraryFiles'], tables: [files], load: listLibraryFiles });
}

export function useFile(fileId: string): UseQueryResult<MediaFile | null> {
  return useDatabaseQuery({
    key: ['file', fileId],
    tables: [files],
    load: queries => findFile(queries, fileId),
  });
}

export function useFileState(file: MediaFile): FileState {
  const uploadItem = useQueueItem(uploadOperation, file.id);
  const uploadFraction = useStore(useSession().status, status => status.uploadProgress[file.id]);
  return getFileState(file, uploadItem, uploadFraction);
}
