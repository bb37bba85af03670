// SCAFFOLD
import type { Sync } from '../sync/startSync';
import type { SyncContext } from '../sync/syncContext';

export async function purgeExpiredTrash(
  context: SyncContext & Pick<Sync, 'queue'>
): Promise<void> {}
