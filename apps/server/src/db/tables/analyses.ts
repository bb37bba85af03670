// SCAFFOLD
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { syncColumns } from './profiles';

export const analyses = pgTable('analyses', { id: uuid().primaryKey(), ...syncColumns }, table => [
  index().on(table.ownerId, table.changeSequence, table.id),
]);
export const citations = pgTable(
  'citations',
  { id: uuid().primaryKey(), ...syncColumns },
  table => [index().on(table.ownerId, table.changeSequence, table.id)]
);
