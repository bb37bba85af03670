import type { Page } from 'playwright-core';

import type { TestClient } from '../../tests/support/testClient';
import type { TestServer } from '../../tests/support/testServer';

export interface SceneContext {
  /** A new device on the Sign-in screen. */
  page: Page;
  server: TestServer;
  /** A new user with an empty Library. */
  client: TestClient;
  /** Signs `page` in as the user of `client`. */
  signIn(): Promise<void>;
  saveScreenshot(name: string): Promise<void>;
}

/** Every export of a module in `scenes/` is a Scene. */
export type Scene = (context: SceneContext) => Promise<void>;
