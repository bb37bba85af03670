import type { Bookmark } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';

import { bookmarks } from '../storage/schema';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

const NO_BOOKMARKS: Bookmark[] = [];

/** Returns the file's bookmarks in time order. */
export function useBookmarks(fileId: string): Bookmark[] {
  const { data = NO_BOOKMARKS } = useDatabaseQuery({
    key: ['bookmarks', fileId],
    tables: [bookmarks],
    load: queries =>
      queries
        .select()
        .from(bookmarks)
        .where(eq(bookmarks.fileId, fileId))
        .orderBy(bookmarks.timeMs),
  });
  return data;
}
