import type { Account } from '@quotepin/contracts';
import { invariant } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import { isItemOf, type QueueItem, type QueueOperation } from '../sync/queueOperation';
import { isOnline } from '../sync/startSync';
import type { Session } from './openSession';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = useContext(SessionContext);
  invariant(session, 'useSession requires a SessionProvider');
  return session;
}

export function useAccount(): Account {
  return useStore(useSession().status, status => status.account);
}

export function useIsOnline(): boolean {
  return useStore(useSession().status, isOnline);
}

/** Returns the first unsent change of `operation` to `entityId`. */
export function useQueueItem<Payload>(
  operation: QueueOperation<Payload>,
  entityId: string
): QueueItem<Payload> | undefined {
  return useStore(useSession().queue.items, items =>
    items.filter(item => isItemOf(operation, item)).find(item => item.entityId === entityId)
  );
}
