import { cleanup, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../../apps/mobile/src/App';
import { createFakeBilling } from '../../../dev/mobile/fakeBilling';
import { createStandInIdentityProviders } from '../../../dev/mobile/standInIdentityProviders';
import { createNodeDevice } from '../../../dev/node-device/nodeDevice';
import { signInClient, TEST_PASSWORD } from '../testClient';
import { waitUntil } from '../waitUntil';

export const serverUrl = process.env.TEST_SERVER_URL;

const createdDevices = [];

export function createPhoneDevice() {
  const device = { ...createNodeDevice(), identityProviders: createStandInIdentityProviders() };
  createdDevices.push(device);
  return device;
}

/** Unmounts every app and waits until it has closed its database. The devices keep their data. */
export async function closeApps() {
  cleanup();
  await waitUntil(() => createdDevices.every(device => device.sqlite.openConnectionCount === 0));
}

afterEach(async () => {
  await closeApps();
  for (const device of createdDevices.splice(0)) await device.deleteFiles();
});

/** The Testing Library queries of one app, with its device and the actions of its user. */
function createPhone(device, testId) {
  const queries = within(screen.getByTestId(testId));
  const phone = {
    ...queries,
    device,
    /** Presses the control with this accessibility label, once it is enabled. */
    async pressLabel(label) {
      await waitFor(() => expect(queries.getByLabelText(label)).toBeEnabled());
      fireEvent.press(queries.getByLabelText(label));
    },
    pressText: async text => fireEvent.press(await queries.findByText(text)),
    enterText: async (label, text) =>
      fireEvent.changeText(await queries.findByLabelText(label), text),
    openTab: name => phone.pressLabel(`${name} tab`),
    async signIn(email) {
      await phone.enterText('Email', email);
      await phone.enterText('Password', TEST_PASSWORD);
      await phone.pressLabel('Sign in');
      await queries.findByRole('heading', { name: 'Library' });
    },
  };
  return phone;
}

/** Renders the real app once for each device, in one tree: a second `render` would disable the first. */
export function renderApps(devices, createBilling = createFakeBilling) {
  render(
    <View>
      {devices.map((device, index) => (
        <View key={index} testID={`phone-${index}`}>
          <App device={device} serverUrl={serverUrl} createBilling={createBilling} />
        </View>
      ))}
    </View>
  );
  return devices.map((device, index) => createPhone(device, `phone-${index}`));
}

/** Creates a user on the server, and returns an API client for test setup and assertions. */
export function createUser() {
  return signInClient(serverUrl);
}

export async function renderSignedInApp(client, device = createPhoneDevice()) {
  const [phone] = renderApps([device]);
  await phone.signIn(client.profile.email);
  return phone;
}
