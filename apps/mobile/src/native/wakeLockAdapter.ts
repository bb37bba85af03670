import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { once } from 'es-toolkit';

import type { WakeLock } from './wakeLock';

export function createWakeLock(): WakeLock {
  let lockCount = 0;

  return {
    acquireLock() {
      lockCount += 1;
      activateKeepAwake();
      return once(() => {
        lockCount -= 1;
        if (lockCount === 0) deactivateKeepAwake();
      });
    },
  };
}
