import {
  type Bookmark,
  bookmarkResponseSchema,
  type CreateBookmarkRequest,
} from '@quotepin/contracts';

import type { HttpClient } from './httpClient';

export async function postBookmark(
  api: HttpClient,
  body: CreateBookmarkRequest
): Promise<Bookmark> {
  const { bookmark } = await api.sendJson({
    method: 'POST',
    path: '/bookmarks',
    body,
    responseSchema: bookmarkResponseSchema,
  });
  return bookmark;
}
