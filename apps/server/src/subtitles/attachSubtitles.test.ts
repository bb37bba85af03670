import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../../tests/support/testServer';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

const subtitles = { format: 'srt', content: '1\n00:00:01,000 --> 00:00:02,000\nDana: Hello.\n' };

async function uploadWithSubtitles() {
  const client = await server.signIn();
  const file = await client.uploadFile(new Uint8Array(10), {}, subtitles);
  return { client, path: `/files/${file.id}/transcript` };
}

test('attached subtitles become the transcript', async () => {
  const { client, path } = await uploadWithSubtitles();
  expect(await client.fetchJson('GET', path)).toMatchObject({
    transcript: { engine: 'subtitles' },
    segments: [{ speaker: 'Dana', text: 'Hello.', startMs: 1000, endMs: 2000 }],
  });
});

test('a repeated request changes nothing', async () => {
  const { client, path } = await uploadWithSubtitles();
  await client.fetchJson('PUT', path, subtitles);
  expect((await client.fetchJson('GET', path)).transcript.version).toBe(1);
});

test('other subtitles are refused once the upload is complete', async () => {
  const { client, path } = await uploadWithSubtitles();
  const content = subtitles.content.replace('Hello', 'Goodbye');
  const { body } = await client.sendRequest('PUT', path, { format: 'srt', content });
  expect(body.error.code).toBe('invalid_file_status');
});

test("another user's file is not found", async () => {
  const { path } = await uploadWithSubtitles();
  const otherClient = await server.signIn();
  expect((await otherClient.sendRequest('PUT', path, subtitles)).status).toBe(404);
});
