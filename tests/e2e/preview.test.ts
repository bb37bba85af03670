import { afterAll, expect, test } from 'vitest';

import { startBundledPreview } from '../../dev/server/startPreview';
import {
  launchBrowser,
  locateLabel,
  locateText,
  openPreview,
  pickFileOnPage,
  signInOnPage,
} from '../support/browser';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.stop);
const preview = await startBundledPreview(server.url);
afterAll(preview.stop);
const browser = await launchBrowser();
afterAll(() => browser.close());

test('in the preview, a user imports an interview, asks a question and plays the citation', async () => {
  const page = await openPreview(browser, preview.url);
  await signInOnPage(page, (await server.signIn()).profile.email);
  await locateLabel(page, 'Import').click();
  await pickFileOnPage(page, 'Choose a file', 'dev/samples/bakery-owner.opus');
  await pickFileOnPage(page, 'Attach a transcript', 'dev/samples/bakery-owner.vtt');
  await locateText(page, 'bakery-owner.vtt').waitFor();
  await locateLabel(page, 'Save').click();

  await locateLabel(page, 'Ask').click();
  await locateLabel(page, 'Your question').fill('When was the contract signed?');
  await locateLabel(page, 'Run').click();
  await locateLabel(page, 'Citation 1: bakery-owner, 0:11').click();

  await expect
    .poll(() => locateLabel(page, 'Playback position').getAttribute('aria-valuetext'))
    .toMatch(/^0:1[2-6] of/);
});
