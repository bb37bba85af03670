import { createUser, renderSignedInApp } from '../support/jest/renderApp';
import { createSpeechFile } from '../support/mediaFixtures';

test('an imported 5-minute MP4 goes through uploading to ready and uses 5 minutes', async () => {
  const client = await createUser();
  const phone = await renderSignedInApp(client);
  const { filePicker, network } = phone.device;
  await filePicker.selectFile(await createSpeechFile(300, 'mp4'), { name: 'Hearing.mp4' });
  network.injectFaults(request => (request.endsWith('/complete') ? 'stall' : undefined));

  await phone.pressLabel('Import');
  await phone.pressLabel('Choose a file');
  await phone.pressLabel('Save');
  expect(await phone.findByText('Uploading 100%')).toBeOnTheScreen();

  network.injectFaults(() => undefined);
  network.setConnected(false);
  network.setConnected(true);
  await phone.findAllByText(/The contract was signed/);
  await phone.pressLabel('Back');

  expect(await phone.findByRole('button', { name: /Hearing/ })).toHaveTextContent(/5:00Ready/);
  expect((await client.fetchJson('GET', '/account')).usage.machineMinutes).toBe(5);
});
