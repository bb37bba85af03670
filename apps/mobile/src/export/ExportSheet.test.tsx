import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';

import { uploadSamples } from '../../../../dev/samples/uploadSamples';
import { createUser, renderSignedInApp } from '../../../../tests/support/jest/renderApp';
import { CONTRACT_CLIP_PATH } from '../../../../tests/support/mediaFixtures';
import { waitUntil } from '../../../../tests/support/waitUntil';

const FIRST_SENTENCE = 'Please tell me about your business.';

async function openSample() {
  const client = await createUser();
  await uploadSamples(client);
  const phone = await renderSignedInApp(client);
  await phone.pressText('Interview with the bakery owner');
  await phone.findByText(FIRST_SENTENCE);
  return phone;
}

async function exportFile(phone, label) {
  await phone.pressLabel('More actions');
  await phone.pressLabel('Export');
  await phone.pressLabel(label);
  return waitUntil(() => phone.device.sharedFiles[0]);
}

test('a DOCX is exported offline', async () => {
  const phone = await openSample();
  phone.device.network.setConnected(false);

  const { fileName, content } = await exportFile(phone, 'Word document (DOCX)');

  expect(fileName).toBe('Interview-with-the-bakery-owner.docx');
  expect(strFromU8(unzipSync(content)['word/document.xml'])).toContain(FIRST_SENTENCE);
});

test('audio from another device is downloaded and shared', async () => {
  const { fileName, content } = await exportFile(await openSample(), 'Audio');

  expect(fileName).toBe('Interview-with-the-bakery-owner.m4a');
  expect(content.toString('latin1', 4, 8)).toBe('ftyp');
});

test('a file that was never uploaded is shared byte for byte', async () => {
  const phone = await renderSignedInApp(await createUser());
  await phone.pressLabel('Import');
  phone.device.network.setConnected(false);
  await phone.device.filePicker.selectFile(CONTRACT_CLIP_PATH);
  await phone.pressLabel('Choose a file');
  await phone.pressLabel('Save');

  const { content } = await exportFile(phone, 'Audio');

  expect(content.equals(await readFile(CONTRACT_CLIP_PATH))).toBe(true);
});
