import { readdirSync, readFileSync } from 'node:fs';

import { waitFor } from '@testing-library/react-native';

import {
  closeApps,
  createUser,
  renderApps,
  renderSignedInApp,
} from '../../../../tests/support/jest/renderApp';
import { CONTRACT_CLIP_PATH } from '../../../../tests/support/mediaFixtures';
import { waitUntil } from '../../../../tests/support/waitUntil';

const ERASED_MESSAGE = 'The account has been deleted, and its data erased from this phone.';

const deleteAccount = client =>
  client.fetchJson('DELETE', '/account', { confirmationEmail: client.profile.email });

async function pressInAccount(phone, ...labels) {
  await phone.openTab('Account');
  for (const label of labels) await phone.pressLabel(label);
}

/** Returns a phone in airplane mode, on the Library, that holds one unsent import. */
async function renderAppWithUnsentFile(client) {
  const phone = await renderSignedInApp(client);
  const { device } = phone;
  await phone.pressLabel('Import');
  device.network.setConnected(false);
  await device.filePicker.selectFile(CONTRACT_CLIP_PATH);
  await phone.pressLabel('Choose a file');
  await phone.enterText('Title', 'Site visit');
  await phone.pressLabel('Save');
  await waitUntil(async () =>
    (await device.keyValueStore.getAllKeys()).some(key => key.includes('/queue/'))
  );
  await closeApps();
  return renderApps([device])[0];
}

async function expectErasedDevice(phone) {
  const { fileSystem, keyValueStore, secureStore } = phone.device;
  await phone.findByText(ERASED_MESSAGE);
  expect(readdirSync(fileSystem.documentDirectory, { recursive: true })).toEqual(['profiles']);
  expect(await keyValueStore.getAllKeys()).toEqual([]);
  expect(await secureStore.readSecret()).toBeNull();
}

test('Account shows the plan and its usage offline', async () => {
  const phone = await renderSignedInApp(await createUser());
  phone.device.network.setConnected(false);
  await phone.openTab('Account');
  for (const text of ['Free', '0 of 45', '0 of 5'])
    expect(await phone.findByText(text)).toBeOnTheScreen();
});

test('an edited name is shown', async () => {
  const phone = await renderSignedInApp(await createUser());
  await pressInAccount(phone, 'Edit name');
  await phone.enterText('Name', 'Test User');
  await phone.pressLabel('Save');
  expect(await phone.findByText('Test User')).toBeOnTheScreen();
});

test('added and removed vocabulary terms reach the server', async () => {
  const client = await createUser();
  const phone = await renderSignedInApp(client);
  await pressInAccount(phone, 'Custom vocabulary');
  await phone.enterText('Names or terms', 'estoppel, Łódź');
  await phone.pressLabel('Add');
  await phone.pressLabel('Remove estoppel');
  await phone.findByText('1 of 50 terms');
  expect((await client.fetchJson('GET', '/account')).profile.vocabulary).toEqual(['Łódź']);
});

test('another device can be signed out', async () => {
  const client = await createUser();
  const phone = await renderSignedInApp(client);
  await pressInAccount(phone, 'Devices', 'Sign out Test client', 'Sign out device');
  await phone.findByText(/Sign in on another phone/);
  expect((await client.sendRequest('GET', '/account')).status).toBe(401);
});

test('Export all data shares a ZIP file', async () => {
  const phone = await renderSignedInApp(await createUser());
  await pressInAccount(phone, 'Export all data', 'Download ZIP');
  await waitFor(() =>
    expect(phone.device.sharedFiles).toMatchObject([
      { fileName: 'Quotepin-export.zip', mimeType: 'application/zip' },
    ])
  );
});

test('a sign-out names the unsent recording and keeps it for the next sign-in', async () => {
  const client = await createUser();
  const phone = await renderAppWithUnsentFile(client);
  await pressInAccount(phone, 'Sign out');
  await phone.findByText(/Not sent yet: 1 recording\./);
  await phone.pressLabel('Sign out');
  await phone.findByLabelText('Email');
  phone.device.network.setConnected(true);
  await phone.signIn(client.profile.email);
  expect(await phone.findByText('Site visit')).toBeOnTheScreen();
});

test('a deletion on another device erases this one', async () => {
  const client = await createUser();
  const phone = await renderSignedInApp(client);
  await deleteAccount(client);
  await expectErasedDevice(phone);
});

test('a deletion on another device offers unsent audio before the erasure', async () => {
  const client = await createUser();
  const phone = await renderAppWithUnsentFile(client);
  await deleteAccount(client);
  phone.device.network.setConnected(true);

  await phone.pressLabel('Save “Site visit”');
  const { content } = await waitUntil(() => phone.device.sharedFiles[0]);
  expect(content.equals(readFileSync(CONTRACT_CLIP_PATH))).toBe(true);

  await phone.pressLabel('Erase and sign out');
  await phone.pressLabel('Erase');
  await expectErasedDevice(phone);
});

test('a deletion whose response is lost still erases the device', async () => {
  const client = await createUser();
  const phone = await renderSignedInApp(client);
  phone.device.network.injectFaults(request =>
    request === 'DELETE /account' ? 'loseResponse' : undefined
  );
  await pressInAccount(phone, 'Delete account');
  await phone.enterText('Type your email to confirm', client.profile.email);
  await phone.pressLabel('Delete my account');
  await expectErasedDevice(phone);
});
