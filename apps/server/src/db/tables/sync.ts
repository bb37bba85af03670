import type { EntityName } from '@quotepin/contracts';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { ownerColumns, syncColumns } from './profiles';

export const tombstones = pgTable(
  'tombstones',
  { id: uuid().notNull(), ...syncColumns, entity: text().$type<EntityName>().notNull() },
  table => [
    primaryKey({ columns: [table.ownerId, table.id, table.entity] }),
    index().on(table.ownerId, table.changeSequence, table.id),
  ]
);

export const mutations = pgTable('mutations', { id: uuid().notNull(), ...ownerColumns }, table => [
  primaryKey({ columns: [table.ownerId, table.id] }),
]);
