import type { Device } from '../native/device';
import type { KeyValueStore } from '../native/keyValueStore';

/** The directories and keys of one Profile. Another account on this device never reads them. */
export interface ProfileStorage {
  /** Holds the database and the audio. */
  directory: string;
  /** Returns a path for an export, a clip or an unsaved import. The cache is emptied at each launch. */
  createCachePath(fileName: string): Promise<string>;
  /** Turns a stored relative URI into an absolute path. */
  resolveUri(uri: string): string;
  keyValueStore: KeyValueStore;
  deleteAll(): Promise<void>;
}

function createPrefixedStore(store: KeyValueStore, prefix: string): KeyValueStore {
  return {
    getItem: key => store.getItem(prefix + key),
    setItem: (key, value) => store.setItem(prefix + key, value),
    removeItem: key => store.removeItem(prefix + key),
    getAllKeys: async () =>
      (await store.getAllKeys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export async function openProfileStorage(
  device: Device,
  profileId: string
): Promise<ProfileStorage> {
  const { fileSystem } = device;
  const directory = `${fileSystem.documentDirectory}/profiles/${profileId}`;
  const cacheDirectory = `${fileSystem.cacheDirectory}/profiles/${profileId}`;
  const keyValueStore = createPrefixedStore(device.keyValueStore, `profiles/${profileId}/`);
  await fileSystem.deletePath(cacheDirectory);
  await fileSystem.createDirectory(directory);

  return {
    directory,
    keyValueStore,
    async createCachePath(fileName) {
      // The system can delete the cache directory at any time.
      await fileSystem.createDirectory(cacheDirectory);
      return `${cacheDirectory}/${fileName}`;
    },
    resolveUri: uri => `${directory}/${uri}`,
    async deleteAll() {
      for (const key of await keyValueStore.getAllKeys()) await keyValueStore.removeItem(key);
      await fileSystem.deletePath(directory);
      await fileSystem.deletePath(cacheDirectory);
    },
  };
}
