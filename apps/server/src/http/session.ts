import { createHash } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import type { MiddlewareHandler } from 'hono';

import type { Database } from '../db/database';
import { devices } from '../db/tables/devices';
import { profiles } from '../db/tables/profiles';
import { ApiError } from './apiError';

export interface Session {
  ownerId: string;
  deviceId: string;
  orgId: string | null;
}

/** Tokens are 256 random bits, so an unsalted hash cannot be reversed. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function authenticateRequest(
  database: Database,
  authorizationHeader: string | undefined
): Promise<Session> {
  const accessToken = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!accessToken)
    throw new ApiError('invalid_token', 'The Authorization header has no bearer token');
  const [row] = await database
    .select({
      ownerId: profiles.id,
      deviceId: devices.id,
      orgId: profiles.orgId,
      deletedAt: profiles.deletedAt,
      isExpired: sql<boolean>`${devices.accessTokenExpiresAt} <= now()`,
    })
    .from(devices)
    .innerJoin(profiles, eq(profiles.id, devices.ownerId))
    .where(eq(devices.accessTokenHash, hashToken(accessToken)));
  if (row?.deletedAt) throw new ApiError('account_deleted', 'The account was deleted');
  if (!row || row.isExpired)
    throw new ApiError('invalid_token', 'The access token is unknown or expired');
  return { ownerId: row.ownerId, deviceId: row.deviceId, orgId: row.orgId };
}

export function requireSession(
  database: Database
): MiddlewareHandler<{ Variables: { session: Session } }> {
  return async (context, next) => {
    context.set(
      'session',
      await authenticateRequest(database, context.req.header('Authorization'))
    );
    // Keeps transcripts out of proxy caches and the phone's HTTP cache.
    context.header('Cache-Control', 'no-store');
    await next();
  };
}
