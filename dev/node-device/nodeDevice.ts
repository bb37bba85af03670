import { mkdtempSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import type { Device } from '../../apps/mobile/src/native/device';
import type { KeyValueStore } from '../../apps/mobile/src/native/keyValueStore';
import { createNodeFileSystem, type NodeFileSystem } from './nodeFileSystem';
import { createNodeSqlite, type NodeSqlite } from './nodeSqlite';
import { createSimulatedAudioPlayer, type SimulatedAudioPlayer } from './simulatedAudioPlayer';
import { createSimulatedFilePicker, type SimulatedFilePicker } from './simulatedFilePicker';
import { createSimulatedMicrophone, type SimulatedMicrophone } from './simulatedMicrophone';
import { createSimulatedNetwork, type SimulatedNetwork } from './simulatedNetwork';

const SECRET_KEY = 'secret';

interface DeviceControls {
  audioPlayer: SimulatedAudioPlayer;
  filePicker: SimulatedFilePicker;
  fileSystem: NodeFileSystem;
  network: SimulatedNetwork;
  sqlite: NodeSqlite;
  /** What the share sheet received. */
  sharedFiles: { fileName: string; mimeType: string; content: Buffer }[];
  sharedTexts: string[];
  deleteFiles(): Promise<void>;
}

/** A phone for tests and benchmarks: real files, SQLite and HTTP. Its data outlives an app restart. */
export type NodeDevice = Device & DeviceControls & SimulatedMicrophone;

function createMemoryStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

export function createNodeDevice(): NodeDevice {
  const rootDirectory = mkdtempSync(join(tmpdir(), 'quotepin-device-'));
  const fileSystem = createNodeFileSystem(rootDirectory);
  const network = createSimulatedNetwork(fileSystem);
  const keychain = createMemoryStore();
  const sharedFiles: DeviceControls['sharedFiles'] = [];
  const sharedTexts: string[] = [];
  const cancelRequest = async (): Promise<null> => null;

  return {
    ...network,
    ...createSimulatedMicrophone(),
    network,
    fileSystem,
    sharedFiles,
    sharedTexts,
    audioPlayer: createSimulatedAudioPlayer(),
    deviceInfo: { getDeviceName: async () => 'Test phone' },
    filePicker: createSimulatedFilePicker(),
    identityProviders: {
      AppleButton: null,
      GoogleButton: null,
      requestAppleToken: cancelRequest,
      requestGoogleToken: cancelRequest,
      requestOrganizationToken: cancelRequest,
    },
    keyValueStore: createMemoryStore(),
    secureStore: {
      readSecret: () => keychain.getItem(SECRET_KEY),
      writeSecret: secret => keychain.setItem(SECRET_KEY, secret),
      deleteSecret: () => keychain.removeItem(SECRET_KEY),
    },
    shareSheet: {
      async shareFile(path, mimeType) {
        if (!path.startsWith(fileSystem.cacheDirectory))
          throw new Error(`${path} is outside the cache directory`);
        sharedFiles.push({ fileName: basename(path), mimeType, content: await readFile(path) });
      },
      shareText: async text => void sharedTexts.push(text),
    },
    sqlite: createNodeSqlite(),
    deleteFiles: () => rm(rootDirectory, { recursive: true, force: true, maxRetries: 3 }),
  };
}
