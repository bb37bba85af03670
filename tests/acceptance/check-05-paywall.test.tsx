import { createUser, renderSignedInApp } from '../support/jest/renderApp';
import { CONTRACT_CLIP_PATH } from '../support/mediaFixtures';

async function importFileAtLimit() {
  const client = await createUser();
  await client.fetchJson('POST', '/dev/exhaust-minutes');
  const phone = await renderSignedInApp(client);
  await phone.pressLabel('Import');
  await phone.device.filePicker.selectFile(CONTRACT_CLIP_PATH);
  await phone.pressLabel('Choose a file');
  await phone.pressLabel('Save');
  return { client, phone };
}

test('at 45 minutes an import shows the Paywall, and the file stays local', async () => {
  const { client, phone } = await importFileAtLimit();
  expect(await phone.findByText('You’ve used this month’s minutes')).toBeOnTheScreen();

  await phone.pressLabel('Back');
  expect(await phone.findByText('Needs minutes')).toBeOnTheScreen();
  const { account, changes } = await client.fetchJson('GET', '/sync');
  expect(account.usage.machineMinutes).toBe(45);
  expect(changes.files).toBeUndefined();
});

test('the file that stayed local is transcribed after the upgrade', async () => {
  const { phone } = await importFileAtLimit();
  await phone.pressLabel('Get Pro');
  await phone.pressLabel('Done');
  expect(await phone.findByText(/The contract was signed/)).toBeOnTheScreen();
});
