import { MAX_FILE_DURATION_SEC } from '@quotepin/contracts';
import { noop } from 'es-toolkit';
import type { StoreApi } from 'zustand/vanilla';

import type { RecordingProgress } from '../native/audioRecorder';
import { isActive, type RecorderState, type StopReason, updateRecording } from './recorderState';
import { type DraftContext, measureDraft, saveCheckpoint } from './recordingDraft';

/** Leaves room for the database and for an upload part. */
export const MIN_FREE_BYTES = 20e6;
export const LEVEL_HISTORY_LENGTH = 40;

const LOW_FREE_BYTES = 100e6;
const STORAGE_CHECK_INTERVAL_MS = 5000;
const PROGRESS_CHECK_INTERVAL_MS = 500;
const PROGRESS_TIMEOUT_MS = 2000;
const SILENCE_LEVEL_DB = -55;
const SILENCE_WARNING_MS = 20_000;
/** Stopping takes time, and the server refuses a file that exceeds the limit. */
const STOP_MARGIN_MS = 10_000;
const MAX_DURATION_MS = MAX_FILE_DURATION_SEC * 1000 - STOP_MARGIN_MS;

/** Watches one recording for interruptions, silence and its limits, and saves its checkpoints. */
export interface RecordingMonitor {
  handleProgress(progress: RecordingProgress): void;
  stop(): Promise<void>;
}

export function startRecordingMonitor(
  context: DraftContext,
  state: StoreApi<RecorderState>,
  onLimitReached: (reason: StopReason) => void
): RecordingMonitor {
  let timeSinceProgressMs = 0;
  let lastSoundMs = 0;
  let storageCheck = Promise.resolve();

  function checkProgress(): void {
    const recording = state.getState();
    if (!isActive(recording) || recording.status === 'paused') return;
    timeSinceProgressMs += PROGRESS_CHECK_INTERVAL_MS;
    // Android keeps writing during an interruption, so that time counts towards the limit.
    if (recording.durationMs + timeSinceProgressMs >= MAX_DURATION_MS)
      onLimitReached('durationLimit');
    // Repeated after each timeout, because iOS does not report a failed resume.
    if (timeSinceProgressMs % PROGRESS_TIMEOUT_MS === 0)
      updateRecording(state, () => ({ status: 'interrupted' }));
  }

  async function checkStorage(): Promise<void> {
    const freeBytes = await context.device.fileSystem.getFreeBytes();
    const recording = state.getState();
    if (!isActive(recording)) return;
    // Android raises no error on a full disk.
    if (freeBytes < MIN_FREE_BYTES) return onLimitReached('storageFull');
    updateRecording(state, () => ({ isStorageLow: freeBytes < LOW_FREE_BYTES }));
    await saveCheckpoint(
      context,
      await measureDraft(context, recording.draft, recording.durationMs)
    );
  }

  const progressTimer = setInterval(checkProgress, PROGRESS_CHECK_INTERVAL_MS);
  const storageTimer = setInterval(() => {
    // A failed check must not end the recording.
    storageCheck = storageCheck.then(checkStorage).catch(noop);
  }, STORAGE_CHECK_INTERVAL_MS);

  return {
    handleProgress({ durationMs, levelDb }) {
      timeSinceProgressMs = 0;
      if (levelDb > SILENCE_LEVEL_DB) lastSoundMs = durationMs;
      updateRecording(state, ({ status, recentLevelsDb }) => ({
        status: status === 'interrupted' ? 'recording' : status,
        durationMs: Math.round(durationMs),
        recentLevelsDb: [...recentLevelsDb, levelDb].slice(-LEVEL_HISTORY_LENGTH),
        isSilent: durationMs - lastSoundMs >= SILENCE_WARNING_MS,
      }));
    },
    stop() {
      clearInterval(progressTimer);
      clearInterval(storageTimer);
      return storageCheck;
    },
  };
}
