import { afterAll, expect, onTestFinished, test } from 'vitest';

import { signInMember } from '../../../../tests/support/seedOrganization';
import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';
import { startTestPhone } from '../../../../tests/support/testSession';
import { shareQuote, shareTextDocument, shareTranscript } from './shareExports';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

async function startPhoneWithFile(sessionOptions = {}) {
  const phone = await startTestPhone(server.url, undefined, sessionOptions);
  onTestFinished(phone.stop);
  const { database } = server.dependencies;
  return { phone, ...(await seedReadyFile(database, phone.session.profileId, ['I did.'])) };
}

test('a quote is shared as text with its source', async () => {
  const { phone, file, segments } = await startPhoneWithFile();
  await shareQuote(phone.session, file, segments[0]);
  expect(phone.device.sharedTexts).toEqual(['“I did.”\n— Speaker 1, Interview, 0:00']);
});

test('a text document is shared under a safe file name', async () => {
  const { phone, file } = await startPhoneWithFile();
  await shareTextDocument(phone.session, {
    title: '../Who paid?',
    text: 'Lee.',
    fileIds: [file.id],
  });
  expect(phone.device.sharedFiles).toEqual([
    { fileName: 'Who-paid.txt', mimeType: 'text/plain', content: Buffer.from('Lee.') },
  ]);
});

test('the export of a rough draft says so', async () => {
  const { phone, file, segments } = await startPhoneWithFile();
  await shareTranscript(
    phone.session,
    file,
    { transcript: { engine: 'pocketsphinx' }, segments },
    'txt'
  );
  expect(phone.device.sharedFiles[0].content.toString()).toContain('Rough draft');
});

test("a member's offline export is reported after the reconnect", async () => {
  const member = await signInMember(server);
  const { phone, file, segments } = await startPhoneWithFile({
    profile: member.profile,
    tokens: member,
  });
  phone.device.network.setConnected(false);
  await shareQuote(phone.session, file, segments[0]);

  phone.device.network.setConnected(true);
  await phone.waitForSync();

  expect(phone.device.network.sentRequests).toContain(`POST /files/${file.id}/exports`);
});
