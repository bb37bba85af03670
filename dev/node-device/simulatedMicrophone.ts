// SCAFFOLD
import type { Device } from '../../apps/mobile/src/native/device';

export type SimulatedMicrophone = Pick<
  Device,
  'audioRecorder' | 'microphonePermission' | 'wakeLock' | 'backgroundExecution'
>;

export function createSimulatedMicrophone(): SimulatedMicrophone {
  return {
    backgroundExecution: { beginTask: async () => async () => {} },
  } as unknown as SimulatedMicrophone;
}
