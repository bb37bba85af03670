import { createHash, randomUUID } from 'node:crypto';

import { MAX_FILE_DURATION_SEC } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { loadSpeechFrames } from '../../../../tests/support/adtsFrames';
import { startTestServer } from '../../../../tests/support/testServer';
import { startTestPhone } from '../../../../tests/support/testSession';
import { runOwnerTransaction } from '../../../server/src/db/ownerTransaction';
import { devices } from '../../../server/src/db/tables/devices';
import { profiles } from '../../../server/src/db/tables/profiles';
import { reserveMinutes } from '../../../server/src/usage/usageLedger';
import { saveDraft } from '../import/saveDraft';
import { listLibraryFiles } from '../storage/fileQueries';
import { bookmarks } from '../storage/schema';

const server = await startTestServer({ hasWorker: false });
const { database } = server.dependencies;
const speech = (await loadSpeechFrames(6))(0, 6);
afterAll(server.stop);

// The recorder's checks run only when a test advances the time.
beforeEach(() => void vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] }));
afterEach(() => void vi.useRealTimers());

const hashBytes = bytes => createHash('sha256').update(bytes).digest('hex');

async function openPhone() {
  const client = await server.signIn();
  const phone = await startTestPhone(server.url, client.profile.email);
  onTestFinished(() => phone.stop());
  const { recorder } = phone.session;
  const { microphone } = phone.device;
  const listFiles = () => phone.session.database.read(listLibraryFiles);
  return {
    client,
    phone,
    recorder,
    microphone,
    listFiles,
    async stopAndSave(details = {}) {
      await recorder.stop();
      const { draft } = recorder.state.getState();
      await saveDraft(phone.session, { draft, details: { ...draft.file, ...details } });
      phone.session.push.releaseFile(draft.file.id);
    },
    async fetchUploadedFile() {
      await phone.waitForSync();
      const [{ id }] = await listFiles();
      return (await client.fetchJson('GET', `/files/${id}`)).file;
    },
  };
}

async function recordSixSeconds() {
  const setup = await openPhone();
  await setup.recorder.start();
  setup.microphone.captureAudio(speech, 6000);
  return setup;
}

/** Restarts the app without letting the recorder run again. */
async function killApp(phone) {
  vi.clearAllTimers();
  phone.session.recorder.close = async () => {};
  await phone.restartApp();
}

test('the file is in the Library before the first audio arrives', async () => {
  const { recorder, listFiles } = await openPhone();
  await recorder.start();
  expect(await listFiles()).toMatchObject([{ status: 'local', source: 'recorded' }]);
});

test('after a kill while recording, all the audio uploads under the default title', async () => {
  const { phone, fetchUploadedFile } = await recordSixSeconds();
  await killApp(phone);
  expect(await fetchUploadedFile()).toMatchObject({
    title: expect.stringMatching(/^Recording, /),
    sha256: hashBytes(speech),
  });
});

test('after a kill while offline, the Library has the duration and the size', async () => {
  const { phone, microphone, listFiles } = await recordSixSeconds();
  phone.device.network.setConnected(false);
  vi.advanceTimersByTime(5000);
  await expect.poll(listFiles).toMatchObject([{ durationSec: 6 }]);
  microphone.captureAudio(speech.subarray(0, 18_000), 3000);
  await killApp(phone);
  expect(await listFiles()).toMatchObject([{ durationSec: 9, sizeBytes: speech.length + 18_000 }]);
});

test('a kill before the first byte leaves no file', async () => {
  const { phone, recorder, listFiles } = await openPhone();
  await recorder.start();
  await killApp(phone);
  expect(await listFiles()).toEqual([]);
});

test('Stop before the first byte leaves no file', async () => {
  const { recorder, listFiles } = await openPhone();
  await recorder.start();
  await recorder.stop();
  expect(recorder.state.getState()).toMatchObject({ error: { code: 'recording_empty' } });
  expect(await listFiles()).toEqual([]);
});

