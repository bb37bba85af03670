import { randomUUID } from 'node:crypto';

import { countBy, range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createTestEmail, TEST_PASSWORD } from '../../../../tests/support/testClient';
import { startTestServer } from '../../../../tests/support/testServer';
import { rateLimits } from '../db/tables/credentials';
import { startApi } from '../startApi';
import { RATE_LIMITS } from './rateLimiter';

// Hundreds of argon2 hashes would only slow these tests.
const passwordVerifier = {
  hashPassword: async password => password,
  verifyPassword: async (passwordHash, password) => passwordHash === password,
};
const server = await startTestServer({ adapters: { passwordVerifier }, hasWorker: false });
afterAll(server.stop);
const { database } = server.dependencies;
const { perEmail, perAddress } = RATE_LIMITS.wrongPassword;

async function getSignInStatus({
  email,
  password = TEST_PASSWORD,
  address = randomUUID(),
  url = server.url,
}) {
  const response = await fetch(`${url}/auth/password`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': address },
    body: JSON.stringify({ email, password, deviceName: 'Phone' }),
  });
  await response.text();
  return response.status;
}

/** Sends the sign-ins in parallel and counts their responses by HTTP status. */
async function countStatuses(signIns) {
  return countBy(await Promise.all(signIns.map(getSignInStatus)), status => status);
}

const createAccount = async () => (await server.signIn()).profile.email;
const buildWrongSignIns = (count, fields) =>
  range(count).map(() => ({ ...fields, password: 'wrong-password' }));

test('parallel requests to two API instances share one limit', async () => {
  const secondApi = await startApi(server.dependencies);
  onTestFinished(secondApi.stop);
  const email = await createAccount();
  const signIns = [server.url, secondApi.url].flatMap(url => buildWrongSignIns(20, { email, url }));
  expect(await countStatuses(signIns)).toEqual({ 401: perEmail, 429: 40 - perEmail });
});

test('over the limit, the right password is refused too', async () => {
  const email = await createAccount();
  await countStatuses(buildWrongSignIns(perEmail, { email }));
  expect(await getSignInStatus({ email })).toBe(429);
});

test('the limit ends with its window', async () => {
  const email = await createAccount();
  await countStatuses(buildWrongSignIns(perEmail, { email }));
  await database.update(rateLimits).set({ expire: Date.now() });
  expect(await getSignInStatus({ email })).toBe(200);
});

test('failures from one address are limited across accounts', async () => {
  const address = '192.0.2.1';
  const emails = await Promise.all(range(perAddress / perEmail).map(createAccount));
  await countStatuses(emails.flatMap(email => buildWrongSignIns(perEmail, { email, address })));
  expect(await getSignInStatus({ email: await createAccount(), address })).toBe(429);
});

test('parallel successful sign-ins are not limited', async () => {
  const email = await createAccount();
  const signIns = range(perAddress + 1).map(() => ({ email, address: '192.0.2.2' }));
  expect(await countStatuses(signIns)).toEqual({ 200: signIns.length });
});

test('new accounts from one address are not limited', async () => {
  const signIns = range(perAddress + 1).map(() => ({
    email: createTestEmail(),
    address: '192.0.2.3',
  }));
  expect(await countStatuses(signIns)).toEqual({ 200: signIns.length });
});
