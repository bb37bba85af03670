import { waitFor } from '@testing-library/react-native';

import { loadSpeechFrames } from '../../../../tests/support/adtsFrames';
import { createUser, renderSignedInApp } from '../../../../tests/support/jest/renderApp';

async function recordSixSeconds() {
  const cutSpeech = await loadSpeechFrames(6);
  const phone = await renderSignedInApp(await createUser());
  await phone.pressLabel('Record');
  await phone.findByLabelText('Stop');
  phone.device.microphone.captureAudio(cutSpeech(0, 6), 6000);
  await phone.findByText('0:06');
  return phone;
}

test('leaving Name & Save keeps the recording under its default title, and uploads it', async () => {
  const phone = await recordSixSeconds();
  await phone.pressLabel('Stop');
  await phone.findByText('Name & Save');
  await phone.pressLabel('Back');

  const fileCard = await phone.findByRole('button', { name: /^Recording, / });
  await waitFor(() => expect(fileCard).toHaveTextContent(/Ready/));
});

test('Back asks before it ends the recording', async () => {
  const phone = await recordSixSeconds();
  await phone.pressLabel('Back');
  await phone.findByText('Stop recording?');
  expect(phone.device.microphone.status).toBe('recording');

  await phone.pressLabel('Stop and save');
  expect(await phone.findByText('Name & Save')).toBeOnTheScreen();
});

test('Discard asks, then returns to an empty Library', async () => {
  const phone = await recordSixSeconds();
  await phone.pressLabel('Discard recording');
  await phone.findByText('Discard this recording?');
  expect(phone.device.microphone.status).toBe('recording');

  await phone.pressLabel('Discard');
  expect(await phone.findByText('No recordings yet')).toBeOnTheScreen();
});

test('an interruption is explained, and Resume restarts the microphone', async () => {
  const phone = await recordSixSeconds();
  phone.device.microphone.status = 'paused';
  await phone.findByText(/another app has the microphone/);
  await phone.pressLabel('Resume');

  await waitFor(() => expect(phone.device.microphone.status).toBe('recording'));
});

test('running out of storage leads to Name & Save with the reason', async () => {
  const phone = await recordSixSeconds();
  phone.device.fileSystem.freeBytes = 0;

  expect(await phone.findByText(/ran out of storage/)).toBeOnTheScreen();
  expect(await phone.findByText('Name & Save')).toBeOnTheScreen();
});

test('offline, the screen says that live text has stopped and the recording goes on', async () => {
  const phone = await recordSixSeconds();
  phone.device.network.setConnected(false);
  await phone.pressLabel('Live');

  expect(await phone.findByText(/Live text has stopped.*Recording goes on/)).toBeOnTheScreen();
});
