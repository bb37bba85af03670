import { createUser, renderSignedInApp } from '../support/jest/renderApp';

test('a denied microphone shows an explanation with a settings link, and creates no file', async () => {
  const phone = await renderSignedInApp(await createUser());
  const { microphone } = phone.device;
  microphone.isPermitted = false;

  await phone.pressLabel('Record');
  expect(await phone.findByText('Quotepin needs the microphone')).toBeOnTheScreen();
  await phone.pressLabel('Open settings');
  await phone.pressLabel('Back');

  expect(await phone.findByText('No recordings yet')).toBeOnTheScreen();
  expect(microphone.hasOpenedSettings).toBe(true);
});
