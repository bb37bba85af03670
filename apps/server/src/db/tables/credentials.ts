import { bigint, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { dateTime } from '../columns';
import { ownerColumns } from './profiles';

/** A user's account at an identity provider. */
export const identities = pgTable(
  'identities',
  {
    /** `apple`, `google`, or the id of an organization. */
    provider: text().notNull(),
    subject: text().notNull(),
    ...ownerColumns,
  },
  table => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.ownerId)]
);

export type EmailCodePurpose = 'email_verification' | 'password_reset';

/** A new code replaces the previous code of the same purpose. */
export const emailCodes = pgTable(
  'email_codes',
  {
    ...ownerColumns,
    purpose: text().$type<EmailCodePurpose>().notNull(),
    codeHash: text().notNull(),
    expiresAt: dateTime().notNull(),
  },
  table => [primaryKey({ columns: [table.ownerId, table.purpose] })]
);

/** rate-limiter-flexible requires these column names, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
