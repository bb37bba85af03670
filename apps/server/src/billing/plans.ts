import type { Entitlement, PaidPlan, Plan } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';

import { updateProfile } from '../account/profileRows';
import { type Database, getOnlyRow } from '../db/database';
import { type OwnerTransaction, runOwnerTransaction } from '../db/ownerTransaction';
import { planRequests } from '../db/tables/planRequests';
import { profiles } from '../db/tables/profiles';
import type { Dependencies } from '../dependencies';
import { resumeWaitingFilesJob } from '../jobs/transcriptionJobs';

export function getEntitlement(database: Database, ownerId: string): Promise<Entitlement> {
  return database
    .select({ plan: profiles.plan, requestedPlan: planRequests.plan })
    .from(profiles)
    .leftJoin(planRequests, eq(planRequests.ownerId, profiles.id))
    .where(eq(profiles.id, ownerId))
    .then(getOnlyRow);
}

/** Asks the operator for `plan`. Safe to repeat. */
export async function requestPlan(
  { database, owner }: OwnerTransaction,
  plan: PaidPlan
): Promise<Entitlement> {
  if (owner.plan !== plan)
    await database.insert(planRequests).values({ ownerId: owner.id, plan }).onConflictDoNothing();
  return getEntitlement(database, owner.id);
}

/** Sets the plan, closes the owner's request, and continues the files that wait for minutes. */
export function setPlan(
  { database, jobQueue }: Pick<Dependencies, 'database' | 'jobQueue'>,
  ownerId: string,
  plan: Plan
): Promise<void> {
  return runOwnerTransaction(database, ownerId, async transaction => {
    await updateProfile(transaction, { plan });
    await transaction.database.delete(planRequests).where(eq(planRequests.ownerId, ownerId));
    await jobQueue.enqueueJob(transaction, resumeWaitingFilesJob, { ownerId });
  });
}
