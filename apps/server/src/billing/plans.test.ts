import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { countBy } from 'es-toolkit';
import { afterAll, expect, test } from 'vitest';

import { CONTRACT_CLIP_PATH } from '../../../../tests/support/mediaFixtures';
import { startTestServer } from '../../../../tests/support/testServer';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { parseSettings } from '../parseSettings';
import { reserveMinutes } from '../usage/usageLedger';
import { setPlan } from './plans';
import { billingSettingsSchema } from './settings';

/** Ten files are decoded, which takes long on a loaded machine. */
const RACE_TEST_OPTIONS = { timeout: 300_000 };

const server = await startTestServer({
  environment: { PRO_PRICE_CENTS: '900', BILLING_CURRENCY: 'eur' },
});
afterAll(server.stop);
const clipBytes = await readFile(CONTRACT_CLIP_PATH);

const requestPro = (client, fields) =>
  client.fetchJson('PUT', '/billing/plan-request', { plan: 'pro', ...fields });

/** Starts 1-minute uploads while minutes are left, then completes all of them at once. */
async function raceUploads(client, uploadCount) {
  const fileIds = Array.from({ length: uploadCount }, () => randomUUID());
  for (const id of fileIds) {
    await client.startUpload({ id, sizeBytes: clipBytes.length });
    await client.fetchJson('PUT', `/files/${id}/parts/1`, clipBytes);
  }
  await Promise.all(fileIds.map(id => client.fetchJson('POST', `/files/${id}/complete`)));
  const files = [];
  for (const id of fileIds) files.push(await client.waitForTranscription(id));
  return files;
}

async function signInWithUsedMinutes(minutes) {
  const client = await server.signIn();
  await runOwnerTransaction(server.dependencies.database, client.profile.id, transaction =>
    reserveMinutes(transaction, randomUUID(), minutes)
  );
  return client;
}

test('ten uploads race for the last 3 minutes and the limit holds', RACE_TEST_OPTIONS, async () => {
  const client = await signInWithUsedMinutes(42);
  const files = await raceUploads(client, 10);
  expect(countBy(files, file => file.status)).toEqual({ ready: 3, uploaded: 7 });
  expect((await client.fetchJson('GET', '/account')).usage.machineMinutes).toBe(45);
});

test('setPlan continues a file that waited at the limit', async () => {
  const client = await signInWithUsedMinutes(44);
  const { id } = (await raceUploads(client, 2)).find(file => file.isWaitingForMinutes);
  await setPlan(server.dependencies, client.profile.id, 'pro');
  await expect
    .poll(() => client.fetchJson('GET', `/files/${id}`))
    .toMatchObject({ file: { status: 'ready' } });
});

test('a client that claims to have paid stays on the free plan', async () => {
  const client = await server.signIn();
  await requestPro(client, { status: 'paid', paymentRef: 'paid' });
  await client.fetchJson('PATCH', '/account', { plan: 'pro' });
  expect((await client.fetchJson('GET', '/account')).profile.plan).toBe('free');
});

test('a plan request is safe to repeat', async () => {
  const client = await server.signIn();
  await requestPro(client);
  expect(await requestPro(client)).toEqual({ plan: 'free', requestedPlan: 'pro' });
});

test.each(['pro', 'free'])('setting the plan to %s closes the request', async plan => {
  const client = await server.signIn();
  await requestPro(client);
  await setPlan(server.dependencies, client.profile.id, plan);
  expect(await client.fetchJson('GET', '/billing/entitlement')).toEqual({
    plan,
    requestedPlan: null,
  });
});

test('a request for the current plan is not recorded', async () => {
  const client = await server.signIn();
  await setPlan(server.dependencies, client.profile.id, 'pro');
  expect(await requestPro(client)).toEqual({ plan: 'pro', requestedPlan: null });
});

test("the plans have the operator's price and currency", async () => {
  const client = await server.signIn();
  const { plans } = await client.fetchJson('GET', '/billing/plans');
  expect(plans).toContainEqual({ id: 'pro', monthlyPriceCents: 900, currency: 'EUR' });
});

test.each(['JPY', 'dollars'])('BILLING_CURRENCY=%s is refused', currency => {
  expect(() => parseSettings(billingSettingsSchema, { BILLING_CURRENCY: currency })).toThrow(
    'with 2 decimal places'
  );
});
