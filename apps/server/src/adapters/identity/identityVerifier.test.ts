import { hash } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { startTestIdentityProvider } from '../../../../../tests/support/testIdentityProvider';
import { createIdentityVerifier } from './identityVerifier';

const provider = await startTestIdentityProvider();
const otherProvider = await startTestIdentityProvider();
afterAll(provider.stop);
afterAll(otherProvider.stop);

const NONCE = 'request-nonce';
const USER_CLAIMS = { sub: 'user-1', email: 'User@Example.com', email_verified: true };
const SETTINGS = { APPLE_CLIENT_ID: 'apple-client', GOOGLE_WEB_CLIENT_ID: 'google-client' };
const KEY_SET_URLS = { apple: provider.keySetUrl, google: provider.keySetUrl };
const verifier = createIdentityVerifier(SETTINGS, KEY_SET_URLS);
const organization = { issuer: provider.issuer, clientId: 'organization-client' };

const APPLE = {
  name: 'Apple',
  claims: { iss: 'https://appleid.apple.com', aud: 'apple-client', nonce: hash('sha256', NONCE) },
  verifyToken: verifier.verifyAppleToken,
};
const GOOGLE = {
  name: 'Google',
  claims: { iss: 'https://accounts.google.com', aud: 'google-client' },
  verifyToken: verifier.verifyGoogleToken,
};
const ORGANIZATION = {
  name: 'an organization',
  claims: { aud: 'organization-client', nonce: NONCE },
  verifyToken: token => verifier.verifyOrganizationToken(token, organization),
};

async function verifyClaims(method, changedClaims, signer = provider) {
  const identityToken = await signer.signToken({
    ...USER_CLAIMS,
    ...method.claims,
    ...changedClaims,
  });
  return method.verifyToken({ identityToken, nonce: NONCE });
}

const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });

describe.each([APPLE, GOOGLE, ORGANIZATION])('a token of $name', method => {
  test('gives its subject and its email in lower case', async () => {
    expect(await verifyClaims(method, {})).toEqual({
      subject: 'user-1',
      email: 'user@example.com',
    });
  });

  test.each([
    ['the wrong audience', { aud: 'another-app' }],
    ['the wrong issuer', { iss: otherProvider.issuer }],
    ['a past expiry', { exp: Date.now() / 1000 - 60 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('is refused with %s', (_description, changedClaims) =>
    expectErrorCode(verifyClaims(method, changedClaims), 'invalid_identity_token')
  );

  test('is refused with the wrong key', () =>
    expectErrorCode(verifyClaims(method, {}, otherProvider), 'invalid_identity_token'));

  test('is refused when it is not a JWT', () =>
    expectErrorCode(
      method.verifyToken({ identityToken: 'a.b.c', nonce: NONCE }),
      'invalid_identity_token'
    ));

  test.each([false, 'false'])('gives no email with email_verified %j', async isVerified => {
    expect((await verifyClaims(method, { email_verified: isVerified })).email).toBeUndefined();
  });
});

test.each([APPLE, ORGANIZATION])('a token of $name is refused with the wrong nonce', method =>
  expectErrorCode(verifyClaims(method, { nonce: 'another-nonce' }), 'invalid_identity_token')
);

test("Apple's nonce cannot be omitted", async () => {
  const identityToken = await provider.signToken({ ...USER_CLAIMS, ...APPLE.claims });
  await expectErrorCode(verifier.verifyAppleToken({ identityToken }), 'invalid_request');
});

test.each([
  { ...GOOGLE, expectedEmail: undefined },
  { ...ORGANIZATION, expectedEmail: 'user@example.com' },
])('without email_verified, a token of $name gives the email $expectedEmail', async method => {
  const identity = await verifyClaims(method, { email_verified: undefined });
  expect(identity.email).toBe(method.expectedEmail);
});

test('an issuer without a discovery document is reported as unavailable', async () => {
  const issuer = `${provider.issuer}/missing`;
  const identityToken = await provider.signToken({ iss: issuer });
  await expectErrorCode(
    verifier.verifyOrganizationToken({ identityToken }, { ...organization, issuer }),
    'identity_provider_unavailable'
  );
});

test.each(['verifyAppleToken', 'verifyGoogleToken'])('%s refuses without a client id', name =>
  expectErrorCode(
    createIdentityVerifier({}, KEY_SET_URLS)[name]({ identityToken: 'a.b.c', nonce: NONCE }),
    'method_not_configured'
  )
);
