import type { Account } from '@quotepin/contracts';
import type { TFunction } from 'i18next';
import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../api/apiClient';
import type { Device } from '../native/device';
import type { LocalDatabase } from '../storage/localDatabase';
import type { ProfileStorage } from '../storage/profileStorage';

export interface SyncStatus {
  account: Account;
  /** The device has a network. */
  isConnected: boolean;
  /** False after a failed pull, until one succeeds. */
  isServerReachable: boolean;
  /** At least one page has been pulled to this device. */
  hasPulled: boolean;
  /** The sent fraction of each active upload, by file id. */
  uploadProgress: Record<string, number>;
}

/** What the queue, the pull and the features of one signed-in Profile share. */
export interface SyncContext {
  profileId: string;
  api: ApiClient;
  database: LocalDatabase;
  device: Device;
  storage: ProfileStorage;
  status: StoreApi<SyncStatus>;
  t: TFunction;
  getRetryDelayMs(failureCount: number): number;
}
