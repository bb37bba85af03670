import { expect, test, vi } from 'vitest';

import { createSecureStore } from './secureStoreAdapter';

vi.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username, password) => (credentials = { username, password }),
    resetGenericPassword: async () => (credentials = false),
  };
});

function createKeyValueStore() {
  const items = new Map();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
  };
}

test('the secret survives a restart', async () => {
  const keyValueStore = createKeyValueStore();
  await createSecureStore(keyValueStore).writeSecret('token');

  expect(await createSecureStore(keyValueStore).readSecret()).toBe('token');
});

test('the secret of a previous installation is discarded', async () => {
  await createSecureStore(createKeyValueStore()).writeSecret('token');

  expect(await createSecureStore(createKeyValueStore()).readSecret()).toBeNull();
});
