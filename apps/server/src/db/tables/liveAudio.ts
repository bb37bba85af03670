import { integer, pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { fileColumns } from './files';

/** The audio that all of a file's live sockets have decoded, so that a reconnect does not restart its charge. */
export const liveAudio = pgTable(
  'live_audio',
  { ...fileColumns, decodedMs: integer().notNull() },
  table => [primaryKey({ columns: [table.fileId] })]
);
