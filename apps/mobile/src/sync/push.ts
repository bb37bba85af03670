import { noop, uniqBy } from 'es-toolkit';

import { createSerialExecutor } from '../serialExecutor';
import type { QueueItem } from './queueOperation';
import { sendItem, waitForRetry } from './sendItem';
import type { SyncContext } from './syncContext';
import type { SyncQueue } from './syncQueue';

/** More parallel uploads would starve each other on a weak signal. */
const MAX_ACTIVE_TRANSFERS = 2;

/** Sends the queue's items: in order within an ordering key, and the keys independently. */
export interface Push {
  /** Starts every item that can be sent now. */
  sendReadyItems(): void;
  /** Queues the matching `failed` and `overQuota` items again. */
  retryItems(isMatch: (item: QueueItem) => boolean): Promise<void>;
  /** Holds back the items of a file that is being recorded or named. A restart ends the hold. */
  holdFile(fileId: string): void;
  releaseFile(fileId: string): void;
  /** Resolves when the requests that are active now have been answered, transfers excepted. */
  waitForResponses(): Promise<void>;
  stop(): Promise<void>;
}

interface ActiveSend {
  itemId: string;
  isTransfer: boolean;
  controller: AbortController;
  response: Promise<void>;
}

export function startPush(context: SyncContext, queue: SyncQueue): Push {
  const { database, status } = context;
  const activeSendsByKey = new Map<string, ActiveSend>();
  const heldFileIds = new Set<string>();
  const runSerially = createSerialExecutor();
  let isStopped = false;

  const listActiveSends = (): ActiveSend[] => [...activeSendsByKey.values()];

  function canStart(item: QueueItem): boolean {
    const transferCount = listActiveSends().filter(send => send.isTransfer).length;
    return (
      !isStopped &&
      status.getState().isConnected &&
      item.state === 'pending' &&
      !activeSendsByKey.has(item.orderingKey) &&
      !heldFileIds.has(item.orderingKey) &&
      !(queue.getOperation(item).isTransfer && transferCount >= MAX_ACTIVE_TRANSFERS)
    );
  }

  async function isReady(item: QueueItem): Promise<boolean> {
    const { isReady: checkReadiness } = queue.getOperation(item);
    const earlierItems = queue.items.getState().filter(other => other.sequence < item.sequence);
    return (
      !checkReadiness ||
      database.read(queries => checkReadiness(queries, item.payload, earlierItems))
    );
  }

  async function runSend(item: QueueItem): Promise<void> {
    const controller = new AbortController();
    // `sendItem` rejects only when local storage fails. The item is then still pending, and is retried.
    const response = sendItem(context, queue, item.id, controller.signal).catch(noop);
    const isTransfer = queue.getOperation(item).isTransfer ?? false;
    activeSendsByKey.set(item.orderingKey, { itemId: item.id, isTransfer, controller, response });
    await response;
    await waitForRetry(context, queue, item.id, controller.signal);
    activeSendsByKey.delete(item.orderingKey);
    sendReadyItems();
  }

  function sendReadyItems(): void {
    void runSerially(async () => {
      for (const item of uniqBy(queue.items.getState(), candidate => candidate.orderingKey)) {
        // `canStart` is checked again because its inputs can change during the database read.
        if (canStart(item) && (await isReady(item)) && canStart(item)) void runSend(item);
      }
    });
  }

  const unsubscribeFromQueue = queue.items.subscribe(items => {
    for (const send of listActiveSends()) {
      if (!items.some(item => item.id === send.itemId)) send.controller.abort();
    }
    sendReadyItems();
  });

  const unsubscribeFromStatus = status.subscribe(({ isConnected }, previous) => {
    if (isConnected === previous.isConnected) return;
    if (isConnected) sendReadyItems();
    else for (const send of listActiveSends()) send.controller.abort();
  });

  sendReadyItems();

  return {
    sendReadyItems,
    async retryItems(isMatch) {
      for (const item of queue.items.getState()) {
        if (item.state !== 'pending' && isMatch(item))
          await queue.updateItem(item.id, { state: 'pending', attempts: 0, errorCode: null });
      }
    },
    holdFile(fileId) {
      heldFileIds.add(fileId);
    },
    releaseFile(fileId) {
      heldFileIds.delete(fileId);
      sendReadyItems();
    },
    async waitForResponses() {
      await Promise.all(
        listActiveSends()
          .filter(send => !send.isTransfer)
          .map(send => send.response)
      );
    },
    async stop() {
      isStopped = true;
      unsubscribeFromQueue();
      unsubscribeFromStatus();
      for (const send of listActiveSends()) send.controller.abort();
      await Promise.all(listActiveSends().map(send => send.response));
    },
  };
}
