import type { Plan } from '@quotepin/contracts';
import { sql } from 'drizzle-orm';
import { bigint, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';
import { organizations } from './organizations';

export const profiles = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account is deleted. */
    email: text(),
    emailVerifiedAt: dateTime(),
    passwordHash: text(),
    displayName: text().notNull(),
    orgId: uuid().references(() => organizations.id),
    plan: text().$type<Plan>().notNull().default('free'),
    vocabulary: jsonb().$type<string[]>().notNull().default([]),
    changeSequence: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: dateTime().notNull().default(NOW),
    deletedAt: dateTime(),
  },
  // Registering an email without verifying it must not keep its real owner from using it.
  table => [
    uniqueIndex('profiles_email_index').on(table.email, sql`(${table.emailVerifiedAt} is null)`),
  ]
);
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
