import type { AudioPlayer } from './audioPlayer';
import type { AudioRecorder } from './audioRecorder';
import type { BackgroundExecution } from './backgroundExecution';
import type { DeviceInfo } from './deviceInfo';
import type { FilePicker } from './filePicker';
import type { FileSystem } from './fileSystem';
import type { FileTransfer } from './fileTransfer';
import type { IdentityProviders } from './identityProviders';
import type { KeyValueStore } from './keyValueStore';
import type { MicrophonePermission } from './microphonePermission';
import type { NetworkMonitor } from './networkMonitor';
import type { SecureStore } from './secureStore';
import type { ShareSheet } from './shareSheet';
import type { Sqlite } from './sqlite';
import type { WakeLock } from './wakeLock';

/** Every capability that the app needs from the device. An entry point passes one to <App>. */
export interface Device {
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  backgroundExecution: BackgroundExecution;
  deviceInfo: DeviceInfo;
  filePicker: FilePicker;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  identityProviders: IdentityProviders;
  keyValueStore: KeyValueStore;
  microphonePermission: MicrophonePermission;
  networkMonitor: NetworkMonitor;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  sqlite: Sqlite;
  wakeLock: WakeLock;
  fetch(url: string, init: RequestInit): Promise<Response>;
  createWebSocket(url: string): WebSocket;
}
