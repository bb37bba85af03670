import { randomBytes } from 'node:crypto';

import { profileSchema, type SignInResponse, type TokenPair } from '@quotepin/contracts';
import { eq, or } from 'drizzle-orm';

import { NOW } from '../db/columns';
import { devices } from '../db/tables/devices';
import type { ProfileRow } from '../db/tables/profiles';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { hashToken } from '../http/session';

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

export async function signInDevice(
  { config, database }: Dependencies,
  profile: ProfileRow,
  deviceName: string
): Promise<SignInResponse> {
  const { tokens, columns } = issueTokens(config.ACCESS_TOKEN_LIFETIME_SEC);
  await database.insert(devices).values({ ...columns, ownerId: profile.id, name: deviceName });
  return { ...tokens, profile: profileSchema.parse(profile) };
}

/** Rotates both tokens. `refreshToken` stays valid until its successor is used. */
export async function refreshTokens(
  { config, database }: Dependencies,
  refreshToken: string
): Promise<TokenPair> {
  const presentedHash = hashToken(refreshToken);
  const { tokens, columns } = issueTokens(config.ACCESS_TOKEN_LIFETIME_SEC);
  const [device] = await database
    .update(devices)
    .set({ ...columns, previousRefreshTokenHash: presentedHash, lastSeenAt: NOW })
    .where(
      or(
        eq(devices.refreshTokenHash, presentedHash),
        eq(devices.previousRefreshTokenHash, presentedHash)
      )
    )
    .returning({ id: devices.id });
  if (!device) throw new ApiError('invalid_token', 'The refresh token is unknown');
  return tokens;
}
