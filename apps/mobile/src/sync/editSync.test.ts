import { randomUUID } from 'node:crypto';

import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';
import { startTestPhone } from '../../../../tests/support/testSession';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { findTranscript } from '../storage/transcriptQueries';
import { createEditPayload } from '../transcript/createEditPayload';
import { downloadTranscript } from '../transcript/downloadTranscript';
import { editSegmentOperation } from '../transcript/operations';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

async function startPhoneWithSegment() {
  const client = await server.signIn();
  const { file, segments } = await seedReadyFile(server.dependencies.database, client.profile.id, [
    'machine text',
  ]);
  const phone = await startTestPhone(server.url, client.profile.email);
  onTestFinished(phone.stop);
  await phone.waitForSync();
  const readSegment = async () =>
    (await phone.session.database.read(queries => findTranscript(queries, file.transcriptId)))
      .segments[0];
  return {
    phone,
    file,
    readSegment,
    editOnPhone: async text =>
      phone.session.queue.enqueue(
        editSegmentOperation,
        createEditPayload(await readSegment(), { text })
      ),
    editOnServer: text =>
      client.fetchJson('PATCH', `/segments/${segments[0].id}`, {
        mutationId: randomUUID(),
        baseVersion: 1,
        text,
      }),
  };
}

test('unsent edits to one segment are sent as one', async () => {
  const { phone, editOnPhone, readSegment } = await startPhoneWithSegment();
  phone.device.network.setConnected(false);
  await editOnPhone('first');
  await editOnPhone('second');
  phone.device.network.setConnected(true);
  await phone.waitForSync();
  expect(await readSegment()).toMatchObject({ text: 'second', version: 2 });
});

test('a pull does not overwrite an unsent edit', async () => {
  const { phone, file, editOnPhone, editOnServer, readSegment } = await startPhoneWithSegment();
  phone.session.push.holdFile(file.id);
  await editOnPhone('phone');
  await editOnServer('tablet');
  await phone.session.pull.refresh();
  expect((await readSegment()).text).toBe('phone');
});

test("an edit after a lost response does not conflict with the same phone's text", async () => {
  const { phone, editOnPhone, readSegment } = await startPhoneWithSegment();
  phone.device.network.injectFaults(request =>
    request.startsWith('PATCH') ? 'loseResponse' : undefined
  );
  await editOnPhone('first');
  await waitUntil(() => phone.session.queue.items.getState()[0].state === 'failed');
  await editOnPhone('second');
  phone.device.network.injectFaults(() => undefined);
  await phone.restartApp();
  await phone.waitForSync();
  expect(await readSegment()).toMatchObject({ text: 'second', version: 3, conflicts: [] });
});

test('an edit that was queued but not applied is applied at launch', async () => {
  const { phone, editOnPhone, readSegment } = await startPhoneWithSegment();
  phone.device.network.setConnected(false);
  vi.spyOn(phone.session.database, 'write').mockRejectedValueOnce(new Error('Simulated kill'));
  await editOnPhone('survives').catch(() => undefined);
  await phone.restartApp();
  expect((await readSegment()).text).toBe('survives');
});

test('a transcript is downloaded while the pull is stalled', async () => {
  const { phone, file, editOnServer, readSegment } = await startPhoneWithSegment();
  phone.device.network.injectFaults(request => (request === 'GET /sync' ? 'stall' : undefined));
  await phone.restartApp();
  await editOnServer('tablet');
  await downloadTranscript(phone.session, file.transcriptId);
  expect((await readSegment()).text).toBe('tablet');
});
