import { type ChangeSet, tombstoneSchema } from '@quotepin/contracts';
import { delay, noop } from 'es-toolkit';

import { getErrorCode } from '../appError';
import type { QueueItem, SendContext } from './queueOperation';
import { getFailureState } from './retryPolicy';
import type { SyncContext } from './syncContext';
import type { SyncQueue } from './syncQueue';

/** Deletes the row that `item` wrote locally, if its `entity` is a synced table. */
function createDeletion({ entity, entityId }: QueueItem): ChangeSet {
  const { data: tombstone } = tombstoneSchema.safeParse({
    entity,
    id: entityId,
    changeSequence: 0,
  });
  return tombstone ? { tombstones: [tombstone] } : {};
}

/** Makes one attempt to send an item and records the outcome. */
export async function sendItem(
  context: SyncContext,
  queue: SyncQueue,
  itemId: string,
  signal: AbortSignal
): Promise<void> {
  const item = await queue.updateItem(itemId, { wasSent: true });
  if (!item) return;
  let { attempts } = item;

  const sendContext: SendContext = {
    ...context,
    mutationId: item.id,
    signal,
    enqueue: queue.enqueue,
    async resetAttempts() {
      if (attempts === 0) return;
      attempts = 0;
      await queue.updateItem(itemId, { attempts });
    },
  };

  try {
    await queue.completeItem(
      itemId,
      await queue.getOperation(item).send(sendContext, item.payload)
    );
  } catch (error) {
    if (signal.aborted) return;
    const errorCode = getErrorCode(error);
    if (errorCode === 'not_found') return queue.completeItem(itemId, createDeletion(item));
    await queue.updateItem(itemId, getFailureState(attempts, errorCode));
  }
}

/** Resolves after the backoff of an item that is still pending, or at once when `signal` aborts. */
export async function waitForRetry(
  context: SyncContext,
  queue: SyncQueue,
  itemId: string,
  signal: AbortSignal
): Promise<void> {
  const item = queue.items.getState().find(candidate => candidate.id === itemId);
  if (item?.state === 'pending')
    await delay(context.getRetryDelayMs(item.attempts), { signal }).catch(noop);
}
