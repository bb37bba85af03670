import { z } from 'zod';

import { accountSchema } from './account';
import { analysisSchema, citationSchema } from './analysis';
import { bookmarkSchema } from './bookmarks';
import { syncedEntitySchema } from './common';
import { fileSchema } from './files';
import { reviewOrderSchema } from './reviewOrders';
import { templateSchema } from './templates';
import { segmentSchema, transcriptSchema } from './transcripts';

export const MAX_SYNC_WAIT_SEC = 25;

const entityRowsSchema = z.object({
  files: z.array(fileSchema),
  transcripts: z.array(transcriptSchema),
  bookmarks: z.array(bookmarkSchema),
  templates: z.array(templateSchema),
  citations: z.array(citationSchema),
  analyses: z.array(analysisSchema),
  reviewOrders: z.array(reviewOrderSchema),
  segments: z.array(segmentSchema),
});
export type EntityName = keyof z.infer<typeof entityRowsSchema>;

/** Marks the row `id` of `entity` as purged. A file's tombstone also covers the rows of that file. */
export const tombstoneSchema = syncedEntitySchema.extend({ entity: entityRowsSchema.keyof() });

export const changeSetSchema = entityRowsSchema
  .extend({ tombstones: z.array(tombstoneSchema) })
  .partial();
export type ChangeSet = z.infer<typeof changeSetSchema>;

export const syncQuerySchema = z.object({
  /** The `cursor` of the previous page; absent or empty for a first sync. */
  cursor: z.string().max(120).optional(),
  /** How long to wait for a change when there is none. */
  waitSec: z.coerce.number().min(0).max(MAX_SYNC_WAIT_SEC).default(MAX_SYNC_WAIT_SEC),
});

export const syncPageSchema = z.object({
  changes: changeSetSchema,
  account: accountSchema,
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;
