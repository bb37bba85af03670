import { deleteOrphanedMedia } from './deleteOrphanedMedia';
import { type Pull, startPull } from './pull';
import { type Push, startPush } from './push';
import type { QueueOperation } from './queueOperation';
import type { SyncContext, SyncStatus } from './syncContext';
import { openSyncQueue, type SyncQueue } from './syncQueue';

export interface Sync {
  queue: SyncQueue;
  push: Push;
  pull: Pull;
  stopSync(): Promise<void>;
}

export function isOnline({ isConnected, isServerReachable }: SyncStatus): boolean {
  return isConnected && isServerReachable;
}

export async function startSync(
  context: SyncContext,
  operations: QueueOperation[],
  cursor: string
): Promise<Sync> {
  const { database, device, status } = context;
  const unsubscribeFromNetwork = device.networkMonitor.subscribe(isConnected =>
    status.setState({ isConnected })
  );
  const queue = await openSyncQueue(context, operations);
  await deleteOrphanedMedia(context);
  const push = startPush(context, queue);
  const pull = startPull(context, queue, push, cursor);

  // An item can be waiting for a row, such as an analysis for its file to become ready.
  const unsubscribeFromDatabase = database.subscribe(push.sendReadyItems);
  const unsubscribeFromStatus = status.subscribe((current, previous) => {
    if (current.isConnected && !previous.isConnected) void pull.refresh();
    if (isOnline(current) && !isOnline(previous))
      void push.retryItems(item => item.state === 'failed');
    if (current.account !== previous.account)
      void push.retryItems(item => item.state === 'overQuota');
  });
  await push.retryItems(() => true);

  return {
    queue,
    push,
    pull,
    async stopSync() {
      unsubscribeFromNetwork();
      unsubscribeFromDatabase();
      unsubscribeFromStatus();
      await Promise.all([push.stop(), pull.stop()]);
    },
  };
}
