import type { ChangeSet } from '@quotepin/contracts';
import { invariant } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';

import { createSerialExecutor } from '../serialExecutor';
import type { Queries } from '../storage/localDatabase';
import { storeChanges } from '../storage/storeChanges';
import { isItemOf, type QueueItem, type QueueOperation } from './queueOperation';
import { openQueueStore } from './queueStore';
import type { SyncContext } from './syncContext';

/** The durable list of unsent changes. The local database always shows the server's rows with these applied. */
export interface SyncQueue {
  items: StoreApi<QueueItem[]>;
  getOperation(item: QueueItem): QueueOperation;
  /** Stores the change, then applies it to the local database. */
  enqueue<Payload>(operation: QueueOperation<Payload>, payload: Payload): Promise<void>;
  /** Returns the updated item, or undefined when it is no longer queued. */
  updateItem(itemId: string, changes: Partial<QueueItem>): Promise<QueueItem | undefined>;
  /** Stores the server's response to the item, and removes the item. */
  completeItem(itemId: string, changes: ChangeSet): Promise<void>;
  /** Stores rows from the server in the caller's transaction, and applies the queued changes on top. */
  storeServerChanges(queries: Queries, changes: ChangeSet): Promise<void>;
}

export async function openSyncQueue(
  { database, storage }: SyncContext,
  operations: QueueOperation[]
): Promise<SyncQueue> {
  const store = await openQueueStore(storage.keyValueStore);
  const runSerially = createSerialExecutor();

  function getOperation(item: QueueItem): QueueOperation {
    const operation = operations.find(candidate => isItemOf(candidate, item));
    invariant(operation, `No queue operation has entity ${item.entity} and op ${item.op}`);
    return operation;
  }

  async function applyQueuedItems(queries: Queries): Promise<void> {
    for (const item of store.items.getState())
      await getOperation(item).applyLocally(queries, item.payload);
  }

  function createItem<Payload>(
    operation: QueueOperation<Payload>,
    payload: Payload
  ): QueueItem<Payload> {
    const items = store.items.getState();
    const target = operation.getTarget(payload);
    const lastItem = items.filter(item => item.orderingKey === target.orderingKey).at(-1);
    if (
      operation.mergePayloads &&
      lastItem?.entityId === target.entityId &&
      !lastItem.wasSent &&
      isItemOf(operation, lastItem)
    ) {
      return { ...lastItem, payload: operation.mergePayloads(lastItem.payload, payload) };
    }
    return {
      ...target,
      id: createUuid(),
      entity: operation.entity,
      op: operation.op,
      sequence: (items.at(-1)?.sequence ?? 0) + 1,
      payload,
      state: 'pending',
      attempts: 0,
      errorCode: null,
      wasSent: false,
    };
  }

  async function deleteEarlierItems({ id, orderingKey }: QueueItem): Promise<void> {
    for (const item of store.items.getState()) {
      if (item.orderingKey === orderingKey && item.id !== id) await store.deleteItem(item.id);
    }
  }

  // The app may have been killed after an item was stored and before it was applied.
  await database.write(applyQueuedItems);

  return {
    items: store.items,
    getOperation,

    enqueue: (operation, payload) =>
      runSerially(async () => {
        const item = createItem(operation, payload);
        await store.saveItem(item);
        if (operation.supersedesEarlierItems) await deleteEarlierItems(item);
        await database.write(queries => operation.applyLocally(queries, item.payload));
      }),

    updateItem: (itemId, changes) =>
      runSerially(async () => {
        const item = store.findItem(itemId);
        if (item) await store.saveItem({ ...item, ...changes });
        return store.findItem(itemId);
      }),

    completeItem: (itemId, changes) =>
      runSerially(async () => {
        await database.write(async queries => {
          await storeChanges(queries, changes);
          // Inside the transaction, so that no pull applies the item on top of its own response.
          store.unloadItem(itemId);
          await applyQueuedItems(queries);
        });
        await store.deleteItem(itemId);
      }),

    async storeServerChanges(queries, changes) {
      if (Object.keys(changes).length === 0) return;
      await storeChanges(queries, changes);
      await applyQueuedItems(queries);
    },
  };
}
