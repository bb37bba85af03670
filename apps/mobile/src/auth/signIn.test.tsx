import { waitFor } from '@testing-library/react-native';

import {
  createPhoneDevice,
  createUser,
  renderApps,
} from '../../../../tests/support/jest/renderApp';
import { createTestEmail, TEST_PASSWORD } from '../../../../tests/support/testClient';

const renderSignIn = (device = createPhoneDevice()) => renderApps([device])[0];

async function submitCredentials(phone, email, password) {
  await phone.enterText('Email', email);
  await phone.enterText('Password', password);
  await phone.pressLabel('Sign in');
}

test('an unknown email asks before it creates an account', async () => {
  const phone = renderSignIn();
  const email = createTestEmail();
  await submitCredentials(phone, email, TEST_PASSWORD);
  expect(
    await phone.findByText(`No account uses ${email} yet`, { exact: false })
  ).toBeOnTheScreen();
  expect(await phone.device.secureStore.readSecret()).toBeNull();
});

test('a wrong password shows a toast', async () => {
  const { profile } = await createUser();
  const phone = renderSignIn();
  await submitCredentials(phone, profile.email, 'wrong-password');
  expect(await phone.findByText('That password does not match this email.')).toBeOnTheScreen();
});

test.each(['Apple', 'Google'])('signing in with %s opens the Library', async providerName => {
  const phone = renderSignIn();
  await phone.pressLabel(`Sign in with ${providerName}`);
  expect(await phone.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('cancelling at the provider sends no sign-in', async () => {
  const phone = renderSignIn();
  const requestToken = jest
    .spyOn(phone.device.identityProviders, 'requestAppleToken')
    .mockResolvedValue(null);
  await phone.pressLabel('Sign in with Apple');
  await waitFor(() => expect(requestToken).toHaveBeenCalled());
  await phone.findByLabelText('Sign in with Apple');
  expect(phone.device.network.sentRequests).toEqual(['GET /auth/methods']);
});

test('only the methods that the server has configured are shown', async () => {
  const methods = {
    hasApple: false,
    googleWebClientId: 'google-client',
    hasOrganizations: false,
    hasMail: false,
  };
  const phone = renderSignIn({ ...createPhoneDevice(), fetch: async () => Response.json(methods) });
  await phone.findByLabelText('Sign in with Google');
  expect(phone.queryByLabelText(/Apple|organization|Forgot password/)).toBeNull();
});

test('after an offline launch, Retry loads the methods', async () => {
  const device = createPhoneDevice();
  device.network.setConnected(false);
  const phone = renderSignIn(device);
  await phone.findByLabelText('Retry');
  device.network.setConnected(true);
  await phone.pressLabel('Retry');
  expect(await phone.findByLabelText('Sign in with Google')).toBeOnTheScreen();
});
