import { subscribe, unsubscribe } from 'node:diagnostics_channel';

import { MAX_LIVE_MESSAGE_BYTES } from '@quotepin/contracts';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { loadSpeechFrames } from '../../../../tests/support/adtsFrames';
import {
  connectLiveClient,
  createStartMessage,
  startLiveClient,
} from '../../../../tests/support/liveClient';
import { startTestServer } from '../../../../tests/support/testServer';
import { MAX_SOCKETS_PER_USER } from './socketRegistry';

const INVALID_REQUEST = { closeCode: 1008, errorCode: 'invalid_request' };

const server = await startTestServer({ hasWorker: false });
const speech = (await loadSpeechFrames(3))(0, 3);
afterAll(server.stop);

async function startLive({ accessToken }, fields = {}) {
  const live = await startLiveClient(server.url, createStartMessage(accessToken, fields));
  onTestFinished(() => live.socket.terminate());
  return live;
}

const getErrorCode = async live => (await live.closed).errorCode;

test('an unknown token is refused', async () => {
  expect(await getErrorCode(await startLive({ accessToken: 'unknown' }))).toBe('invalid_token');
});

test("another user's file is not found, and its socket stays open", async () => {
  const ownerLive = await startLive(await server.signIn());
  const otherLive = await startLive(await server.signIn(), { fileId: ownerLive.fileId });
  expect(await getErrorCode(otherLive)).toBe('not_found');
  ownerLive.socket.send(speech);
  expect(await ownerLive.finish()).toHaveLength(1);
});

test('a language that the engine lacks is refused', async () => {
  expect(await (await startLive(await server.signIn(), { language: 'tlh' })).closed).toEqual(
    INVALID_REQUEST
  );
});

test('a signed-out device loses its socket', async () => {
  const client = await server.signIn();
  const live = await startLive(client);
  await client.fetchJson('POST', '/auth/sign-out');
  expect(await getErrorCode(live)).toBe('invalid_token');
});

test('a deleted account loses its socket', async () => {
  const client = await server.signIn();
  const live = await startLive(client);
  await client.fetchJson('DELETE', '/account', { confirmationEmail: client.profile.email });
  expect(await getErrorCode(live)).toBe('account_deleted');
});

test('a token refresh keeps the socket', async () => {
  const client = await server.signIn();
  const live = await startLive(client);
  await client.fetchJson('POST', '/auth/refresh', { refreshToken: client.refreshToken });
  live.socket.send(Buffer.concat([speech, speech]));
  expect(await live.finish()).toHaveLength(2);
});

test('a socket beyond the limit of a user is refused', async () => {
  const client = await server.signIn();
  for (let count = 0; count < MAX_SOCKETS_PER_USER; count++) await startLive(client);
  expect(await getErrorCode(await startLive(client))).toBe('rate_limited');
});

test("a file's new socket replaces its old one", async () => {
  const client = await server.signIn();
  const oldLive = await startLive(client);
  await startLive(client, { fileId: oldLive.fileId });
  expect(await getErrorCode(oldLive)).toBe('invalid_file_status');
});

test('an oversized message closes the socket with code 1009', async () => {
  const live = await startLive(await server.signIn());
  live.socket.send(Buffer.alloc(MAX_LIVE_MESSAGE_BYTES + 1));
  expect((await live.closed).closeCode).toBe(1009);
});

test('audio that is not ADTS is refused', async () => {
  const live = await startLive(await server.signIn());
  live.socket.send(Buffer.alloc(MAX_LIVE_MESSAGE_BYTES, 'RIFF'));
  expect(await live.closed).toEqual(INVALID_REQUEST);
});

test('any invalid first message closes the socket with invalid_request', async () => {
  const start = createStartMessage((await server.signIn()).accessToken);
  const invalidStart = fc
    .tuple(
      fc.constantFrom('type', 'accessToken', 'file', 'startMs'),
      fc.constantFrom(null, -1, 1e12, [], {}, '\0')
    )
    .map(([key, value]) => JSON.stringify({ ...start, [key]: value }));
  const invalidMessage = fc.oneof(
    fc.string(),
    fc.json(),
    fc.uint8Array(),
    fc.constant('{"type":"finish"}'),
    invalidStart
  );
  await fc.assert(
    fc.asyncProperty(invalidMessage, async message => {
      const live = await connectLiveClient(server.url);
      live.socket.send(message);
      expect(await live.closed).toEqual(INVALID_REQUEST);
    }),
    { seed: 1, numRuns: 100 }
  );
});

test('corrupt audio never causes a server error', async () => {
  const client = await server.signIn();
  await fc.assert(
    fc.asyncProperty(
      fc.nat(speech.length),
      fc.uint8Array({ minLength: 1, maxLength: 2000, size: 'max' }),
      async (offset, noise) => {
        const live = await startLive(client);
        live.socket.send(
          Buffer.concat([speech.subarray(0, offset), noise, speech.subarray(offset)])
        );
        await live.finish();
        expect([undefined, 'invalid_request']).toContain(await getErrorCode(live));
      }
    ),
    { seed: 1, numRuns: 10 }
  );
});

test('a dropped socket leaves no process behind', async () => {
  const childProcesses = [];
  const collectProcess = message => childProcesses.push(message.process);
  subscribe('child_process', collectProcess);
  const live = await startLive(await server.signIn());
  unsubscribe('child_process', collectProcess);
  live.socket.send(speech);
  live.socket.terminate();
  await expect.poll(() => childProcesses.map(child => child.signalCode)).toEqual(['SIGKILL']);
});
