import { range } from 'es-toolkit';
import { afterAll, describe, expect, test, vi } from 'vitest';

import {
  createTestEmail,
  sendApiRequest,
  TEST_PASSWORD,
} from '../../../../tests/support/testClient';
import { startTestServer } from '../../../../tests/support/testServer';
import { NOW } from '../db/columns';
import { emailCodes } from '../db/tables/credentials';
import { RATE_LIMITS } from './rateLimiter';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database, mailer } = server.dependencies;

const NEW_PASSWORD = 'new-password-1';

const postJson = (path, body) => sendApiRequest('POST', server.url + path, body);
const getLastCode = () => server.mailLines.at(-1).match(/code is (\d+)/)[1];
const changeFirstDigit = code => ((Number(code[0]) + 1) % 10) + code.slice(1);

/** Each flow mails a code to a client, and submits a code for that client. */
const VERIFICATION = {
  name: 'email verification',
  requestCode: client => client.sendRequest('POST', '/auth/email-verification/code'),
  submitCode: (client, code) => client.sendRequest('POST', '/auth/email-verification', { code }),
};
const RESET = {
  name: 'password reset',
  requestCode: ({ profile: { email } }) => postJson('/auth/password-reset/code', { email }),
  submitCode: ({ profile: { email } }, code) =>
    postJson('/auth/password-reset', { email, code, password: NEW_PASSWORD, deviceName: 'Phone' }),
};

async function startFlow(flow) {
  const client = await server.signIn();
  await flow.requestCode(client);
  return { client, code: getLastCode() };
}

describe.each([VERIFICATION, RESET])('$name', flow => {
  test('verifies the email of the same Profile', async () => {
    const { client, code } = await startFlow(flow);
    expect((await flow.submitCode(client, code)).body.profile).toMatchObject({
      id: client.profile.id,
      emailVerifiedAt: expect.any(String),
    });
  });

  test('accepts a code once', async () => {
    const { client, code } = await startFlow(flow);
    await flow.submitCode(client, code);
    expect((await flow.submitCode(client, code)).body.error.code).toBe('invalid_code');
  });

  test('refuses an expired code', async () => {
    const { client, code } = await startFlow(flow);
    await database.update(emailCodes).set({ expiresAt: NOW });
    expect((await flow.submitCode(client, code)).body.error.code).toBe('invalid_code');
  });

  test("refuses another account's code", async () => {
    const { code } = await startFlow(flow);
    expect((await flow.submitCode(await server.signIn(), code)).body.error.code).toBe(
      'invalid_code'
    );
  });

  test('refuses the right code after too many wrong ones', async () => {
    const { client, code } = await startFlow(flow);
    await Promise.all(
      range(RATE_LIMITS.wrongCode.perEmail).map(() =>
        flow.submitCode(client, changeFirstDigit(code))
      )
    );
    expect((await flow.submitCode(client, code)).body.error.code).toBe('rate_limited');
  });

  test('mails a limited number of codes', async () => {
    const client = await server.signIn();
    await Promise.all(range(20).map(() => flow.requestCode(client)));
    expect(server.mailLines.filter(line => line.includes(client.profile.email))).toHaveLength(
      RATE_LIMITS.codeRequest.perEmail
    );
  });

  test('reports a failed delivery', async () => {
    vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('Connection refused'));
    expect((await flow.requestCode(await server.signIn())).body.error.code).toBe(
      'mail_unavailable'
    );
  });
});

test('deleting and recreating an account does not reset its code limit', async () => {
  const client = await server.signIn();
  const { email } = client.profile;
  await Promise.all(
    range(RATE_LIMITS.codeRequest.perEmail).map(() => VERIFICATION.requestCode(client))
  );
  await client.fetchJson('DELETE', '/account', { confirmationEmail: email });
  expect((await VERIFICATION.requestCode(await server.signIn(email))).status).toBe(429);
});

test('a verification code does not reset the password', async () => {
  const { client, code } = await startFlow(VERIFICATION);
  expect((await RESET.submitCode(client, code)).body.error.code).toBe('invalid_code');
});

test.each([
  [NEW_PASSWORD, 200],
  [TEST_PASSWORD, 401],
])('after a reset, a sign-in with %s has HTTP status %i', async (password, expectedStatus) => {
  const { client, code } = await startFlow(RESET);
  await RESET.submitCode(client, code);
  const credentials = { email: client.profile.email, password, deviceName: 'Phone' };
  expect((await postJson('/auth/password', credentials)).status).toBe(expectedStatus);
});

test('a reset signs out the other devices', async () => {
  const { client, code } = await startFlow(RESET);
  await RESET.submitCode(client, code);
  expect((await client.sendRequest('GET', '/account')).status).toBe(401);
});

test('a reset request for an unknown email succeeds and mails nothing', async () => {
  const email = createTestEmail();
  expect((await postJson('/auth/password-reset/code', { email })).status).toBe(204);
  expect(server.mailLines.join()).not.toContain(email);
});
