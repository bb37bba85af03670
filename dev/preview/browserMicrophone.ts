// SCAFFOLD
import type { Device } from '../../apps/mobile/src/native/device';

export function createBrowserMicrophone(): Pick<Device, 'audioRecorder' | 'microphonePermission'> {
  return {} as Device;
}
