import { randomBytes } from 'node:crypto';

import { profileSchema, type SignInResponse, type TokenPair } from '@quotepin/contracts';
import { and, eq, isNotNull, lt, or, sql } from 'drizzle-orm';

import { NOW } from '../db/columns';
import { type Database, getOnlyRow } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { devices } from '../db/tables/devices';
import { type ProfileRow, profiles } from '../db/tables/profiles';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { hashToken } from '../http/session';
import { recordAuditEvent } from '../organizations/auditLog';

/** A member signs in again after this time, so one whom the provider has disabled loses access. */
export const MEMBER_SESSION_LIFETIME_DAYS = 14;

const IS_MEMBER_SESSION_EXPIRED = sql<boolean>`${and(
  isNotNull(profiles.orgId),
  lt(devices.createdAt, sql`now() - make_interval(days => ${MEMBER_SESSION_LIFETIME_DAYS})`)
)}`;

interface IssuedTokens {
  tokens: TokenPair;
  columns: Pick<
    typeof devices.$inferInsert,
    'accessTokenHash' | 'accessTokenExpiresAt' | 'refreshTokenHash'
  >;
}

function issueTokens(accessTokenLifetimeSec: number): IssuedTokens {
  const accessToken = randomBytes(32).toString('base64url');
  const refreshToken = randomBytes(32).toString('base64url');
  return {
    tokens: { accessToken, refreshToken },
    columns: {
      accessTokenHash: hashToken(accessToken),
      accessTokenExpiresAt: new Date(Date.now() + accessTokenLifetimeSec * 1000).toISOString(),
      refreshTokenHash: hashToken(refreshToken),
    },
  };
}

/** Keeps a sign-in from outliving a concurrent password reset, change of membership or deletion. */
async function lockUnchangedProfile(transaction: Database, profile: ProfileRow): Promise<void> {
  const { passwordHash, orgId, deletedAt } = await transaction
    .select()
    .from(profiles)
    .where(eq(profiles.id, profile.id))
    .for('share')
    .then(getOnlyRow);
  if (deletedAt || passwordHash !== profile.passwordHash || orgId !== profile.orgId)
    throw new ApiError('invalid_credentials', 'The credentials changed during the sign-in');
}

/** `profile` is the row against which the caller checked the credentials. */
export function signInDevice(
  { config, database }: Dependencies,
  profile: ProfileRow,
  deviceName: string
): Promise<SignInResponse> {
  return database.transaction(async transaction => {
    await lockUnchangedProfile(transaction, profile);
    const { tokens, columns } = issueTokens(config.ACCESS_TOKEN_LIFETIME_SEC);
    const { deviceId } = await transaction
      .insert(devices)
      .values({ ...columns, ownerId: profile.id, name: deviceName })
      .returning({ deviceId: devices.id })
      .then(getOnlyRow);
    await recordAuditEvent(
      transaction,
      { ownerId: profile.id, orgId: profile.orgId, deviceId },
      // Only members are audited, and they have no other sign-in route.
      { action: 'sign_in', operation: 'POST /auth/organization', resourceIds: [] }
    );
    return { ...tokens, profile: profileSchema.parse(profile) };
  });
}

export async function signOutAllDevices({ database, owner }: OwnerTransaction): Promise<void> {
  await database.delete(devices).where(eq(devices.ownerId, owner.id));
}

/** Rotates both tokens. `refreshToken` stays valid until its successor is used. */
export function refreshTokens(
  { config, database }: Dependencies,
  refreshToken: string
): Promise<TokenPair> {
  const presentedHash = hashToken(refreshToken);
  const hasPresentedToken = or(
    eq(devices.refreshTokenHash, presentedHash),
    eq(devices.previousRefreshTokenHash, presentedHash)
  );
  const { tokens, columns } = issueTokens(config.ACCESS_TOKEN_LIFETIME_SEC);
  // A refusal rolls the rotation back.
  return database.transaction(async transaction => {
    const [session] = await transaction
      .update(devices)
      .set({ ...columns, previousRefreshTokenHash: presentedHash, lastSeenAt: NOW })
      .from(profiles)
      .where(and(eq(profiles.id, devices.ownerId), hasPresentedToken))
      .returning({ deletedAt: profiles.deletedAt, isExpired: IS_MEMBER_SESSION_EXPIRED });
    if (session?.deletedAt) throw new ApiError('account_deleted', 'The account was deleted');
    if (!session || session.isExpired)
      throw new ApiError('invalid_token', 'The refresh token is unknown or expired');
    return tokens;
  });
}
