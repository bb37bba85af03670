import { MAX_VOCABULARY_TERM_COUNT, MAX_VOCABULARY_TERM_LENGTH } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, test, vi } from 'vitest';

import { signInMember } from '../../../../tests/support/seedOrganization';
import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { createTestEmail } from '../../../../tests/support/testClient';
import { startTestServer } from '../../../../tests/support/testServer';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { NOW } from '../db/columns';
import { devices } from '../db/tables/devices';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database, notifications } = server.dependencies;

test("a member's account has the organization's standards and retention", async () => {
  const fields = { name: 'Example Legal', complianceStandards: ['CJIS'], retentionDays: 90 };
  const member = await signInMember(server, fields);
  const { organization } = await member.fetchJson('GET', '/account');
  expect(organization).toEqual({ id: member.profile.orgId, ...fields });
});

describe('PATCH /account', () => {
  test('syncs the vocabulary to the other devices', async () => {
    const client = await server.signIn();
    const otherDevice = await server.signIn(client.profile.email);
    const { cursor } = await otherDevice.fetchJson('GET', '/sync');
    await client.fetchJson('PATCH', '/account', { vocabulary: [' voir dire ', 'Łódź'] });
    const { account } = await otherDevice.fetchJson('GET', `/sync?cursor=${cursor}`);
    expect(account.profile.vocabulary).toEqual(['voir dire', 'Łódź']);
  });

  test('keeps a field that the request omits', async () => {
    const client = await server.signIn();
    await client.fetchJson('PATCH', '/account', { displayName: 'Test User' });
    const { profile } = await client.fetchJson('PATCH', '/account', {});
    expect(profile.displayName).toBe('Test User');
  });

  test('ignores the fields that a user may not change', async () => {
    const client = await server.signIn();
    const changes = { plan: 'pro', email: createTestEmail() };
    expect((await client.fetchJson('PATCH', '/account', changes)).profile).toEqual(client.profile);
  });

  test.each([
    ['a blank name', { displayName: ' ' }],
    ['too many terms', { vocabulary: range(MAX_VOCABULARY_TERM_COUNT + 1).map(String) }],
    ['too long a term', { vocabulary: ['a'.repeat(MAX_VOCABULARY_TERM_LENGTH + 1)] }],
  ])('refuses %s', async (_description, changes) => {
    const client = await server.signIn();
    expect((await client.sendRequest('PATCH', '/account', changes)).status).toBe(400);
  });
});

describe('devices', () => {
  const listDevices = async client => (await client.fetchJson('GET', '/account/devices')).devices;
  const getDevicePath = async client => `/account/devices/${(await listDevices(client))[0].id}`;

  test("the list has the account's devices, with the calling one first", async () => {
    const client = await server.signIn();
    await server.signIn(client.profile.email);
    expect((await listDevices(client)).map(device => device.isCurrent)).toEqual([true, false]);
  });

  test("a remote sign-out wakes and refuses the device's waiting sync", async () => {
    const client = await server.signIn();
    const lostDevice = await server.signIn(client.profile.email);
    const { cursor } = await lostDevice.fetchJson('GET', '/sync');
    const waitForValue = vi.spyOn(notifications, 'waitForValue');
    const waitingSync = lostDevice.sendRequest('GET', `/sync?cursor=${cursor}`);
    await waitUntil(() => waitForValue.mock.calls.length > 0);

    await client.fetchJson('DELETE', await getDevicePath(lostDevice));

    expect((await waitingSync).body.error.code).toBe('invalid_token');
    // A wait that times out resolves to undefined.
    expect(waitForValue).toHaveResolvedWith(expect.anything());
  });

  test("another user's device cannot be signed out", async () => {
    const client = await server.signIn();
    const devicePath = await getDevicePath(await server.signIn());
    expect((await client.sendRequest('DELETE', devicePath)).status).toBe(404);
  });
});

describe('DELETE /account', () => {
  const deleteAccount = client =>
    client.fetchJson('DELETE', '/account', { confirmationEmail: client.profile.email });

  test('refuses another email as the confirmation', async () => {
    const client = await server.signIn();
    const { body } = await client.sendRequest('DELETE', '/account', {
      confirmationEmail: createTestEmail(),
    });
    expect(body.error.code).toBe('confirmation_mismatch');
  });

  test('frees the email for an empty account before the purge runs', async () => {
    const client = await server.signIn();
    await seedReadyFile(database, client.profile.id, ['Yes.']);
    await deleteAccount(client);
    const newClient = await server.signIn(client.profile.email);
    expect((await newClient.fetchJson('GET', '/sync')).changes).toEqual({});
  });

  test('answers account_deleted to another device whose access token has expired', async () => {
    const client = await server.signIn();
    const otherDevice = await server.signIn(client.profile.email);
    await deleteAccount(client);
    await database
      .update(devices)
      .set({ accessTokenExpiresAt: NOW })
      .where(eq(devices.ownerId, client.profile.id));
    expect((await otherDevice.sendRequest('GET', '/sync')).body.error.code).toBe('account_deleted');
  });
});
