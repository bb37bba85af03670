import { listProfilesByEmail, requireEmail, updateProfile } from '../account/profileRows';
import { NOW } from '../db/columns';
import type { DatabasePool } from '../db/database';
import { type OwnerTransaction, runOwnerTransaction } from '../db/ownerTransaction';
import type { ProfileRow } from '../db/tables/profiles';
import { ApiError } from '../http/apiError';
import { redeemEmailCode } from './emailCodes';

/** Throws `email_in_use` when another Profile verified the email first. Profiles are not merged. */
export async function markEmailVerified(transaction: OwnerTransaction): Promise<ProfileRow> {
  const { database, owner } = transaction;
  if (owner.emailVerifiedAt) return owner;
  const profilesWithEmail = await listProfilesByEmail(database, requireEmail(owner));
  if (profilesWithEmail.some(profile => profile.emailVerifiedAt))
    throw new ApiError('email_in_use', 'Another account has verified this email');
  return updateProfile(transaction, { emailVerifiedAt: NOW });
}

export function verifyEmail(
  database: DatabasePool,
  ownerId: string,
  code: string
): Promise<ProfileRow> {
  return runOwnerTransaction(database, ownerId, async transaction => {
    await redeemEmailCode(transaction, 'email_verification', code);
    return markEmailVerified(transaction);
  });
}
