import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { signInMember } from '../../../../tests/support/seedOrganization';
import { sendApiRequest } from '../../../../tests/support/testClient';
import { startTestServer } from '../../../../tests/support/testServer';
import { NOW } from '../db/columns';
import { devices } from '../db/tables/devices';
import { MEMBER_SESSION_LIFETIME_DAYS } from './deviceTokens';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database } = server.dependencies;

const sendRefresh = ({ refreshToken }) =>
  sendApiRequest('POST', `${server.url}/auth/refresh`, { refreshToken });
const requestAccount = ({ accessToken }) =>
  sendApiRequest('GET', `${server.url}/account`, undefined, accessToken);
const updateDevice = (client, changes) =>
  database.update(devices).set(changes).where(eq(devices.ownerId, client.profile.id));
const setSessionAge = (client, dayCount) =>
  updateDevice(client, { createdAt: sql`now() - make_interval(days => ${dayCount})` });

test('an expired access token is refused', async () => {
  const client = await server.signIn();
  await updateDevice(client, { accessTokenExpiresAt: NOW });
  expect((await requestAccount(client)).body.error.code).toBe('invalid_token');
});

test('a refresh replaces the access token', async () => {
  const client = await server.signIn();
  const { body: tokens } = await sendRefresh(client);
  expect((await requestAccount(tokens)).status).toBe(200);
  expect((await requestAccount(client)).status).toBe(401);
});

test('a refresh token still works after two lost responses', async () => {
  const client = await server.signIn();
  await sendRefresh(client);
  await sendRefresh(client);
  const { body: tokens } = await sendRefresh(client);
  expect((await requestAccount(tokens)).status).toBe(200);
});

test('a refresh token is refused once its successor has been used', async () => {
  const client = await server.signIn();
  const { body: tokens } = await sendRefresh(client);
  await sendRefresh(tokens);
  expect((await sendRefresh(client)).body.error.code).toBe('invalid_token');
});

test('a refresh token is refused after a sign-out', async () => {
  const client = await server.signIn();
  await client.fetchJson('POST', '/auth/sign-out');
  expect((await sendRefresh(client)).body.error.code).toBe('invalid_token');
});

test.each(['accessToken', 'refreshToken'])('the database does not hold the %s', async name => {
  const client = await server.signIn();
  expect(JSON.stringify(await database.select().from(devices))).not.toContain(client[name]);
});

test.each([
  [MEMBER_SESSION_LIFETIME_DAYS - 1, 200],
  [MEMBER_SESSION_LIFETIME_DAYS + 1, 401],
])(
  "%i days after a member's sign-in, a refresh has HTTP status %i",
  async (dayCount, expectedStatus) => {
    const member = await signInMember(server);
    await setSessionAge(member, dayCount);
    expect((await sendRefresh(member)).status).toBe(expectedStatus);
  }
);

test('a session outside an organization does not expire', async () => {
  const client = await server.signIn();
  await setSessionAge(client, 400);
  expect((await sendRefresh(client)).status).toBe(200);
});