test('a microphone that fails to start leaves no file and holds nothing', async () => {
  const { phone, recorder, microphone, listFiles } = await openPhone();
  phone.device.audioRecorder.startRecording = () => Promise.reject(new Error('Microphone is busy'));
  await recorder.start();
  expect(recorder.state.getState()).toMatchObject({ error: { code: 'microphone_unavailable' } });
  expect(await listFiles()).toEqual([]);
  expect([microphone.wakeLockCount, microphone.backgroundTasks.size]).toEqual([0, 0]);
});

test('the wake lock and the background task last until Stop', async () => {
  const { recorder, microphone } = await recordSixSeconds();
  expect([microphone.wakeLockCount, microphone.backgroundTasks.size]).toEqual([1, 1]);
  await recorder.stop();
  expect([microphone.wakeLockCount, microphone.backgroundTasks.size]).toEqual([0, 0]);
});

test('playback is refused while recording', async () => {
  const { phone, recorder } = await recordSixSeconds();
  const { player } = phone.session;
  await player.play(recorder.state.getState().draft.file.id);
  expect(player.state.getState().error).toMatchObject({ code: 'recording_in_progress' });
});

test('the audio before and after a pause is one file', async () => {
  const { recorder, microphone, stopAndSave, fetchUploadedFile } = await recordSixSeconds();
  await recorder.pause();
  await recorder.resume();
  microphone.captureAudio(speech, 6000);
  await stopAndSave();
  expect((await fetchUploadedFile()).sha256).toBe(hashBytes(Buffer.concat([speech, speech])));
});

test('a pause is not an interruption', async () => {
  const { recorder } = await recordSixSeconds();
  await recorder.pause();
  vi.advanceTimersByTime(4000);
  expect(recorder.state.getState().status).toBe('paused');
});

test('when progress events stop, the recording is interrupted and the microphone stays on', async () => {
  const { recorder, microphone } = await recordSixSeconds();
  vi.advanceTimersByTime(2000);
  expect([recorder.state.getState().status, microphone.status]).toEqual([
    'interrupted',
    'recording',
  ]);
});

test('the next progress event ends an interruption', async () => {
  const { recorder, microphone } = await recordSixSeconds();
  vi.advanceTimersByTime(2000);
  microphone.captureAudio(speech, 6000);
  expect(recorder.state.getState().status).toBe('recording');
});

test('a resume that brings no progress is an interruption again', async () => {
  const { recorder } = await recordSixSeconds();
  vi.advanceTimersByTime(2000);
  await recorder.resume();
  vi.advanceTimersByTime(2000);
  expect(recorder.state.getState().status).toBe('interrupted');
});

test('a long silence is reported until there is sound', async () => {
  const { recorder, microphone } = await recordSixSeconds();
  microphone.captureAudio(speech, 20_000, -80);
  expect(recorder.state.getState().isSilent).toBe(true);
  microphone.captureAudio(speech, 100);
  expect(recorder.state.getState().isSilent).toBe(false);
});

test('low storage is reported, and the recording continues', async () => {
  const { phone, recorder, microphone } = await recordSixSeconds();
  phone.device.fileSystem.freeBytes = 50e6;
  vi.advanceTimersByTime(5000);
  await expect.poll(() => recorder.state.getState().isStorageLow).toBe(true);
  expect(microphone.status).toBe('recording');
});

test('when storage runs out, the recording stops and is kept', async () => {
  const { phone, recorder, listFiles } = await recordSixSeconds();
  phone.device.fileSystem.freeBytes = 1e6;
  vi.advanceTimersByTime(5000);
  await recorder.waitUntilIdle();
  expect(recorder.state.getState().reason).toBe('storageFull');
  expect(await listFiles()).toMatchObject([{ durationSec: 6, sizeBytes: speech.length }]);
});

test('a recording does not start on a full disk', async () => {
  const { phone, recorder } = await openPhone();
  phone.device.fileSystem.freeBytes = 1e6;
  await recorder.start();
  expect(recorder.state.getState()).toMatchObject({ error: { code: 'device_storage_full' } });
});

