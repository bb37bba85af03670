import type { StoreApi } from 'zustand/vanilla';

import type { FileDraft } from '../sync/fileDraft';

export type StopReason = 'user' | 'storageFull' | 'durationLimit';

export interface ActiveRecording {
  /** `interrupted` means that progress events have stopped, as they do during a call. */
  status: 'recording' | 'paused' | 'interrupted';
  draft: FileDraft;
  durationMs: number;
  /** Oldest first. */
  recentLevelsDb: number[];
  bookmarkCount: number;
  isSilent: boolean;
  isStorageLow: boolean;
}

export type RecorderState =
  | { status: 'idle' | 'starting' | 'permissionDenied' | 'discarded' }
  | ActiveRecording
  | { status: 'stopped'; draft: FileDraft; reason: StopReason }
  | { status: 'failed'; error: unknown };

export function isActive(state: RecorderState): state is ActiveRecording {
  return ['recording', 'paused', 'interrupted'].includes(state.status);
}

/** Does nothing unless a recording is active, so a late event cannot revive a stopped one. */
export function updateRecording(
  store: StoreApi<RecorderState>,
  getChanges: (recording: ActiveRecording) => Partial<ActiveRecording>
): void {
  store.setState(state => (isActive(state) ? { ...state, ...getChanges(state) } : state), true);
}
