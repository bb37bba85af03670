import type { Device } from '../../apps/mobile/src/native/device';
import type { NetworkMonitor } from '../../apps/mobile/src/native/networkMonitor';
import { createStandInIdentityProviders } from '../mobile/standInIdentityProviders';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { browserFilePicker } from './browserFilePicker';
import { browserFileSystem, readBlob } from './browserFileSystem';
import { browserFileTransfer } from './browserFileTransfer';
import { createBrowserMicrophone } from './browserMicrophone';
import { browserSqlite } from './browserSqlite';

const SECRET_KEY = 'keychain';

const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const type of ['online', 'offline'])
      addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

function downloadBlob(blob: Blob, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}

export function createBrowserDevice(): Device {
  return {
    ...createBrowserMicrophone(),
    audioPlayer: createBrowserAudioPlayer(),
    // A browser tab keeps running without these two.
    backgroundExecution: { beginTask: async () => async () => undefined },
    wakeLock: { acquireLock: () => () => undefined },
    deviceInfo: { getDeviceName: async () => 'Browser preview' },
    filePicker: browserFilePicker,
    fileSystem: browserFileSystem,
    fileTransfer: browserFileTransfer,
    identityProviders: createStandInIdentityProviders(),
    keyValueStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
      getAllKeys: async () => Object.keys(localStorage),
    },
    networkMonitor,
    secureStore: {
      readSecret: async () => localStorage.getItem(SECRET_KEY),
      writeSecret: async secret => localStorage.setItem(SECRET_KEY, secret),
      deleteSecret: async () => localStorage.removeItem(SECRET_KEY),
    },
    shareSheet: {
      shareFile: async path => downloadBlob(await readBlob(path), path.replace(/.*\//, '')),
      shareText: async text => downloadBlob(new Blob([text]), 'quote.txt'),
    },
    sqlite: browserSqlite,
    fetch: (url, init) => fetch(url, init),
    createWebSocket: url => new WebSocket(url),
  };
}
