import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

import type { MicrophonePermission } from './microphonePermission';

export function createMicrophonePermission(): MicrophonePermission {
  return {
    async requestPermission() {
      const isAndroid = Platform.OS === 'android';
      const permission = isAndroid ? PERMISSIONS.ANDROID.RECORD_AUDIO : PERMISSIONS.IOS.MICROPHONE;
      const isGranted = (await request(permission)) === RESULTS.GRANTED;
      // A refusal only hides the notification of the foreground service, which still runs.
      if (isGranted && isAndroid) await requestNotifications();
      return isGranted;
    },
    openSettings: () => openSettings('application'),
  };
}
