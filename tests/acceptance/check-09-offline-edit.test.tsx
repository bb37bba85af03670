import { uploadSamples } from '../../dev/samples/uploadSamples';
import { createPhoneDevice, createUser, renderApps } from '../support/jest/renderApp';

const CORRECTED_TEXT = 'We signed the contract in Rotterdam.';

test('an edit and a search work in airplane mode, and the edit later reaches a second device', async () => {
  const client = await createUser();
  const [file] = await uploadSamples(client);
  const [phone, tablet] = renderApps([createPhoneDevice(), createPhoneDevice()]);
  for (const app of [phone, tablet]) {
    await app.signIn(client.profile.email);
    await app.pressText(file.title);
    await app.findByText(/March 3rd/);
  }

  phone.device.network.setConnected(false);
  await phone.pressLabel('Edit');
  await phone.pressText(/March 3rd/);
  await phone.enterText('Text', CORRECTED_TEXT);
  await phone.pressLabel('Save');
  await phone.pressLabel('Back');
  await phone.openTab('Search');
  await phone.enterText('Search transcripts and titles', 'rotterdam');
  expect(await phone.findByText(CORRECTED_TEXT)).toBeOnTheScreen();
  expect(tablet.queryByText(CORRECTED_TEXT)).not.toBeOnTheScreen();

  phone.device.network.setConnected(true);
  expect(await tablet.findByText(CORRECTED_TEXT)).toBeOnTheScreen();
});
