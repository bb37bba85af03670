import { and, eq, isNull, lt, sql } from 'drizzle-orm';

import { getOnlyRow } from '../db/database';
import { type OwnerTransaction, runOwnerTransaction } from '../db/ownerTransaction';
import { files } from '../db/tables/files';
import { organizations } from '../db/tables/organizations';
import { profiles } from '../db/tables/profiles';
import { expiredFiles } from '../db/tables/retention';
import type { Dependencies } from '../dependencies';
import { findFile, updateFile } from '../files/fileRows';
import { enforceRetentionJob } from '../jobs/organizationJobs';
import { recordAuditEvent } from './auditLog';

async function trashExpiredFile(transaction: OwnerTransaction, fileId: string): Promise<void> {
  const { database, owner } = transaction;
  const file = await findFile(database, owner.id, fileId);
  if (!file || file.deletedAt) return;

  await database.insert(expiredFiles).values({ fileId }).onConflictDoNothing();
  const { expiredAt } = await database
    .select()
    .from(expiredFiles)
    .where(eq(expiredFiles.fileId, fileId))
    .then(getOnlyRow);
  await updateFile(transaction, fileId, { deletedAt: expiredAt });
  await recordAuditEvent(
    database,
    { ownerId: owner.id, orgId: owner.orgId },
    { action: 'delete', operation: enforceRetentionJob.name, resourceIds: [fileId] }
  );
}

/** Moves each member's files that are older than the organization's `retentionDays` to the trash. */
export async function enforceRetention({ database }: Dependencies): Promise<void> {
  const retentionStart = sql`now() - make_interval(days => ${organizations.retentionDays})`;
  const overdueFiles = await database
    .select({ id: files.id, ownerId: files.ownerId })
    .from(files)
    .innerJoin(profiles, eq(profiles.id, files.ownerId))
    .innerJoin(organizations, eq(organizations.id, profiles.orgId))
    .where(and(isNull(files.deletedAt), lt(files.createdAt, retentionStart)));
  for (const { id, ownerId } of overdueFiles)
    await runOwnerTransaction(database, ownerId, transaction => trashExpiredFile(transaction, id));
}
