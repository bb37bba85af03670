import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './keyValueStore';

export function createKeyValueStore(): KeyValueStore {
  // The default instance excludes its directory from iCloud backups.
  return AsyncStorage;
}
