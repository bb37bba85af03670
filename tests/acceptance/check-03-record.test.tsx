import { loadSpeechFrames } from '../support/adtsFrames';
import { createUser, renderSignedInApp } from '../support/jest/renderApp';
import { waitUntil } from '../support/waitUntil';

const SENTENCE = 'The contract was signed on the third of March.';
const DRAFT_NOTICE = /^Live draft/;

async function startRecording() {
  const cutSpeech = await loadSpeechFrames(30);
  const client = await createUser();
  const phone = await renderSignedInApp(client);
  await phone.pressLabel('Record');
  await phone.findByLabelText('Stop');
  return {
    phone,
    captureSpeech: (startSec, endSec) =>
      phone.device.microphone.captureAudio(cutSpeech(startSec, endSec), (endSec - startSec) * 1000),
    async stopAndSave() {
      await phone.pressLabel('Stop');
      await phone.enterText('Title', 'Site visit');
      await phone.pressLabel('Save');
      await phone.findByRole('heading', { name: 'Site visit' });
    },
    async waitForTranscription() {
      const file = await waitUntil(
        async () => (await client.fetchJson('GET', '/sync')).changes.files?.[0]
      );
      return client.waitForTranscription(file.id);
    },
  };
}

test('a recording with Live off reaches ready with segments', async () => {
  const { phone, captureSpeech, stopAndSave, waitForTranscription } = await startRecording();
  captureSpeech(0, 30);
  await stopAndSave();

  expect(await waitForTranscription()).toMatchObject({
    title: 'Site visit',
    status: 'ready',
    durationSec: 30,
  });
  expect(await phone.findAllByText(/contract/)).not.toHaveLength(0);
});

test('with Live on, words appear while recording, and the file reaches ready with segments', async () => {
  const { phone, captureSpeech, stopAndSave, waitForTranscription } = await startRecording();
  await phone.pressLabel('Live');
  captureSpeech(0, 2);
  expect(await phone.findByText(SENTENCE, { exact: false })).toBeOnTheScreen();
  captureSpeech(2, 30);
  expect(await phone.findAllByText('Speaker 1')).not.toHaveLength(0);
  await stopAndSave();

  expect(await waitForTranscription()).toMatchObject({
    title: 'Site visit',
    status: 'ready',
    liveDraft: false,
  });
  expect(await phone.findAllByText(/contract/)).not.toHaveLength(0);
});

test('File Detail shows the live draft until the final transcript replaces it', async () => {
  const { phone, captureSpeech, stopAndSave } = await startRecording();
  const { network } = phone.device;
  network.injectFaults(request => (request === 'POST /files' ? 'stall' : undefined));
  await phone.pressLabel('Live');
  captureSpeech(0, 4);
  await phone.findByText(SENTENCE);
  await stopAndSave();
  expect(await phone.findByText(DRAFT_NOTICE)).toBeOnTheScreen();

  network.injectFaults(() => undefined);
  network.setConnected(false);
  network.setConnected(true);
  await waitUntil(() => !phone.queryByText(DRAFT_NOTICE));
  expect(await phone.findAllByText(/contract/)).not.toHaveLength(0);
});
