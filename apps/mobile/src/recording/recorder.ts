// SCAFFOLD
import type { Player } from '../playback/player';
import type { Sync } from '../sync/startSync';
import type { SyncContext } from '../sync/syncContext';

export interface RecorderContext extends SyncContext, Pick<Sync, 'queue' | 'push'> {
  player: Player;
}

export interface Recorder {
  /** Resolves once no recording is active. A refused token signs the user out only after this. */
  waitUntilIdle(): Promise<void>;
  /** Stops an active recording and keeps it. */
  close(): Promise<void>;
}

export async function openRecorder(context: RecorderContext): Promise<Recorder> {
  return { waitUntilIdle: async () => {}, close: async () => {} };
}
