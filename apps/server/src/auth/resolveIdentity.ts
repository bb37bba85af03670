import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import { insertProfile, listProfilesByEmail } from '../account/profileRows';
import type { Identity } from '../adapters/identity/identityVerifier';
import type { Database } from '../db/database';
import { identities } from '../db/tables/credentials';
import { type ProfileRow, profiles } from '../db/tables/profiles';
import { ApiError } from '../http/apiError';

/** An unverified Profile with the same email may be someone else's, so it is left as it is. */
async function findOrCreateVerifiedProfile(
  database: Database,
  email: string,
  displayName: string | undefined
): Promise<ProfileRow> {
  const [profile] = await listProfilesByEmail(database, email);
  if (profile?.emailVerifiedAt) return profile;
  const emailVerifiedAt = new Date().toISOString();
  const createdProfile = await insertProfile(database, { email, emailVerifiedAt, displayName });
  return createdProfile ?? findOrCreateVerifiedProfile(database, email, displayName);
}

/** Returns the Profile of `identity`. A first sign-in links or creates one by its verified email. */
export async function resolveIdentity(
  database: Database,
  provider: string,
  { subject, email, displayName }: Identity
): Promise<ProfileRow> {
  const [linkedProfile] = await database
    .select(getTableColumns(profiles))
    .from(identities)
    .innerJoin(profiles, and(eq(profiles.id, identities.ownerId), isNull(profiles.deletedAt)))
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  if (linkedProfile) return linkedProfile;

  if (!email) throw new ApiError('invalid_identity_token', 'identityToken has no verified email');
  const profile = await findOrCreateVerifiedProfile(database, email, displayName);
  await database
    .insert(identities)
    .values({ provider, subject, ownerId: profile.id })
    .onConflictDoUpdate({
      target: [identities.provider, identities.subject],
      set: { ownerId: profile.id },
    });
  return profile;
}
