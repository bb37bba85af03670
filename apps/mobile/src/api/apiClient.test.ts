import { eq } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';

import { createNodeDevice } from '../../../../dev/node-device/nodeDevice';
import { startTestServer } from '../../../../tests/support/testServer';
import { devices } from '../../../server/src/db/tables/devices';
import { createApiClient } from './apiClient';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

async function createSignedInApi() {
  const client = await server.signIn();
  const device = createNodeDevice();
  onTestFinished(device.deleteFiles);
  const onSessionRefused = vi.fn();
  const api = createApiClient({
    device,
    serverUrl: server.url,
    tokens: client,
    saveTokens: async () => undefined,
    onSessionRefused,
  });
  const fetchAccount = options =>
    api.sendJson({ method: 'GET', path: '/account', responseSchema: z.unknown(), ...options });
  const expireAccessToken = () =>
    server.dependencies.database
      .update(devices)
      .set({ accessTokenExpiresAt: new Date(0).toISOString() })
      .where(eq(devices.ownerId, client.profile.id));
  return { client, network: device.network, onSessionRefused, fetchAccount, expireAccessToken };
}

test('concurrent requests with an expired token share one refresh', async () => {
  const { network, fetchAccount, expireAccessToken } = await createSignedInApi();
  await expireAccessToken();
  await Promise.all([fetchAccount(), fetchAccount(), fetchAccount()]);
  expect(network.sentRequests.filter(request => request === 'POST /auth/refresh')).toHaveLength(1);
});

test('a lost refresh response does not end the session', async () => {
  const { network, fetchAccount, expireAccessToken } = await createSignedInApi();
  await expireAccessToken();
  network.injectFaults(request => (request === 'POST /auth/refresh' ? 'loseResponse' : undefined));
  await expect(fetchAccount()).rejects.toMatchObject({ code: 'network_unavailable' });
  network.injectFaults(() => undefined);
  await expect(fetchAccount()).resolves.toHaveProperty('profile');
});

test('a refused refresh token is reported', async () => {
  const { client, fetchAccount, onSessionRefused } = await createSignedInApi();
  await client.fetchJson('POST', '/auth/sign-out');
  await fetchAccount().catch(() => undefined);
  expect(onSessionRefused).toHaveBeenCalledWith('invalid_token');
});

test('a stalled request is aborted at its timeout', async () => {
  const { network, fetchAccount } = await createSignedInApi();
  network.injectFaults(() => 'stall');
  await expect(fetchAccount({ timeoutMs: 20 })).rejects.toMatchObject({
    code: 'network_unavailable',
  });
});
