import { registerAacEncoder } from '@mediabunny/aac-encoder';

import type { Device } from '../../apps/mobile/src/native/device';
import {
  type BrowserRecording,
  closeMicrophone,
  openMicrophone,
  startBrowserRecording,
} from './browserRecording';

export function createBrowserMicrophone(): Pick<Device, 'audioRecorder' | 'microphonePermission'> {
  // Chromium on Linux has no AAC encoder of its own.
  registerAacEncoder();
  let recording: BrowserRecording | undefined;

  return {
    audioRecorder: {
      async startRecording(path, onProgress) {
        recording = await startBrowserRecording(path, onProgress);
      },
      pauseRecording: async () => recording?.pause(),
      resumeRecording: async () => recording?.resume(),
      stopRecording: async () => recording?.stop(),
    },
    microphonePermission: {
      async requestPermission() {
        const stream = await openMicrophone().catch(() => null);
        if (stream) closeMicrophone(stream);
        return stream !== null;
      },
      openSettings: async () =>
        alert(
          'On a phone, this opens the system settings. Here, use the site settings in the address bar.'
        ),
    },
  };
}