test('the recording stops within the 10-hour limit and is kept', async () => {
  const { recorder, microphone, listFiles } = await openPhone();
  await recorder.start();
  microphone.captureAudio(speech, (MAX_FILE_DURATION_SEC - 10) * 1000);
  vi.advanceTimersByTime(500);
  await recorder.waitUntilIdle();
  expect(recorder.state.getState().reason).toBe('durationLimit');
  expect(await listFiles()).toMatchObject([{ durationSec: MAX_FILE_DURATION_SEC - 10 }]);
});

test('running out of minutes does not stop the recording', async () => {
  const { client, phone, microphone } = await recordSixSeconds();
  await runOwnerTransaction(database, client.profile.id, transaction =>
    reserveMinutes(transaction, randomUUID(), 45)
  );
  await phone.session.pull.refresh();
  await vi.advanceTimersByTimeAsync(5000);
  expect(microphone.status).toBe('recording');
});

test('a recording uploads after its token has expired mid-recording', async () => {
  const { client, phone, stopAndSave, listFiles } = await recordSixSeconds();
  await database
    .update(devices)
    .set({ accessTokenExpiresAt: new Date(0).toISOString() })
    .where(eq(devices.ownerId, client.profile.id));
  await stopAndSave();
  await phone.waitForSync();
  expect(await listFiles()).toMatchObject([{ sha256: hashBytes(speech) }]);
});

test('a recording made offline uploads after a reconnect', async () => {
  const { phone, recorder, microphone, stopAndSave, fetchUploadedFile } = await openPhone();
  phone.device.network.setConnected(false);
  await recorder.start();
  microphone.captureAudio(speech, 6000);
  await stopAndSave();
  phone.device.network.setConnected(true);
  expect((await fetchUploadedFile()).sha256).toBe(hashBytes(speech));
});

test('a sign-out while recording keeps the recording', async () => {
  const { phone, fetchUploadedFile } = await recordSixSeconds();
  await phone.restartApp();
  expect(await fetchUploadedFile()).toMatchObject({ durationSec: 6, sha256: hashBytes(speech) });
});

test('a 90-minute recording uploads whole over a link that drops every fourth part', async () => {
  const { client, phone, recorder, microphone, stopAndSave, fetchUploadedFile } = await openPhone();
  await database.update(profiles).set({ plan: 'pro' }).where(eq(profiles.id, client.profile.id));
  const audio = Buffer.concat(Array(900).fill(speech));
  let partCount = 0;
  phone.device.network.injectFaults(request =>
    request.includes('/parts/') && ++partCount % 4 === 0 ? 'loseRequest' : undefined
  );
  await recorder.start();
  microphone.captureAudio(audio, 90 * 60_000);
  await stopAndSave();
  expect(await fetchUploadedFile()).toMatchObject({ durationSec: 5400, sha256: hashBytes(audio) });
});

test('a bookmark syncs with the time at which it was added', async () => {
  const { phone, recorder, stopAndSave } = await recordSixSeconds();
  await recorder.addBookmark();
  await stopAndSave();
  await phone.waitForSync();
  const [bookmark] = await phone.session.database.read(queries => queries.select().from(bookmarks));
  expect(bookmark.timeMs).toBe(6000);
  expect(bookmark.changeSequence).toBeGreaterThan(0);
});

test('a recording with a bookmark keeps the details of Name & Save', async () => {
  const { recorder, stopAndSave, fetchUploadedFile } = await recordSixSeconds();
  await recorder.addBookmark();
  await stopAndSave({ title: 'Site visit', language: 'de' });
  expect(await fetchUploadedFile()).toMatchObject({ title: 'Site visit', language: 'de' });
});

test('Discard deletes the file and its audio', async () => {
  const { phone, recorder, listFiles } = await recordSixSeconds();
  const path = phone.session.storage.resolveUri(recorder.state.getState().draft.localUri);
  await recorder.discard();
  await phone.waitForSync();
  expect(await listFiles()).toEqual([]);
  expect(await phone.device.fileSystem.getFileSize(path)).toBeNull();
});
