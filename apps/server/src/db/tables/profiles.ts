import type { Plan } from '@quotepin/contracts';
import { bigint, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';

export const profiles = pgTable('profiles', {
  id: uuid().primaryKey().defaultRandom(),
  /** Null once the account is deleted. */
  email: text().unique(),
  emailVerifiedAt: dateTime(),
  passwordHash: text(),
  displayName: text().notNull(),
  orgId: uuid(),
  plan: text().$type<Plan>().notNull().default('free'),
  vocabulary: jsonb().$type<string[]>().notNull().default([]),
  changeSequence: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: dateTime().notNull().default(NOW),
  deletedAt: dateTime(),
});
export type ProfileRow = typeof profiles.$inferSelect;

export const ownerColumns = {
  ownerId: uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: 'cascade' }),
};

/** A table with these columns also needs an index on (ownerId, changeSequence, id). */
export const syncColumns = {
  ...ownerColumns,
  changeSequence: bigint({ mode: 'number' }).notNull(),
};
