import { appleAuth } from '@invertase/react-native-apple-authentication';
import { authorize } from 'react-native-app-auth';
import { expect, test, vi } from 'vitest';

import { createIdentityProviders } from './identityProvidersAdapter';

vi.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Settings: { get: () => undefined },
  StyleSheet: { create: styles => styles },
}));
vi.mock('react-native-app-auth', () => ({ authorize: vi.fn() }));
vi.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest: vi.fn(), Operation: {}, Scope: {}, Error: { CANCELED: '1001' } },
}));
vi.mock('@react-native-google-signin/google-signin', () => ({
  isErrorWithCode: error => 'code' in error,
}));

const providers = createIdentityProviders();
const organization = { issuer: 'https://id.example', clientId: 'app', email: 'user@id.example' };

test('an iOS build without a Google client has no Google button', () => {
  expect(providers.GoogleButton).toBeNull();
});

test.each([
  [{ givenName: 'Test', familyName: 'User' }, 'Test User'],
  [{ givenName: null, familyName: null }, undefined],
])('maps the Apple name %o to the display name %s', async (fullName, displayName) => {
  const credential = { identityToken: 'token', nonce: 'raw' };
  appleAuth.performRequest.mockResolvedValue({ ...credential, fullName });

  expect(await providers.requestAppleToken()).toEqual({ ...credential, displayName });
});

test('a cancelled Apple request resolves to null', async () => {
  appleAuth.performRequest.mockRejectedValue({ code: '1001' });

  expect(await providers.requestAppleToken()).toBeNull();
});

test('returns the nonce that it sent to the organization', async () => {
  authorize.mockResolvedValue({ idToken: 'token' });

  const token = await providers.requestOrganizationToken(organization);

  const [{ additionalParameters }] = authorize.mock.lastCall;
  expect(token).toStrictEqual({ identityToken: 'token', nonce: additionalParameters.nonce });
});

test.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
])('treats "%s" as a cancellation', async message => {
  authorize.mockRejectedValue({ code: 'authentication_failed', message });

  expect(await providers.requestOrganizationToken(organization)).toBeNull();
});

test('rejects when the organization denies access', async () => {
  const error = { code: 'access_denied', message: 'User is not assigned to the client' };
  authorize.mockRejectedValue(error);

  await expect(providers.requestOrganizationToken(organization)).rejects.toBe(error);
});
