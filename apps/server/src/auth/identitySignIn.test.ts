import { hash, randomUUID } from 'node:crypto';

import { range, uniq } from 'es-toolkit';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestDomain, seedOrganization } from '../../../../tests/support/seedOrganization';
import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import {
  createTestClient,
  createTestEmail,
  sendApiRequest,
} from '../../../../tests/support/testClient';
import { startTestIdentityProvider } from '../../../../tests/support/testIdentityProvider';
import { startTestServer } from '../../../../tests/support/testServer';
import { createIdentityVerifier } from '../adapters/identity/identityVerifier';

const CLIENT_ID = 'quotepin';
const provider = await startTestIdentityProvider();
const identityVerifier = createIdentityVerifier(
  { APPLE_CLIENT_ID: CLIENT_ID, GOOGLE_WEB_CLIENT_ID: CLIENT_ID },
  { apple: provider.keySetUrl, google: provider.keySetUrl }
);
const server = await startTestServer({ adapters: { identityVerifier }, hasWorker: false });
afterAll(provider.stop);
afterAll(server.stop);
const { database } = server.dependencies;

/** Returns a client, or throws the error code of the refusal. */
async function signInWithToken(path, claims, fields) {
  const identityToken = await provider.signToken({
    aud: CLIENT_ID,
    email_verified: true,
    ...claims,
  });
  const { body } = await sendApiRequest('POST', server.url + path, {
    identityToken,
    deviceName: 'Phone',
    ...fields,
  });
  if (body.error) throw new Error(body.error.code);
  return createTestClient(server.url, body);
}

const signInWithGoogle = claims =>
  signInWithToken('/auth/google', { iss: 'accounts.google.com', ...claims });
const signInWithApple = (claims, fields) =>
  signInWithToken(
    '/auth/apple',
    { iss: 'https://appleid.apple.com', nonce: hash('sha256', 'nonce'), ...claims },
    { nonce: 'nonce', ...fields }
  );
const signInWithOrganization = (email, claims) =>
  signInWithToken('/auth/organization', { email, ...claims }, { email });
const addOrganization = domain =>
  seedOrganization(server, { domain, issuer: provider.issuer, clientId: CLIENT_ID });

async function verifyEmail(client) {
  await client.fetchJson('POST', '/auth/email-verification/code');
  const [, code] = server.mailLines.at(-1).match(/code is (\d+)/);
  await client.fetchJson('POST', '/auth/email-verification', { code });
}

test('a first sign-in creates a verified Profile with the name that Apple reported', async () => {
  const email = createTestEmail();
  const { profile } = await signInWithApple({ email }, { displayName: 'Test User' });
  expect(profile).toMatchObject({
    email,
    displayName: 'Test User',
    emailVerifiedAt: expect.any(String),
  });
});

test('a subject keeps its Profile when its email changes', async () => {
  const sub = randomUUID();
  const { profile } = await signInWithGoogle({ sub, email: createTestEmail() });
  expect((await signInWithGoogle({ sub, email: createTestEmail() })).profile.id).toBe(profile.id);
});

test('the same subject at another provider is another user', async () => {
  const sub = randomUUID();
  const { profile } = await signInWithGoogle({ sub, email: createTestEmail() });
  expect((await signInWithApple({ sub, email: createTestEmail() })).profile.id).not.toBe(
    profile.id
  );
});

test('parallel first sign-ins create one Profile', async () => {
  const claims = { sub: randomUUID(), email: createTestEmail() };
  const clients = await Promise.all(range(5).map(() => signInWithGoogle(claims)));
  expect(uniq(clients.map(client => client.profile.id))).toHaveLength(1);
});

test('an email that both sides verified links the accounts', async () => {
  const client = await server.signIn();
  await verifyEmail(client);
  expect((await signInWithGoogle({ email: client.profile.email })).profile.id).toBe(
    client.profile.id
  );
});

test('an email that the provider has not verified links nothing', async () => {
  const client = await server.signIn();
  await verifyEmail(client);
  await expect(
    signInWithGoogle({ email: client.profile.email, email_verified: false })
  ).rejects.toThrow('invalid_identity_token');
});

