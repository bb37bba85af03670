import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { CONTRACT_CLIP_PATH } from '../support/mediaFixtures';
import { startProductionServer } from '../support/productionServer';
import { runAdmin } from '../support/runAdmin';
import { stallResponse, startScriptedServer } from '../support/scriptedServer';
import { orderReview } from '../support/seedReviewOrder';

const SUBTITLES = {
  format: 'vtt',
  content: 'WEBVTT\n\n00:00.000 --> 00:02.000\nThe contact was signed.\n',
};

// A test starts up to four processes in turn, which takes long on a loaded machine.
vi.setConfig({ testTimeout: 300_000 });

// Every file has attached subtitles, so the speech engine receives no request.
const speechServer = await startScriptedServer(stallResponse);
afterAll(speechServer.stop);
const server = await startProductionServer({
  SPEECH_ENGINE: 'whisper',
  SPEECH_SERVER_URL: speechServer.url,
});
afterAll(server.stop);

async function runCommand(...commandArguments) {
  const { exitCode, stdout, stderr } = await runAdmin(server.variables, ...commandArguments);
  if (exitCode !== 0) throw new Error(`${commandArguments[0]} exited with ${exitCode}: ${stderr}`);
  return stdout;
}

async function createQuotedOrder() {
  const client = await server.signIn();
  const file = await client.uploadFile(await readFile(CONTRACT_CLIP_PATH), {}, SUBTITLES);
  await client.waitForTranscription(file.id);
  return orderReview(client, file.id);
}

test('an order goes from quoted to delivered through the admin CLI alone', async () => {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'quotepin-review-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const { orderId, fetchOrder, fetchTranscript } = await createQuotedOrder();
  expect(await runCommand('list-orders', '--status', 'quoted')).toContain(orderId);

  await runCommand('record-payment', orderId, 'transfer 1');
  expect(await fetchOrder()).toMatchObject({ status: 'paid', paymentRef: 'transfer 1' });

  await runCommand('export-order', orderId, outputDirectory);
  expect((await fetchOrder()).status).toBe('in_review');

  const draftPath = join(outputDirectory, `${orderId}.vtt`);
  await writeFile(draftPath, (await readFile(draftPath, 'utf8')).replace('contact', 'contract'));
  await runCommand('deliver-order', orderId, draftPath);
  expect((await fetchOrder()).status).toBe('delivered');
  expect(await fetchTranscript()).toMatchObject({
    transcript: { kind: 'human', version: 2 },
    segments: [{ text: 'The contract was signed.' }],
  });
});

test('a failed order is refunded through the admin CLI', async () => {
  const { orderId, fetchOrder } = await createQuotedOrder();
  await runCommand('record-payment', orderId, 'transfer 2');
  await runCommand('fail-order', orderId);
  expect(await runCommand('list-payments')).toMatch(new RegExp(`${orderId}.*refund_due`));
  await runCommand('refund-order', orderId);
  expect((await fetchOrder()).status).toBe('refunded');
});

test('the production server has no route that pays or grants a plan', async () => {
  const { client, orderId } = await createQuotedOrder();
  const responses = await Promise.all([
    client.sendRequest('PUT', '/dev/plan', { plan: 'pro' }),
    client.sendRequest('POST', `/dev/review-orders/${orderId}/pay`),
    client.sendRequest('POST', `/dev/review-orders/${orderId}/deliver`),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('an order survives a kill of the API', async () => {
  const { fetchOrder } = await createQuotedOrder();
  await server.api.kill();
  await server.api.start();
  expect((await fetchOrder()).status).toBe('quoted');
});
