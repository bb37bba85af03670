import { randomUUID } from 'node:crypto';

import { locateCitation } from '@quotepin/core';
import { afterAll, expect, test } from 'vitest';

import { CORRECTED_DRAFT, seedReviewOrder } from '../../../../tests/support/seedReviewOrder';
import { startTestServer } from '../../../../tests/support/testServer';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { deliverOrder } from './deliverOrder';
import { recordPayment } from './payments';

const server = await startTestServer();
afterAll(server.stop);
const { database } = server.dependencies;

const replaceInDraft = (text, replacement) => ({
  ...CORRECTED_DRAFT,
  content: CORRECTED_DRAFT.content.replace(text, replacement),
});

async function seedPaidOrder() {
  const order = await seedReviewOrder(server);
  await recordPayment(database, order.orderId, 'transfer 1');
  return {
    ...order,
    deliverDraft: (draft = CORRECTED_DRAFT) => deliverOrder(database, order.orderId, draft),
  };
}

test('a delivery makes a human transcript at the next version', async () => {
  const { deliverDraft, fetchTranscript } = await seedPaidOrder();
  await deliverDraft();
  const { transcript, segments } = await fetchTranscript();
  expect(transcript).toMatchObject({ kind: 'human', engine: 'review', version: 2 });
  expect(segments[0]).toMatchObject({
    speaker: 'Witness',
    text: 'The contract was signed in March.',
  });
});

test('the machine version is kept', async () => {
  const { client, deliverDraft, fetchTranscript } = await seedPaidOrder();
  const machineVersion = await fetchTranscript();
  await deliverDraft();
  expect(await client.fetchJson('GET', `/transcripts/${machineVersion.transcript.id}`)).toEqual(
    machineVersion
  );
});

test('search finds the delivered text in place of the machine text', async () => {
  const { client, fileId, deliverDraft } = await seedPaidOrder();
  await deliverDraft();
  expect((await client.fetchJson('GET', '/search?q=contract')).results).toMatchObject([{ fileId }]);
  expect((await client.fetchJson('GET', '/search?q=contact')).results).toEqual([]);
});

test('a citation of the machine transcript is located in the delivered one', async () => {
  const { client, fileId, deliverDraft, fetchTranscript } = await seedPaidOrder();
  const id = randomUUID();
  const fetchCitation = async () => (await client.fetchJson('GET', `/analyses/${id}`)).citations[0];
  await client.fetchJson('POST', '/analyses', {
    id,
    mode: 'question',
    fileIds: [fileId],
    prompt: 'When did the police arrive?',
  });
  await waitUntil(fetchCitation);
  await deliverDraft();
  const { segments } = await fetchTranscript();
  expect(locateCitation(await fetchCitation(), segments).segment).toEqual(segments[1]);
});

test('a repeated delivery changes nothing', async () => {
  const { deliverDraft, fetchTranscript } = await seedPaidOrder();
  const [firstOrder, secondOrder] = await Promise.all([deliverDraft(), deliverDraft()]);
  expect(secondOrder).toEqual(firstOrder);
  expect((await fetchTranscript()).transcript.version).toBe(2);
});

test('a second delivery with other content is refused', async () => {
  const { deliverDraft } = await seedPaidOrder();
  await deliverDraft();
  await expect(deliverDraft(replaceInDraft('March', 'May'))).rejects.toThrow('already delivered');
});

test('an unpaid order cannot be delivered', async () => {
  const { orderId } = await seedReviewOrder(server);
  await expect(deliverOrder(database, orderId, CORRECTED_DRAFT)).rejects.toThrow(
    'has status quoted and cannot become delivered'
  );
});

test('a draft that is longer than the audio leaves the order paid', async () => {
  const { deliverDraft, fetchOrder } = await seedPaidOrder();
  await expect(deliverDraft(replaceInDraft('00:20.000', '00:31.000'))).rejects.toThrow(
    "the order's audio ends at 20 s"
  );
  expect((await fetchOrder()).status).toBe('paid');
});
