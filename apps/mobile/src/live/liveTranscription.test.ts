import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { loadSpeechFrames } from '../../../../tests/support/adtsFrames';
import { startTestServer } from '../../../../tests/support/testServer';
import { startTestPhone } from '../../../../tests/support/testSession';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { runOwnerTransaction } from '../../../server/src/db/ownerTransaction';
import { devices } from '../../../server/src/db/tables/devices';
import { getUsage, reserveMinutes } from '../../../server/src/usage/usageLedger';
import { listLibraryFiles } from '../storage/fileQueries';
import { createLiveTranscription } from './liveTranscription';

const SENTENCE_PERIOD_SEC = 3;

const server = await startTestServer();
const { database } = server.dependencies;
const cutSpeech = await loadSpeechFrames(70);
afterAll(server.stop);

async function startRecording() {
  const client = await server.signIn();
  const phone = await startTestPhone(server.url, client.profile.email);
  const { recorder } = phone.session;
  await recorder.start();
  const live = createLiveTranscription(phone.session, recorder.state);
  onTestFinished(() => live.stop().then(phone.stop));

  const listLineTimesSec = () =>
    live.state
      .getState()
      .lines.flatMap(line => (line.kind === 'segment' ? Math.round(line.startMs / 1000) : []));
  const captureSpeech = (startSec, endSec) =>
    phone.device.microphone.captureAudio(cutSpeech(startSec, endSec), (endSec - startSec) * 1000);
  const waitForStatus = status =>
    waitUntil(() => live.state.getState().connection.status === status);
  return {
    client,
    phone,
    recorder,
    live,
    fileId: recorder.state.getState().draft.file.id,
    listLineTimesSec,
    captureSpeech,
    waitForStatus,
    async startLive() {
      live.start();
      await waitForStatus('streaming');
    },
    /** Waits for each sentence's line, so that the server never has a backlog to skip. */
    async captureSentences(startSec, endSec) {
      for (const timeSec of range(startSec, endSec, SENTENCE_PERIOD_SEC)) {
        captureSpeech(timeSec, timeSec + SENTENCE_PERIOD_SEC);
        if (timeSec > startSec)
          await waitUntil(() => listLineTimesSec().includes(timeSec - SENTENCE_PERIOD_SEC));
      }
    },
  };
}

test('Live that is switched on in the first seconds starts from the beginning', async () => {
  const { live, captureSpeech, startLive, listLineTimesSec } = await startRecording();
  captureSpeech(0, 3);
  await startLive();
  await live.stop();
  expect(listLineTimesSec()).toEqual([0]);
});

test('Live that is switched on mid-recording starts at that time', async () => {
  const { live, captureSpeech, startLive, listLineTimesSec } = await startRecording();
  captureSpeech(0, 30);
  await startLive();
  captureSpeech(30, 36);
  await live.stop();
  expect(listLineTimesSec()).toEqual([30, 33]);
});

test('with the socket down from 10 s to 20 s of a minute, one complete file is charged once', async () => {
  const recording = await startRecording();
  const { client, phone, recorder, fileId, captureSpeech, waitForStatus } = recording;
  await recording.startLive();
  await recording.captureSentences(0, 9);
  captureSpeech(9, 10);
  phone.device.network.setConnected(false);
  await waitForStatus('disconnected');
  captureSpeech(10, 20);
  phone.device.network.setConnected(true);
  await waitForStatus('streaming');
  captureSpeech(20, 21);
  await recording.captureSentences(21, 60);
  await recorder.close();
  await recording.live.stop();
  await client.waitForTranscription(fileId);
  await phone.waitForSync();

  const { segments } = await client.fetchJson('GET', `/files/${fileId}/transcript`);
  const wordTimesMs = segments.flatMap(segment => segment.words.map(word => word.startMs));
  expect(new Set(wordTimesMs.map(timeMs => Math.floor(timeMs / 10_000)))).toEqual(
    new Set(range(6))
  );
  expect(await phone.session.database.read(listLibraryFiles)).toMatchObject([
    { status: 'ready', liveDraft: false, durationSec: 60 },
  ]);
  expect((await getUsage(database, client.profile.id)).machineMinutes).toBe(1);
});

test('when minutes run out mid-recording, live text stops and the recording continues', async () => {
  const { client, phone, live, captureSpeech, startLive, waitForStatus } = await startRecording();
  await runOwnerTransaction(database, client.profile.id, transaction =>
    reserveMinutes(transaction, randomUUID(), 44)
  );
  await startLive();
  captureSpeech(0, 70);
  await waitForStatus('refused');
  expect(live.state.getState().connection.errorCode).toBe('minutes_exhausted');
  expect(phone.device.microphone.status).toBe('recording');
});

test('an expired token is refreshed for the socket', async () => {
  const { client, live, captureSpeech, startLive, listLineTimesSec } = await startRecording();
  await database
    .update(devices)
    .set({ accessTokenExpiresAt: new Date(0).toISOString() })
    .where(eq(devices.ownerId, client.profile.id));
  await startLive();
  captureSpeech(0, 3);
  await live.stop();
  expect(listLineTimesSec()).toEqual([0]);
});

test('Discard also deletes the live draft from the server', async () => {
  const { client, phone, recorder, fileId, startLive, captureSentences } = await startRecording();
  await startLive();
  await captureSentences(0, 6);
  await recorder.discard();
  await phone.waitForSync();
  expect((await client.sendRequest('GET', `/files/${fileId}`)).status).toBe(404);
});
