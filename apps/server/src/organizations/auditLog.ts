import { and, eq, getTableColumns, gt } from 'drizzle-orm';

import type { Database } from '../db/database';
import { auditEvents } from '../db/tables/organizations';
import { profiles } from '../db/tables/profiles';

const PAGE_ROW_COUNT = 1000;

type AuditEventRow = typeof auditEvents.$inferSelect;
type ExportedAuditEvent = AuditEventRow & { memberEmail: string | null };

interface AuditActor {
  ownerId: string;
  orgId: string | null;
  deviceId?: string;
}

/** Records nothing for a user outside an organization. */
export async function recordAuditEvent(
  database: Database,
  { ownerId, orgId, deviceId }: AuditActor,
  event: Pick<AuditEventRow, 'action' | 'operation' | 'resourceIds'>
): Promise<void> {
  if (orgId)
    await database.insert(auditEvents).values({ ...event, orgId, memberId: ownerId, deviceId });
}

/** Yields the events oldest first. `memberEmail` is null for a deleted account. */
export async function* readAuditEvents(
  database: Database,
  orgId: string
): AsyncGenerator<ExportedAuditEvent> {
  let lastId: number | undefined = 0;
  while (lastId !== undefined) {
    const events: ExportedAuditEvent[] = await database
      .select({ ...getTableColumns(auditEvents), memberEmail: profiles.email })
      .from(auditEvents)
      .leftJoin(profiles, eq(profiles.id, auditEvents.memberId))
      .where(and(eq(auditEvents.orgId, orgId), gt(auditEvents.id, lastId)))
      .orderBy(auditEvents.id)
      .limit(PAGE_ROW_COUNT);
    yield* events;
    lastId = events.at(-1)?.id;
  }
}
