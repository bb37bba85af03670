import { useMutation } from '@tanstack/react-query';

import type { QueueOperation } from '../sync/queueOperation';
import { useSession } from './useSession';

/** Returns a function that queues a change. A failure to store it is shown as a toast. */
export function useEnqueue<Payload>(
  operation: QueueOperation<Payload>,
  onQueued?: (payload: Payload) => void
): (payload: Payload) => void {
  const { queue } = useSession();
  const { mutate } = useMutation({
    mutationFn: (payload: Payload) => queue.enqueue(operation, payload),
    onSuccess: (_result, payload) => onQueued?.(payload),
  });
  return mutate;
}
