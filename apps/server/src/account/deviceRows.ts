import { type SignedInDevice, signedInDeviceSchema } from '@quotepin/contracts';
import { and, desc, eq } from 'drizzle-orm';

import type { Database, DatabasePool } from '../db/database';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { devices } from '../db/tables/devices';
import { ApiError } from '../http/apiError';
import type { Session } from '../http/session';

/** The calling device comes first, then the most recently seen. */
export async function listDevices(
  database: Database,
  { ownerId, deviceId }: Session
): Promise<SignedInDevice[]> {
  const rows = await database
    .select()
    .from(devices)
    .where(eq(devices.ownerId, ownerId))
    .orderBy(desc(eq(devices.id, deviceId)), desc(devices.lastSeenAt));
  return rows.map(row => signedInDeviceSchema.parse({ ...row, isCurrent: row.id === deviceId }));
}

/** The owner transaction wakes the device's waiting `GET /sync`, which is then refused. */
export function signOutDevice(
  database: DatabasePool,
  ownerId: string,
  deviceId: string
): Promise<void> {
  return runOwnerTransaction(database, ownerId, async transaction => {
    const deletedRows = await transaction.database
      .delete(devices)
      .where(and(eq(devices.id, deviceId), eq(devices.ownerId, ownerId)))
      .returning({ id: devices.id });
    if (deletedRows.length === 0)
      throw new ApiError('not_found', `Device ${deviceId} does not exist`);
  });
}
