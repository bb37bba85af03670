import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { CONTRACT_CLIP_PATH } from '../../../../tests/support/mediaFixtures';
import { signInMember } from '../../../../tests/support/seedOrganization';
import { CORRECTED_DRAFT, orderReview } from '../../../../tests/support/seedReviewOrder';
import { startTestServer } from '../../../../tests/support/testServer';
import { runTranscriptionJobs, uploadMedia } from '../../../../tests/support/transcriptionHarness';
import { auditEvents } from '../db/tables/organizations';
import { recordPayment } from './payments';
import { exportOrder, readCorrectedDraft } from './reviewerFiles';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database } = server.dependencies;
const outputDirectory = await mkdtemp(join(tmpdir(), 'quotepin-review-'));
afterAll(() => rm(outputDirectory, { recursive: true }));

const runExport = orderId => exportOrder(server.dependencies, orderId, outputDirectory);

async function createQuotedOrder(fields) {
  const { client, id } = await uploadMedia(server, CONTRACT_CLIP_PATH, fields);
  await runTranscriptionJobs(server);
  return orderReview(client, id);
}

async function createPaidOrder(fields) {
  const order = await createQuotedOrder(fields);
  await recordPayment(database, order.orderId, 'transfer 1');
  return order;
}

test("an export's paths come from the order id, not from the title", async () => {
  const { orderId } = await createPaidOrder({ title: '../Source name' });
  expect(await runExport(orderId)).toEqual([
    join(outputDirectory, `${orderId}.m4a`),
    join(outputDirectory, `${orderId}.vtt`),
  ]);
});

test('the audio of an unpaid order is not exported', async () => {
  const { orderId } = await createQuotedOrder();
  await expect(runExport(orderId)).rejects.toThrow('has status quoted');
  expect(existsSync(join(outputDirectory, `${orderId}.m4a`))).toBe(false);
});

test('a file in the trash is not exported', async () => {
  const { client, fileId, orderId } = await createPaidOrder();
  await client.fetchJson('DELETE', `/files/${fileId}`);
  await expect(runExport(orderId)).rejects.toThrow('is in the trash');
});

test("a repeated export keeps the reviewer's corrections", async () => {
  const { orderId } = await createPaidOrder();
  const [, draftPath] = await runExport(orderId);
  await writeFile(draftPath, CORRECTED_DRAFT.content);
  await expect(runExport(orderId)).rejects.toThrow('already exists');
  expect(await readFile(draftPath, 'utf8')).toBe(CORRECTED_DRAFT.content);
});

test("the export of a member's file enters the audit log", async () => {
  const { fileId, orderId } = await createPaidOrder({ client: await signInMember(server) });
  await runExport(orderId);
  const events = await database
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.operation, 'export-order'));
  expect(events).toMatchObject([{ action: 'export', resourceIds: [fileId] }]);
});

test('a draft that is named after another order is refused', async () => {
  const path = join(outputDirectory, `${randomUUID()} corrected.vtt`);
  await writeFile(path, CORRECTED_DRAFT.content);
  await expect(readCorrectedDraft(randomUUID(), path)).rejects.toThrow('is named after order');
});

test('a draft in UTF-16 is refused with the expected encoding', async () => {
  const path = join(outputDirectory, 'corrected.vtt');
  await writeFile(path, CORRECTED_DRAFT.content, 'utf16le');
  await expect(readCorrectedDraft(randomUUID(), path)).rejects.toThrow('in UTF-8');
});
