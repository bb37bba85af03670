import { bigint, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';

export const organizations = pgTable('organizations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  /** The one email domain, in lower case, for which `issuer` is trusted. */
  domain: text().notNull().unique(),
  issuer: text().notNull(),
  clientId: text().notNull(),
  complianceStandards: jsonb().$type<string[]>().notNull().default([]),
  retentionDays: integer(),
  createdAt: dateTime().notNull().default(NOW),
});
export type OrganizationRow = typeof organizations.$inferSelect;

export type AuditAction = 'sign_in' | 'sign_out' | 'read' | 'export' | 'edit' | 'delete';

/**
 * A trigger refuses every update, delete and truncate. Rows hold ids and no content, and have no
 * owner column, so they outlive the purge of an account.
 */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    occurredAt: dateTime().notNull().default(NOW),
    orgId: uuid()
      .notNull()
      .references(() => organizations.id),
    memberId: uuid().notNull(),
    /** Null for an event of a job. */
    deviceId: uuid(),
    action: text().$type<AuditAction>().notNull(),
    /** A route pattern, such as `GET /files/:id`, or the name of a job. */
    operation: text().notNull(),
    resourceIds: uuid().array().notNull(),
  },
  table => [index().on(table.orgId, table.id)]
);
