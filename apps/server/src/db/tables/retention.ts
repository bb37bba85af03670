import { pgTable, primaryKey } from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';
import { fileColumns } from './files';

/** When retention first moved a file to the trash, so that a restore does not postpone its purge. */
export const expiredFiles = pgTable(
  'expired_files',
  { ...fileColumns, expiredAt: dateTime().notNull().default(NOW) },
  table => [primaryKey({ columns: [table.fileId] })]
);
