import { getLocalMedia } from '../storage/fileQueries';
import { type LocalMedia, localMedia } from '../storage/schema';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

/** Returns undefined while loading. */
export function useLocalMedia(fileId: string): LocalMedia | undefined {
  return useDatabaseQuery({
    key: ['localMedia', fileId],
    tables: [localMedia],
    load: queries => getLocalMedia(queries, fileId),
  }).data;
}
