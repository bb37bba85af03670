import type { ChangeSet } from '@quotepin/contracts';

import type { SyncedTable } from '../db/syncRecords';
import { analyses, citations } from '../db/tables/analyses';
import { bookmarks } from '../db/tables/bookmarks';
import { files } from '../db/tables/files';
import { reviewOrders } from '../db/tables/reviewOrders';
import { tombstones } from '../db/tables/sync';
import { templates } from '../db/tables/templates';
import { segments, transcripts } from '../db/tables/transcripts';

/**
 * In delivery order: files first, so that a new device shows its Library at once, and segments last.
 * Each table has a column for every field of its contract; other columns are not sent.
 */
export const SYNCED_TABLES: Record<keyof ChangeSet, SyncedTable> = {
  files,
  tombstones,
  transcripts,
  bookmarks,
  templates,
  citations,
  analyses,
  reviewOrders,
  segments,
};
