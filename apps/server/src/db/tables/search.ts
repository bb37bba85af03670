import { customType, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { fileColumns } from './files';

/** Every search reads the GIN index's pending list, which holds 4 MB by default. */
const PENDING_LIST_LIMIT_KB = 1024;

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const searchTitles = pgTable(
  'search_titles',
  { ...fileColumns, ownerId: uuid().notNull(), tokens: text().notNull() },
  table => [primaryKey({ columns: [table.fileId] }), index().on(table.ownerId)]
);

/** The tokens of each segment of a file's current transcript. They decide what matches. */
export const searchSegments = pgTable(
  'search_segments',
  {
    ...fileColumns,
    segmentIndex: integer().notNull(),
    segmentId: uuid().notNull(),
    tokens: text().notNull(),
  },
  table => [primaryKey({ columns: [table.fileId, table.segmentIndex] })]
);

/**
 * The lexemes of a block of consecutive segments. They select the `search_segments` rows to read.
 * An edit adds a small row for its block; the lexemes of the replaced text only cost a read.
 */
export const searchBlocks = pgTable(
  'search_blocks',
  { ...fileColumns, startIndex: integer().notNull(), lexemes: tsvector().notNull() },
  table => [
    index().on(table.fileId),
    index().using('gin', table.lexemes).with({ gin_pending_list_limit: PENDING_LIST_LIMIT_KB }),
  ]
);
