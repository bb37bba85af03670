import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { KeyValueStore } from './keyValueStore';
import type { SecureStore } from './secureStore';

const SERVICE = 'app.quotepin.session';
const USERNAME = 'session';
const INSTALLATION_MARKER_KEY = 'secureStore.hasWritten';

async function deleteSecret(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

export function createSecureStore(keyValueStore: KeyValueStore): SecureStore {
  return {
    async readSecret() {
      // An iOS keychain entry survives an uninstall, and the marker does not. Without this check,
      // whoever reinstalls the app would be signed in as its previous user.
      if ((await keyValueStore.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await deleteSecret();
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async writeSecret(secret) {
      await setGenericPassword(USERNAME, secret, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await keyValueStore.setItem(INSTALLATION_MARKER_KEY, 'true');
    },
    deleteSecret,
  };
}
