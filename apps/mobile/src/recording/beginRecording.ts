import { noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import { AppError } from '../appError';
import type { Player } from '../playback/player';
import type { RecorderState, StopReason } from './recorderState';
import { createRecordingDraft, deleteDraft, type DraftContext } from './recordingDraft';
import { MIN_FREE_BYTES, startRecordingMonitor } from './recordingMonitor';
import { startCapture } from './startCapture';

export interface RecorderContext extends DraftContext {
  player: Player;
}

/** Creates the File, then records into it until the returned function is called. That function never rejects. */
export async function beginRecording(
  context: RecorderContext,
  state: StoreApi<RecorderState>,
  onLimitReached: (reason: StopReason) => void
): Promise<() => Promise<void>> {
  if ((await context.device.fileSystem.getFreeBytes()) < MIN_FREE_BYTES)
    throw new AppError('device_storage_full');
  const draft = await createRecordingDraft(context);
  const monitor = startRecordingMonitor(context, state, onLimitReached);
  try {
    const stopCapture = await startCapture(context, draft, monitor.handleProgress);
    state.setState(
      {
        status: 'recording',
        draft,
        durationMs: 0,
        recentLevelsDb: [],
        bookmarkCount: 0,
        isSilent: false,
        isStorageLow: false,
      },
      true
    );
    return async () => {
      // The ADTS frames on disk are valid even when the encoder fails to stop.
      await Promise.all([monitor.stop(), stopCapture().catch(noop)]);
    };
  } catch (error) {
    await monitor.stop();
    await deleteDraft(context, draft);
    throw new AppError('microphone_unavailable', String(error));
  }
}
