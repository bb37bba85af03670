import { z } from 'zod';

import { idSchema, syncedEntitySchema } from './common';

export const createBookmarkRequestSchema = z.object({
  id: idSchema,
  fileId: idSchema,
  timeMs: z.int32().min(0),
});
export type CreateBookmarkRequest = z.infer<typeof createBookmarkRequestSchema>;

export const bookmarkSchema = syncedEntitySchema.extend(createBookmarkRequestSchema.shape);
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const bookmarkResponseSchema = z.object({ bookmark: bookmarkSchema });
