import { MAX_FILE_DURATION_SEC } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';

import { getOwnerTopic } from '../db/ownerTransaction';
import { devices } from '../db/tables/devices';
import { profiles } from '../db/tables/profiles';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import type { Session } from '../http/session';

/**
 * Rejects when the device is signed out, the account is deleted, the longest recording has passed or
 * `signal` aborts. It watches the device rather than its access token, which a refresh replaces.
 */
export async function watchSession(
  { database, notifications }: Dependencies,
  { ownerId, deviceId }: Session,
  signal: AbortSignal
): Promise<never> {
  async function findRefusal(): Promise<ApiError | undefined> {
    const [row] = await database
      .select({ deletedAt: profiles.deletedAt })
      .from(devices)
      .innerJoin(profiles, eq(profiles.id, devices.ownerId))
      .where(eq(devices.id, deviceId));
    if (!row) return new ApiError('invalid_token', 'The device was signed out');
    return row.deletedAt ? new ApiError('account_deleted', 'The account was deleted') : undefined;
  }

  const refusal = await notifications.waitForValue(getOwnerTopic(ownerId), findRefusal, {
    timeoutMs: MAX_FILE_DURATION_SEC * 1000,
    signal,
  });
  throw refusal ?? new ApiError('invalid_token', 'The socket must authenticate again');
}
