import type { Account, Profile } from '@quotepin/contracts';
import { getUsageMonth } from '@quotepin/core';
import type { TFunction } from 'i18next';
import { createStore } from 'zustand/vanilla';

import { type ApiClientOptions, createApiClient } from '../api/apiClient';
import { type AudioDownloads, createAudioDownloads } from '../playback/audioDownloads';
import { createPlayer, type Player } from '../playback/player';
import { openRecorder, type Recorder } from '../recording/recorder';
import { openLocalDatabase } from '../storage/localDatabase';
import { openProfileStorage } from '../storage/profileStorage';
import { syncState } from '../storage/schema';
import { getRetryDelayMs } from '../sync/retryPolicy';
import { startSync, type Sync } from '../sync/startSync';
import type { SyncContext, SyncStatus } from '../sync/syncContext';
import { purgeExpiredTrash } from '../trash/purgeFile';
import { QUEUE_OPERATIONS } from './queueOperations';

const DATABASE_FILE_NAME = 'library.sqlite';

/** Everything that belongs to one signed-in Profile. It imports nothing from React Native. */
export interface Session extends SyncContext, Omit<Sync, 'stopSync'> {
  audioDownloads: AudioDownloads;
  player: Player;
  recorder: Recorder;
  /** Aborts every request and closes the database. Unsent work stays for the next sign-in. */
  close(): Promise<void>;
}

export interface SessionOptions extends Omit<ApiClientOptions, 'signal'> {
  profile: Profile;
  t: TFunction;
  getRetryDelayMs?: SyncContext['getRetryDelayMs'];
}

function createInitialAccount(profile: Profile): Account {
  return {
    profile,
    usage: {
      ownerId: profile.id,
      month: getUsageMonth(new Date()),
      machineMinutes: 0,
      analysisRuns: 0,
    },
  };
}

export async function openSession(options: SessionOptions): Promise<Session> {
  const { device, profile, t } = options;
  const requestController = new AbortController();
  const storage = await openProfileStorage(device, profile.id);
  const database = await openLocalDatabase(
    await device.sqlite.openDatabase(storage.directory, DATABASE_FILE_NAME)
  );
  const storedState = await database.read(queries => queries.select().from(syncState).get());

  const context: SyncContext = {
    profileId: profile.id,
    api: createApiClient({ ...options, signal: requestController.signal }),
    database,
    device,
    storage,
    t,
    getRetryDelayMs: options.getRetryDelayMs ?? getRetryDelayMs,
    status: createStore<SyncStatus>(() => ({
      account: storedState?.account ?? createInitialAccount(profile),
      isConnected: true,
      isServerReachable: true,
      hasPulled: storedState !== undefined,
      uploadProgress: {},
    })),
  };

  const { stopSync, ...sync } = await startSync(
    context,
    QUEUE_OPERATIONS,
    storedState?.cursor ?? ''
  );
  const audioDownloads = createAudioDownloads(context);
  const player = createPlayer(context, audioDownloads);
  const recorder = await openRecorder({ ...context, ...sync, player });
  await purgeExpiredTrash({ ...context, ...sync });

  return {
    ...context,
    ...sync,
    audioDownloads,
    player,
    recorder,
    async close() {
      await recorder.close();
      await stopSync();
      requestController.abort();
      await player.stop();
      await database.close();
    },
  };
}
