import { afterAll, expect, onTestFinished, test } from 'vitest';

import { findAdtsFrame } from '../../apps/server/src/live/findAdtsFrame';
import { startBundledPreview } from '../../dev/server/startPreview';
import {
  launchBrowser,
  locateLabel,
  locateText,
  openPreview,
  signInOnPage,
} from '../support/browser';
import { createSpeechFile } from '../support/mediaFixtures';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.stop);
const preview = await startBundledPreview(server.url);
afterAll(preview.stop);
const browser = await launchBrowser(await createSpeechFile(30, 'wav'));
afterAll(() => browser.close());

async function recordFiveSeconds() {
  const client = await server.signIn();
  const page = await openPreview(browser, preview.url);
  onTestFinished(() => page.close());
  await signInOnPage(page, client.profile.email);
  await locateLabel(page, 'Record').click();
  await page
    .getByRole('timer')
    .filter({ hasNotText: /^0:0[0-4]$/ })
    .waitFor();
  return { client, page };
}

test('a recording from the microphone is ADTS, and reaches ready with segments', async () => {
  const { client, page } = await recordFiveSeconds();
  await locateLabel(page, 'Stop').click();
  await locateLabel(page, 'Save').click();
  await locateText(page, 'contract').waitFor();

  const [file] = (await client.fetchJson('GET', '/sync')).changes.files;
  expect(file).toMatchObject({ status: 'ready', source: 'recorded' });
  expect(findAdtsFrame(await client.fetchJson('GET', `/files/${file.id}/original`))).toBe(0);
});

test('a recording outlives a reload of the page', async () => {
  const { page } = await recordFiveSeconds();
  await page.reload();
  await locateText(page, /^Recording, /).click();

  await expect.poll(() => locateText(page, 'contract').isVisible()).toBe(true);
});
