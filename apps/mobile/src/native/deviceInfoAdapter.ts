import { getDeviceName, getModel } from 'react-native-device-info';

import type { DeviceInfo } from './deviceInfo';

// iOS 16 and later report the device family, and Android reports "unknown" when no name is set.
const GENERIC_NAMES = ['', 'iPhone', 'iPad', 'unknown'];

export function createDeviceInfo(): DeviceInfo {
  return {
    async getDeviceName() {
      const name = (await getDeviceName()).trim();
      return GENERIC_NAMES.includes(name) ? getModel() : name;
    },
  };
}
