import { registerAacEncoder } from '@mediabunny/aac-encoder';

import type { Device } from '../../apps/mobile/src/native/device';
import {
  type BrowserRecording,
  openMicrophoneTrack,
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
        const track = await openMicrophoneTrack().catch(() => null);
        track?.stop();
        return track !== null;
      },
      openSettings: async () =>
        alert(
          'On a phone, this opens the system settings. Here, use the site settings in the address bar.'
        ),
    },
  };
}
