import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import {
  createPocketSphinxRecognizer,
  isPocketSphinxInstalled,
} from '../../apps/server/src/adapters/speech/pocketsphinx/pocketSphinxRecognizer';
import { pocketSphinxSettingsSchema } from '../../apps/server/src/adapters/speech/pocketsphinx/settings';
import { startBundledPreview } from '../../dev/server/startPreview';
import { loadSpeechFrames } from '../support/adtsFrames';
import {
  launchBrowser,
  locateLabel,
  locateText,
  openPreview,
  signInOnPage,
} from '../support/browser';
import { createStartMessage, startLiveClient } from '../support/liveClient';
import { createSpeechFile } from '../support/mediaFixtures';
import { startTestServer } from '../support/testServer';

const settings = pocketSphinxSettingsSchema.parse(process.env);
const server = await startTestServer({
  adapters: { speechRecognizer: createPocketSphinxRecognizer(settings) },
});
afterAll(server.stop);
const cutSpeech = await loadSpeechFrames(9);

async function startLive() {
  return startLiveClient(server.url, createStartMessage((await server.signIn()).accessToken));
}

describe.skipIf(!isPocketSphinxInstalled(settings))(
  'live PocketSphinx (needs libpocketsphinx3 and pocketsphinx-en-us)',
  () => {
    test('an utterance has words before it ends', async () => {
      const live = await startLive();
      live.socket.send(cutSpeech(0, 2));
      await expect
        .poll(() => live.messages.findLast(message => message.type === 'partial')?.text)
        .toContain('contract');
      await live.finish();
    });

    test('each utterance has its words at their times in the recording', async () => {
      const live = await startLive();
      live.socket.send(cutSpeech(0, 9));
      const words = (await live.finish()).flatMap(segment => segment.words);
      const keywords = words.filter(word => word.text === 'contract');
      expect(keywords.map(word => Math.floor(word.startMs / 1000))).toEqual([0, 3, 6]);
    });

    test('a dropped socket leaves neither ffmpeg nor a decoder behind', async () => {
      const childProcesses = [];
      const collectProcess = message => childProcesses.push(message.process);
      subscribe('child_process', collectProcess);
      const live = await startLive();
      unsubscribe('child_process', collectProcess);
      live.socket.send(cutSpeech(0, 9));
      live.socket.terminate();
      await expect
        .poll(() => childProcesses.map(child => child.signalCode !== null))
        .toEqual([true, true]);
    });

    test('Chromium shows recognised words while it records', async () => {
      const preview = await startBundledPreview(server.url);
      onTestFinished(preview.stop);
      const browser = await launchBrowser(await createSpeechFile(30, 'wav'));
      onTestFinished(() => browser.close());
      const page = await openPreview(browser, preview.url);
      await signInOnPage(page, (await server.signIn()).profile.email);

      await locateLabel(page, 'Record').click();
      await locateLabel(page, 'Live').click();
      await locateText(page, 'third of march').waitFor();

      expect(await locateLabel(page, 'Stop').isVisible()).toBe(true);
    });
  }
);
