import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../../tests/support/testServer';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { minuteCharges } from '../db/tables/usage';
import { reserveAnalysisRun, reserveMinutes } from './usageLedger';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database } = server.dependencies;

async function createOwner() {
  const client = await server.signIn();
  const ownerId = client.profile.id;
  return {
    ownerId,
    chargeFile: (fileId, minutes) =>
      runOwnerTransaction(database, ownerId, transaction =>
        reserveMinutes(transaction, fileId, minutes)
      ),
    chargeAnalysis: () =>
      runOwnerTransaction(database, ownerId, transaction =>
        reserveAnalysisRun(transaction, randomUUID())
      ),
    fetchUsage: async () => (await client.fetchJson('GET', '/account')).usage,
  };
}

test('a file is charged only for the minutes that the ledger does not cover', async () => {
  const { chargeFile, fetchUsage } = await createOwner();
  const fileId = randomUUID();
  for (const minutes of [3, 5, 5, 4]) await chargeFile(fileId, minutes);
  expect((await fetchUsage()).machineMinutes).toBe(5);
});

test("a file's minutes from an earlier month are not charged again", async () => {
  const { ownerId, chargeFile, fetchUsage } = await createOwner();
  const fileId = randomUUID();
  await database.insert(minuteCharges).values({ ownerId, fileId, month: '2020-01', minutes: 40 });
  await chargeFile(fileId, 42);
  expect((await fetchUsage()).machineMinutes).toBe(2);
});

test('a reservation past the limit is refused', async () => {
  const { chargeFile } = await createOwner();
  await chargeFile(randomUUID(), 44);
  expect(await chargeFile(randomUUID(), 2)).toBe(false);
});

test('concurrent analyses stop at the 5 runs of the free plan', async () => {
  const { chargeAnalysis, fetchUsage } = await createOwner();
  await Promise.all(Array.from({ length: 8 }, chargeAnalysis));
  expect((await fetchUsage()).analysisRuns).toBe(5);
});
