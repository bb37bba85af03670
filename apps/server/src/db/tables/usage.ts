import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { ownerColumns } from './profiles';

// Neither ledger references its file or analysis: deleting one does not refund it.

export const minuteCharges = pgTable(
  'minute_charges',
  {
    ...ownerColumns,
    fileId: uuid().notNull(),
    month: text().notNull(),
    minutes: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.fileId, table.month] }),
    index().on(table.ownerId, table.month),
  ]
);

export const analysisCharges = pgTable(
  'analysis_charges',
  { ...ownerColumns, analysisId: uuid().notNull(), month: text().notNull() },
  table => [
    primaryKey({ columns: [table.ownerId, table.analysisId] }),
    index().on(table.ownerId, table.month),
  ]
);
