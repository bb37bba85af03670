import { MAX_DISPLAY_NAME_LENGTH } from '@quotepin/contracts';
import { eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { type Database, getOnlyRow } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { type ProfileRow, profiles } from '../db/tables/profiles';
import { ApiError } from '../http/apiError';

type NewProfile = Partial<typeof profiles.$inferInsert> & { email: string };

export function requireEmail({ email }: ProfileRow): string {
  if (email === null) throw new ApiError('account_deleted', 'The account was deleted');
  return email;
}

/** An email has at most one verified and one unverified Profile. The verified one comes first. */
export function listProfilesByEmail(database: Database, email: string): Promise<ProfileRow[]> {
  return database
    .select()
    .from(profiles)
    .where(eq(profiles.email, email))
    .orderBy(sql`${profiles.emailVerifiedAt} nulls last`);
}

/** Returns undefined when a concurrent request has created the Profile. */
export async function insertProfile(
  database: Database,
  newProfile: NewProfile
): Promise<ProfileRow | undefined> {
  const name = newProfile.displayName || newProfile.email.replace(/@.*/, '');
  const [profile] = await database
    .insert(profiles)
    .values({ ...newProfile, displayName: name.slice(0, MAX_DISPLAY_NAME_LENGTH) })
    .onConflictDoNothing()
    .returning();
  return profile;
}

export async function updateProfile(
  { database, owner, changeSequence }: OwnerTransaction,
  changes: PgUpdateSetSource<typeof profiles>
): Promise<ProfileRow> {
  // A request that was authenticated before the deletion must not write content back.
  if (owner.deletedAt) throw new ApiError('account_deleted', 'The account was deleted');
  return database
    .update(profiles)
    .set({ ...changes, changeSequence })
    .where(eq(profiles.id, owner.id))
    .returning()
    .then(getOnlyRow);
}
