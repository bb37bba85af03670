import { createAudioPlayer } from './audioPlayerAdapter';
import { createAudioRecorder } from './audioRecorderAdapter';
import { createBackgroundExecution } from './backgroundExecutionAdapter';
import type { Device } from './device';
import { createDeviceInfo } from './deviceInfoAdapter';
import { createFilePicker } from './filePickerAdapter';
import { createFileSystem } from './fileSystemAdapter';
import { createFileTransfer } from './fileTransferAdapter';
import { createIdentityProviders } from './identityProvidersAdapter';
import { createKeyValueStore } from './keyValueStoreAdapter';
import { createMicrophonePermission } from './microphonePermissionAdapter';
import { createNetworkMonitor } from './networkMonitorAdapter';
import { createSecureStore } from './secureStoreAdapter';
import { createShareSheet } from './shareSheetAdapter';
import { createSqlite } from './sqliteAdapter';
import { createWakeLock } from './wakeLockAdapter';

/** Call once for each JavaScript runtime: the adapters own process-wide native resources. */
export function createDevice(): Device {
  const fileSystem = createFileSystem();
  const keyValueStore = createKeyValueStore();
  const audioRecorder = createAudioRecorder(fileSystem);

  return {
    audioPlayer: createAudioPlayer(audioRecorder.isRecording),
    audioRecorder,
    backgroundExecution: createBackgroundExecution(),
    deviceInfo: createDeviceInfo(),
    filePicker: createFilePicker(fileSystem),
    fileSystem,
    fileTransfer: createFileTransfer(fileSystem),
    identityProviders: createIdentityProviders(),
    keyValueStore,
    microphonePermission: createMicrophonePermission(),
    networkMonitor: createNetworkMonitor(),
    secureStore: createSecureStore(keyValueStore),
    shareSheet: createShareSheet(),
    sqlite: createSqlite(),
    wakeLock: createWakeLock(),
    fetch: (url, init) => fetch(url, init),
    createWebSocket: url => new WebSocket(url),
  };
}
