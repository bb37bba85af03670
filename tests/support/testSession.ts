import type { TokenPair } from '@quotepin/contracts';

import { createI18n } from '../../apps/mobile/src/i18n/createI18n';
import { saveDraft } from '../../apps/mobile/src/import/saveDraft';
import { stageImport } from '../../apps/mobile/src/import/stageImport';
import {
  openSession,
  type Session,
  type SessionOptions,
} from '../../apps/mobile/src/session/openSession';
import { createNodeDevice, type NodeDevice } from '../../dev/node-device/nodeDevice';
import { signInClient } from './testClient';
import { waitUntil } from './waitUntil';

const RETRY_DELAY_MS = 5;

/** The app's storage and sync without its screens, on one simulated device. */
export interface TestPhone {
  device: NodeDevice;
  session: Session;
  /** Closes the session and opens it again from the device's storage. */
  restartApp(): Promise<void>;
  /** Imports and saves a local file, and returns its id. */
  importFile(path: string): Promise<string>;
  /** Waits until the queue is empty, then pulls once. */
  waitForSync(): Promise<void>;
  stop(): Promise<void>;
}

export async function startTestPhone(
  serverUrl: string,
  email?: string,
  overrides?: Partial<SessionOptions>
): Promise<TestPhone> {
  const { profile, accessToken, refreshToken } = await signInClient(serverUrl, email);
  const device = createNodeDevice();
  let tokens: TokenPair = { accessToken, refreshToken };

  function openTestSession(): Promise<Session> {
    return openSession({
      device,
      serverUrl,
      profile,
      tokens,
      t: createI18n().t,
      saveTokens: async newTokens => void (tokens = newTokens),
      onSessionRefused: () => undefined,
      getRetryDelayMs: () => RETRY_DELAY_MS,
      ...overrides,
    });
  }

  const phone: TestPhone = {
    device,
    session: await openTestSession(),
    async restartApp() {
      await phone.session.close();
      phone.session = await openTestSession();
    },
    async importFile(path) {
      await device.filePicker.selectFile(path);
      const stagedImport = await stageImport(
        phone.session,
        await waitUntil(device.filePicker.pickMediaDocument)
      );
      await saveDraft(phone.session, { ...stagedImport, details: stagedImport.draft.file });
      return stagedImport.draft.file.id;
    },
    async waitForSync() {
      await waitUntil(() => phone.session.queue.items.getState().length === 0);
      await phone.session.pull.refresh();
    },
    async stop() {
      await phone.session.close();
      await device.deleteFiles();
    },
  };
  return phone;
}
