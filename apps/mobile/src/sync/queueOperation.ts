import type { ChangeSet } from '@quotepin/contracts';

import type { AppErrorCode } from '../appError';
import type { Queries } from '../storage/localDatabase';
import type { SyncContext } from './syncContext';

/** One unsent change. It is stored as JSON, so a later release must still read this form. */
export interface QueueItem<Payload = unknown> {
  /** Also the `mutationId` of its request. */
  id: string;
  entity: string;
  op: 'upsert' | 'delete';
  entityId: string;
  /** Items with the same key are sent in order. It is the file id for a change to a file's data. */
  orderingKey: string;
  sequence: number;
  payload: Payload;
  /** `overQuota` waits for a change of plan or usage; `failed` waits for Retry or a reconnect. */
  state: 'pending' | 'overQuota' | 'failed';
  attempts: number;
  errorCode: AppErrorCode | null;
  /** The server may have recorded the `mutationId`, so the payload must not change any more. */
  wasSent: boolean;
}

export interface SendContext extends SyncContext {
  mutationId: string;
  /** Aborts when the item is removed, the network is lost or the user signs out. */
  signal: AbortSignal;
  /** Resets the attempt count, because the server has accepted part of the work. */
  resetAttempts(): Promise<void>;
  enqueue<Payload>(operation: QueueOperation<Payload>, payload: Payload): Promise<void>;
}

/** One kind of change. `entity` and `op` identify it, and `session/queueOperations.ts` lists it. */
export interface QueueOperation<Payload = unknown> extends Pick<QueueItem, 'entity' | 'op'> {
  getTarget(payload: Payload): Pick<QueueItem, 'entityId' | 'orderingKey'>;
  /** Must be idempotent: it is repeated at launch and on top of every row that the server sends. */
  applyLocally(queries: Queries, payload: Payload): Promise<void>;
  /**
   * Returns the server's current state of every row that `applyLocally` writes, also for a replay.
   * A `not_found` error means that its target was deleted: the item and its local row are dropped.
   */
  send(context: SendContext, payload: Payload): Promise<ChangeSet>;
  /** While this returns false the item waits, and uses no attempt. */
  isReady?(queries: Queries, payload: Payload, earlierItems: QueueItem[]): Promise<boolean>;
  /** Coalesces a new change into the last item of its ordering key, if that is unsent and has the same target. */
  mergePayloads?(queuedPayload: Payload, newPayload: Payload): Payload;
  /** Enqueueing it removes the other items of its ordering key, and aborts an active one. */
  supersedesEarlierItems?: boolean;
  /** The send can take minutes, so the pull does not wait for it. */
  isTransfer?: boolean;
}

export function isItemOf<Payload>(
  operation: QueueOperation<Payload>,
  item: QueueItem
): item is QueueItem<Payload> {
  return item.entity === operation.entity && item.op === operation.op;
}

export interface FilePayload {
  fileId: string;
}

/** The `getTarget` of an operation on a file itself. */
export function getFileTarget({
  fileId,
}: FilePayload): Pick<QueueItem, 'entityId' | 'orderingKey'> {
  return { entityId: fileId, orderingKey: fileId };
}
