import type { CreateBookmarkRequest } from '@quotepin/contracts';

import { postBookmark } from '../api/bookmarkApi';
import { bookmarks } from '../storage/schema';
import { createDeleteOperation } from '../sync/createDeleteOperation';
import type { QueueOperation } from '../sync/queueOperation';

export const addBookmarkOperation: QueueOperation<CreateBookmarkRequest> = {
  entity: 'bookmarks',
  op: 'upsert',
  getTarget: ({ id, fileId }) => ({ entityId: id, orderingKey: fileId }),
  async applyLocally(queries, bookmark) {
    await queries
      .insert(bookmarks)
      .values({ ...bookmark, changeSequence: 0 })
      .onConflictDoNothing();
  },
  send: async ({ api }, bookmark) => ({ bookmarks: [await postBookmark(api, bookmark)] }),
};

export const deleteBookmarkOperation = createDeleteOperation('bookmarks');
