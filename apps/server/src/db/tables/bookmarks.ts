// SCAFFOLD
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { syncColumns } from './profiles';

export const bookmarks = pgTable(
  'bookmarks',
  { id: uuid().primaryKey(), ...syncColumns },
  table => [index().on(table.ownerId, table.changeSequence, table.id)]
);
