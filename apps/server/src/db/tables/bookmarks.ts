import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { fileColumns } from './files';
import { syncColumns } from './profiles';

export const bookmarks = pgTable(
  'bookmarks',
  { id: uuid().primaryKey(), ...syncColumns, ...fileColumns, timeMs: integer().notNull() },
  table => [index().on(table.ownerId, table.changeSequence, table.id), index().on(table.fileId)]
);
