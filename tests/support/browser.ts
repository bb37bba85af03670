import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import {
  type Browser,
  type BrowserContextOptions,
  chromium,
  type Locator,
  type Page,
} from 'playwright-core';

import { TEST_PASSWORD } from './testClient';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROMIUM_PATHS = ['Chromium', 'Google Chrome'].map(
  name => `/Applications/${name}.app/Contents/MacOS/${name}`
);
const ACTION_TIMEOUT_MS = 60_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium(): string {
  const searchPaths = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => CHROMIUM_NAMES.map(name => join(directory, name)));
  const path =
    process.env.CHROMIUM_PATH || [...searchPaths, ...MAC_CHROMIUM_PATHS].find(existsSync);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

/** With `microphoneWavPath`, the browser's microphone plays that file in a loop. */
export function launchBrowser(microphoneWavPath?: string): Promise<Browser> {
  const microphoneArguments = microphoneWavPath
    ? [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${microphoneWavPath}`,
      ]
    : [];
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--autoplay-policy=no-user-gesture-required',
      ...microphoneArguments,
    ],
  });
}

/** Opens the preview at phone size, as a new device. */
export async function openPreview(
  browser: Browser,
  previewUrl: string,
  options?: BrowserContextOptions
): Promise<Page> {
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    colorScheme: 'dark',
    locale: 'en-US',
    permissions: ['microphone'],
    ...options,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', error => console.error(error));
  await page.goto(previewUrl);
  return page;
}

/** Covered screens stay in the document, so the last visible match is the one on top. */
export function locateText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).last();
}

export function locateLabel(page: Page, label: string | RegExp): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
}

export async function signInOnPage(page: Page, email: string): Promise<void> {
  await locateLabel(page, 'Email').fill(email);
  await locateLabel(page, 'Password').fill(TEST_PASSWORD);
  await locateLabel(page, 'Sign in').click();
  await page.getByRole('heading', { name: 'Library' }).waitFor();
}

/** Presses the control `label`, and answers the file picker that it opens with `path`. */
export async function pickFileOnPage(page: Page, label: string, path: string): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    locateLabel(page, label).click(),
  ]);
  await fileChooser.setFiles(path);
}
