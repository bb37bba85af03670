import { afterAll, expect, onTestFinished, test } from 'vitest';

import { CONTRACT_CLIP_PATH } from '../../../../tests/support/mediaFixtures';
import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';
import { startTestPhone } from '../../../../tests/support/testSession';
import { deleteRows } from '../storage/storeChanges';
import { editSegmentOperation } from '../transcript/operations';
import { trashFileOperation } from '../trash/operations';
import { searchFile, searchLibrary } from './searchLibrary';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

/** The phone is online, but sends no change to the file. */
async function startPhoneWithHeldFile() {
  const phone = await startTestPhone(server.url);
  onTestFinished(phone.stop);
  const { session } = phone;
  const { file, segments } = await seedReadyFile(server.dependencies.database, session.profileId, [
    'I signed the leash',
  ]);
  await phone.waitForSync();
  session.push.holdFile(file.id);

  const editText = text =>
    session.queue.enqueue(editSegmentOperation, {
      fileId: file.id,
      segmentId: segments[0].id,
      edit: { baseVersion: 1, text },
    });
  // The default timeout, so that a slow test machine does not cause the fallback.
  const sendJson = request => session.api.sendJson({ ...request, timeoutMs: undefined });
  return { phone, session: { ...session, api: { sendJson } }, fileId: file.id, editText };
}

test('a file that is not on the phone yet is found on the server', async () => {
  const { session, fileId } = await startPhoneWithHeldFile();
  await session.database.write(queries => deleteRows(queries, 'files', [fileId]));

  expect((await searchLibrary(session, { q: 'leash' })).results).toMatchObject([{ fileId }]);
});

test('an unsent edit is found', async () => {
  const { session, editText } = await startPhoneWithHeldFile();
  await editText('I signed the lease');

  expect(await searchLibrary(session, { q: 'lease' })).toMatchObject({
    isLocalOnly: false,
    results: [{ hits: [{ snippet: 'I signed the lease' }] }],
  });
});

test('the text that an unsent edit replaced is not found', async () => {
  const { session, editText } = await startPhoneWithHeldFile();
  await editText('I signed the lease');

  expect((await searchLibrary(session, { q: 'leash' })).results).toEqual([]);
});

test("a file's own hits include an unsent edit", async () => {
  const { session, fileId, editText } = await startPhoneWithHeldFile();
  await editText('I signed the lease');

  expect((await searchFile(session, fileId, { q: 'lease', offset: 0 })).hits).toHaveLength(1);
});

test('a file with an unsent deletion is not found', async () => {
  const { session, fileId } = await startPhoneWithHeldFile();
  await session.queue.enqueue(trashFileOperation, { fileId, deletedAt: new Date().toISOString() });

  expect(await searchLibrary(session, { q: 'leash' })).toMatchObject({
    isLocalOnly: false,
    results: [],
  });
});

test('a file that is not uploaded is found by its title', async () => {
  const { phone, session } = await startPhoneWithHeldFile();
  phone.device.network.injectFaults(request => (request === 'POST /files' ? 'stall' : undefined));
  const fileId = await phone.importFile(CONTRACT_CLIP_PATH);

  expect(await searchLibrary(session, { q: 'contract' })).toMatchObject({
    isLocalOnly: false,
    results: [{ fileId }],
  });
});

test.each(['loseRequest', 'stall'])('the local index answers after the fault %s', async fault => {
  const { phone, fileId } = await startPhoneWithHeldFile();
  phone.device.network.injectFaults(request => (request === 'GET /search' ? fault : undefined));

  expect(await searchLibrary(phone.session, { q: 'leash' })).toMatchObject({
    isLocalOnly: true,
    results: [{ fileId }],
  });
});
