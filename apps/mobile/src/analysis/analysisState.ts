import type { Analysis } from '@quotepin/contracts';

import type { AppErrorCode } from '../appError';
import { useQueueItem } from '../session/useSession';
import { runAnalysisOperation } from './operations';

/** `queued` has not reached the server. `refused` was turned down by it, or could not be sent. */
export type AnalysisState =
  { kind: Analysis['status'] | 'queued' } | { kind: 'refused'; errorCode: AppErrorCode };

export function useAnalysisState(analysis: Analysis): AnalysisState {
  const item = useQueueItem(runAnalysisOperation, analysis.id);
  if (!item || analysis.changeSequence > 0) return { kind: analysis.status };
  return item.state === 'pending'
    ? { kind: 'queued' }
    : { kind: 'refused', errorCode: item.errorCode ?? 'unknown' };
}
