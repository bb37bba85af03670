import { range, uniq } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import {
  createTestEmail,
  sendApiRequest,
  TEST_PASSWORD,
} from '../../../../tests/support/testClient';
import { startTestServer } from '../../../../tests/support/testServer';
import { getProfile } from '../account/getAccount';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

const sendSignIn = fields =>
  sendApiRequest('POST', `${server.url}/auth/password`, {
    email: createTestEmail(),
    password: TEST_PASSWORD,
    deviceName: 'Phone',
    ...fields,
  });

test('the first sign-in creates an unverified Profile on the free plan', async () => {
  const email = createTestEmail();
  expect((await sendSignIn({ email })).body.profile).toMatchObject({
    email,
    emailVerifiedAt: null,
    plan: 'free',
  });
});

test('the case of an email and the spaces around it do not matter', async () => {
  const { profile } = await server.signIn();
  const { body } = await sendSignIn({ email: ` ${profile.email.toUpperCase()} ` });
  expect(body.profile.id).toBe(profile.id);
});

test('a wrong password is refused', async () => {
  const { profile } = await server.signIn();
  const { body } = await sendSignIn({ email: profile.email, password: 'wrong-password' });
  expect(body.error.code).toBe('invalid_credentials');
});

test('a password matches in either Unicode normal form', async () => {
  const email = createTestEmail();
  await sendSignIn({ email, password: 'contraseña'.normalize('NFC') });
  expect((await sendSignIn({ email, password: 'contraseña'.normalize('NFD') })).status).toBe(200);
});

test('canCreateAccount false refuses an unknown email', async () => {
  expect((await sendSignIn({ canCreateAccount: false })).body.error.code).toBe('account_not_found');
});

test('parallel first sign-ins create one Profile', async () => {
  const email = createTestEmail();
  const clients = await Promise.all(range(5).map(() => server.signIn(email)));
  expect(uniq(clients.map(client => client.profile.id))).toHaveLength(1);
});

test.each([{ email: 'no-domain' }, { password: 'short' }, { deviceName: 'a\0b' }])(
  '%j is an invalid request',
  async fields => {
    expect((await sendSignIn(fields)).body.error.code).toBe('invalid_request');
  }
);

test('the password is stored as an argon2id hash', async () => {
  const { profile } = await server.signIn();
  const { passwordHash } = await getProfile(server.dependencies.database, profile.id);
  expect(passwordHash).toMatch(/^\$argon2id\$/);
});

test('the log has the route of a sign-in, but no email, password or token', async () => {
  const client = await server.signIn();
  await client.fetchJson('GET', '/account');
  const log = server.logLines.join('');
  expect(log).toContain('/auth/password');
  for (const secret of [
    client.profile.email,
    TEST_PASSWORD,
    client.accessToken,
    client.refreshToken,
  ])
    expect(log).not.toContain(secret);
});
