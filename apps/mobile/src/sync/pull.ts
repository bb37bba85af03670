import { MAX_SYNC_WAIT_SEC, type SyncPage } from '@quotepin/contracts';
import { delay, isEqual, noop } from 'es-toolkit';

import { fetchSyncPage } from '../api/syncApi';
import { syncState } from '../storage/schema';
import { deleteOrphanedMedia } from './deleteOrphanedMedia';
import type { Push } from './push';
import type { SyncContext } from './syncContext';
import type { SyncQueue } from './syncQueue';

const SYNC_STATE_ID = 1;

/** Keeps one `GET /sync` open, and stores each page that it returns. */
export interface Pull {
  /** Replaces the waiting request with one that returns at once. Resolves when that has ended. */
  refresh(): Promise<void>;
  stop(): Promise<void>;
}

export function startPull(
  context: SyncContext,
  queue: SyncQueue,
  push: Push,
  initialCursor: string
): Pull {
  const { api, database, status } = context;
  let cursor = initialCursor;
  let controller = new AbortController();
  let refreshResolvers: (() => void)[] = [];
  let isStopped = false;

  async function storePage({ changes, account, cursor: nextCursor }: SyncPage): Promise<void> {
    // The page can be newer than the response to an active push. Stored first, it would be
    // overwritten by that push's queued change and never delivered again.
    await push.waitForResponses();
    await database.write(async queries => {
      await queue.storeServerChanges(queries, changes);
      const row = { id: SYNC_STATE_ID, cursor: nextCursor, account };
      await queries
        .insert(syncState)
        .values(row)
        .onConflictDoUpdate({ target: syncState.id, set: row });
    });
    cursor = nextCursor;
    if (!isEqual(account, status.getState().account)) status.setState({ account });
    status.setState({ isServerReachable: true, hasPulled: true });
    if (changes.tombstones) await deleteOrphanedMedia(context);
  }

  async function pullUntilStopped(): Promise<void> {
    let failureCount = 0;
    let shouldWait = false;
    while (!isStopped) {
      controller = new AbortController();
      const { signal } = controller;
      const resolvers = refreshResolvers;
      refreshResolvers = [];
      try {
        const waitSec = shouldWait && resolvers.length === 0 ? MAX_SYNC_WAIT_SEC : 0;
        await storePage(await fetchSyncPage(api, cursor, waitSec, signal));
        failureCount = 0;
        shouldWait = true;
      } catch {
        // A waiting request also fails when a proxy closes it or the phone changes network, so only
        // the failure of an immediate request shows that the server is unreachable.
        if (!signal.aborted && !shouldWait) {
          failureCount++;
          status.setState({ isServerReachable: false });
        }
        shouldWait = false;
      }
      for (const resolve of resolvers) resolve();
      if (failureCount > 0)
        await delay(context.getRetryDelayMs(failureCount), { signal }).catch(noop);
    }
  }

  const loop = pullUntilStopped();

  return {
    refresh: () =>
      new Promise(resolve => {
        refreshResolvers.push(resolve);
        controller.abort();
      }),
    async stop() {
      isStopped = true;
      controller.abort();
      await loop;
    },
  };
}
