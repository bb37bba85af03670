import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { createSpeechFile } from '../../../../tests/support/mediaFixtures';
import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { orderReview, seedReviewOrder } from '../../../../tests/support/seedReviewOrder';
import { startTestServer } from '../../../../tests/support/testServer';
import { runTranscriptionJobs, uploadMedia } from '../../../../tests/support/transcriptionHarness';
import { setOrderStatus } from './orderRows';
import { recordPayment } from './payments';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database } = server.dependencies;

const postOrder = (client, fields) =>
  client.sendRequest('POST', '/review-orders', { id: randomUUID(), ...fields });

async function seedFile(fields) {
  const client = await server.signIn();
  const { file } = await seedReadyFile(database, client.profile.id, ['Hello.'], fields);
  return { client, fileId: file.id };
}

test("the price comes from the decoded duration, not from the client's", async () => {
  const { client, id } = await uploadMedia(server, await createSpeechFile(61, 'wav'), {
    durationSec: 1,
  });
  await runTranscriptionJobs(server);
  expect(await client.fetchJson('GET', `/files/${id}/review-quote`)).toMatchObject({
    minutes: 2,
    amountCents: 300,
    currency: 'USD',
  });
});

test('an order that claims to be paid is quoted at the full price', async () => {
  const { client, fileId } = await seedFile({ durationSec: 600 });
  const { body } = await postOrder(client, {
    fileId,
    status: 'paid',
    paymentRef: 'paid',
    amountCents: 1,
  });
  expect(body.order).toMatchObject({ status: 'quoted', paymentRef: null, amountCents: 1500 });
});

test.each([
  ['not decoded yet', { status: 'uploaded' }],
  ['in the trash', { deletedAt: new Date().toISOString() }],
])('a file that is %s cannot be ordered', async (_name, fields) => {
  const { client, fileId } = await seedFile(fields);
  expect((await postOrder(client, { fileId })).body.error.code).toBe('file_not_reviewable');
});

test('concurrent requests open one order for a file', async () => {
  const { client, fileId } = await seedFile();
  const responses = await Promise.all([1, 2, 3].map(() => postOrder(client, { fileId })));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
});

test('a repeated request returns the order in its current state', async () => {
  const { client, fileId, orderId } = await seedReviewOrder(server);
  await recordPayment(database, orderId, 'transfer 1');
  expect((await postOrder(client, { id: orderId, fileId })).body.order.status).toBe('paid');
});

test('a file can be ordered again after its order failed', async () => {
  const { client, fileId, orderId } = await seedReviewOrder(server);
  await setOrderStatus(database, orderId, 'failed');
  expect((await postOrder(client, { fileId })).body.order.status).toBe('quoted');
});

test('a cancelled quote reaches other devices as a tombstone', async () => {
  const { client, orderId } = await seedReviewOrder(server);
  const { cursor } = await client.fetchJson('GET', '/sync');
  await client.fetchJson('DELETE', `/review-orders/${orderId}`);
  const { changes } = await client.fetchJson('GET', `/sync?cursor=${cursor}`);
  expect(changes.tombstones).toMatchObject([{ entity: 'reviewOrders', id: orderId }]);
});

test('a replayed request does not restore a cancelled quote', async () => {
  const { client, fileId, orderId } = await seedReviewOrder(server);
  await client.fetchJson('DELETE', `/review-orders/${orderId}`);
  expect((await postOrder(client, { id: orderId, fileId })).status).toBe(404);
});

test('a paid order cannot be cancelled', async () => {
  const { client, orderId } = await seedReviewOrder(server);
  await recordPayment(database, orderId, 'transfer 1');
  const { body } = await client.sendRequest('DELETE', `/review-orders/${orderId}`);
  expect(body.error.code).toBe('invalid_order_status');
});

test('a new order cannot take the id of a paid order whose file was purged', async () => {
  const { client, orderId, purgeFile } = await seedReviewOrder(server);
  await recordPayment(database, orderId, 'transfer 1');
  await purgeFile();
  const { file } = await seedReadyFile(database, client.profile.id, ['Hello.']);
  expect((await postOrder(client, { id: orderId, fileId: file.id })).status).toBe(404);
});

test("another user's file and order are not found", async () => {
  const owner = await seedFile();
  const { orderId } = await orderReview(owner.client, owner.fileId);
  const { client, fileId } = await seedFile();
  const responses = await Promise.all([
    client.sendRequest('GET', `/files/${owner.fileId}/review-quote`),
    client.sendRequest('GET', `/review-orders/${orderId}`),
    client.sendRequest('DELETE', `/review-orders/${orderId}`),
    postOrder(client, { fileId: owner.fileId }),
    postOrder(client, { id: orderId, fileId }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});
