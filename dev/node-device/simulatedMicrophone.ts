import { appendFileSync, writeFileSync } from 'node:fs';

import type { RecordingProgress } from '../../apps/mobile/src/native/audioRecorder';
import type { BackgroundTask } from '../../apps/mobile/src/native/backgroundExecution';
import type { Device } from '../../apps/mobile/src/native/device';

const SPEECH_LEVEL_DB = -20;

interface MicrophoneControls {
  status: 'stopped' | 'recording' | 'paused';
  isPermitted: boolean;
  hasOpenedSettings: boolean;
  wakeLockCount: number;
  backgroundTasks: Set<BackgroundTask>;
  /** Appends ADTS `bytes` that last `durationMs` to the recording, and reports the progress. */
  captureAudio(bytes: Uint8Array, durationMs: number, levelDb?: number): void;
}

export interface SimulatedMicrophone extends Pick<
  Device,
  'audioRecorder' | 'microphonePermission' | 'wakeLock' | 'backgroundExecution'
> {
  microphone: MicrophoneControls;
}

/** Records only what a test passes to `captureAudio`. Without such calls it behaves as if interrupted. */
export function createSimulatedMicrophone(): SimulatedMicrophone {
  let recording:
    { path: string; durationMs: number; onProgress(progress: RecordingProgress): void } | undefined;

  const microphone: MicrophoneControls = {
    status: 'stopped',
    isPermitted: true,
    hasOpenedSettings: false,
    wakeLockCount: 0,
    backgroundTasks: new Set(),
    captureAudio(bytes, durationMs, levelDb = SPEECH_LEVEL_DB) {
      if (!recording || microphone.status !== 'recording') return;
      appendFileSync(recording.path, bytes);
      recording.durationMs += durationMs;
      recording.onProgress({ durationMs: recording.durationMs, levelDb });
    },
  };

  return {
    microphone,
    audioRecorder: {
      async startRecording(path, onProgress) {
        writeFileSync(path, '');
        recording = { path, durationMs: 0, onProgress };
        microphone.status = 'recording';
      },
      pauseRecording: async () => void (microphone.status = 'paused'),
      resumeRecording: async () => void (microphone.status = 'recording'),
      stopRecording: async () => void (microphone.status = 'stopped'),
    },
    microphonePermission: {
      requestPermission: async () => microphone.isPermitted,
      openSettings: async () => void (microphone.hasOpenedSettings = true),
    },
    wakeLock: {
      acquireLock() {
        microphone.wakeLockCount++;
        return () => void microphone.wakeLockCount--;
      },
    },
    backgroundExecution: {
      async beginTask(task) {
        microphone.backgroundTasks.add(task);
        return async () => void microphone.backgroundTasks.delete(task);
      },
    },
  };
}