test('deleting an account frees its identity at once', async () => {
  const claims = { sub: randomUUID(), email: createTestEmail() };
  const client = await signInWithGoogle(claims);
  await client.fetchJson('DELETE', '/account', { confirmationEmail: claims.email });
  expect((await signInWithGoogle(claims)).profile.id).not.toBe(client.profile.id);
});

describe("someone who registered another person's email without verifying it", () => {
  async function signInBothUsers() {
    const email = createTestEmail();
    return {
      email,
      registrant: await server.signIn(email),
      owner: await signInWithGoogle({ email }),
    };
  }

  test('gets nothing when that person signs in with Google', async () => {
    const { email, registrant, owner } = await signInBothUsers();
    const { file } = await seedReadyFile(database, owner.profile.id, ['Yes.']);
    for (const client of [registrant, await server.signIn(email)])
      expect((await client.sendRequest('GET', `/files/${file.id}`)).status).toBe(404);
  });

  test('keeps their own recordings', async () => {
    const { email, registrant } = await signInBothUsers();
    const { file } = await seedReadyFile(database, registrant.profile.id, ['Yes.']);
    const client = await server.signIn(email);
    expect((await client.sendRequest('GET', `/files/${file.id}`)).status).toBe(200);
  });

  test('cannot verify the email afterwards', async () => {
    const { registrant } = await signInBothUsers();
    await expect(verifyEmail(registrant)).rejects.toThrow('email_in_use');
  });
});

describe('an organization', () => {
  /** Creates a verified account with a password, and then the organization of its domain. */
  async function addOrganizationAfterAccount() {
    const domain = createTestDomain();
    const client = await server.signIn(`member@${domain}`);
    await verifyEmail(client);
    return { client, email: client.profile.email, organization: await addOrganization(domain) };
  }

  test('is found by the domain of an email', async () => {
    const { domain } = await addOrganization(createTestDomain());
    const { body } = await sendApiRequest('POST', `${server.url}/auth/organization/provider`, {
      email: `member@${domain.toUpperCase()}`,
    });
    expect(body).toEqual({ issuer: provider.issuer, clientId: CLIENT_ID });
  });

  test('makes a verified account of its domain a member', async () => {
    const { client, email, organization } = await addOrganizationAfterAccount();
    expect((await signInWithOrganization(email)).profile).toMatchObject({
      id: client.profile.id,
      orgId: organization.id,
    });
  });

  test('ends the sessions that a member opened with a password', async () => {
    const { client, email } = await addOrganizationAfterAccount();
    await signInWithOrganization(email);
    expect((await client.sendRequest('GET', '/account')).status).toBe(401);
  });

  test.each(['sub.', 'not-'])('is not trusted for its domain with the prefix %s', async prefix => {
    const { domain } = await addOrganization(createTestDomain());
    await expect(
      signInWithOrganization(`member@${domain}`, { email: `member@${prefix}${domain}` })
    ).rejects.toThrow('invalid_identity_token');
  });

  test.each([
    ['a password', email => server.signIn(email)],
    ['a new account', email => server.signIn(`new-${email}`)],
    ['Google', email => signInWithGoogle({ email })],
    ['Apple', email => signInWithApple({ email })],
    [
      'a password reset',
      (email, client) => client.fetchJson('POST', '/auth/password-reset/code', { email }),
    ],
  ])('cannot be bypassed with %s', async (_description, signIn) => {
    const { client, email } = await addOrganizationAfterAccount();
    await expect(signIn(email, client)).rejects.toThrow('organization_sign_in_required');
  });

  test('cannot be bypassed with a linked identity whose email has changed', async () => {
    const domain = createTestDomain();
    const sub = randomUUID();
    await signInWithGoogle({ sub, email: `member@${domain}` });
    await addOrganization(domain);
    await expect(signInWithGoogle({ sub, email: createTestEmail() })).rejects.toThrow(
      'organization_sign_in_required'
    );
  });

  test('leaves an earlier unverified account its password, and no membership', async () => {
    const domain = createTestDomain();
    const { profile } = await server.signIn(`member@${domain}`);
    await addOrganization(domain);
    await signInWithOrganization(profile.email);
    expect((await server.signIn(profile.email)).profile).toMatchObject({
      id: profile.id,
      orgId: null,
    });
  });
});
