import { eq } from 'drizzle-orm';

import { NOW } from '../db/columns';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { emailCodes, identities } from '../db/tables/credentials';
import { devices } from '../db/tables/devices';
import { ApiError } from '../http/apiError';
import { purgeAccountJob } from '../jobs/accountJobs';
import type { JobQueue } from '../jobs/jobQueue';
import { updateProfile } from './profileRows';

/** Longer than any request that was authenticated before the deletion and writes after the purge. */
const SECOND_PURGE_DELAY_SEC = 60 * 60;

/**
 * Frees the email and the identities, and queues the purge. The Profile and its devices stay, without
 * content, so that each device receives `account_deleted` whenever it next connects.
 */
export async function deleteAccount(
  jobQueue: JobQueue,
  transaction: OwnerTransaction,
  confirmationEmail: string
): Promise<void> {
  const { database, owner } = transaction;
  if (confirmationEmail !== owner.email)
    throw new ApiError('confirmation_mismatch', "confirmationEmail is not the account's email");

  await updateProfile(transaction, {
    email: null,
    emailVerifiedAt: null,
    passwordHash: null,
    displayName: '',
    vocabulary: [],
    orgId: null,
    deletedAt: NOW,
  });
  await database.update(devices).set({ name: '' }).where(eq(devices.ownerId, owner.id));
  await database.delete(identities).where(eq(identities.ownerId, owner.id));
  await database.delete(emailCodes).where(eq(emailCodes.ownerId, owner.id));

  const payload = { ownerId: owner.id };
  await jobQueue.enqueueJobs(transaction, purgeAccountJob, [
    { payload },
    { payload, delaySec: SECOND_PURGE_DELAY_SEC },
  ]);
}
