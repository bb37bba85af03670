import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';
import { ownerColumns } from './profiles';

/** One signed-in device. Deleting the row invalidates its tokens at once. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...ownerColumns,
    name: text().notNull(),
    accessTokenHash: text().notNull().unique(),
    accessTokenExpiresAt: dateTime().notNull(),
    refreshTokenHash: text().notNull().unique(),
    /** Stays valid until `refreshTokenHash` is used, in case the refresh response was lost. */
    previousRefreshTokenHash: text().unique(),
    createdAt: dateTime().notNull().default(NOW),
    lastSeenAt: dateTime().notNull().default(NOW),
  },
  table => [index().on(table.ownerId)]
);
