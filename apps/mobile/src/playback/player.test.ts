import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createSpeechFile } from '../../../../tests/support/mediaFixtures';
import { startTestServer } from '../../../../tests/support/testServer';
import { startTestPhone } from '../../../../tests/support/testSession';

const server = await startTestServer();
afterAll(server.stop);
const client = await server.signIn();
const audioPath = await createSpeechFile(100, 'm4a');
const file = await client.waitForTranscription(
  (await client.uploadFile(await readFile(audioPath))).id
);

async function startPhone() {
  const phone = await startTestPhone(server.url, client.profile.email);
  onTestFinished(phone.stop);
  await phone.waitForSync();
  return { phone, ...phone.session, ...phone.device };
}

const stallDownloads = network =>
  network.injectFaults(request => (request.endsWith('/playback') ? 'stall' : undefined));

test("another device's file plays from a clip before its download ends", async () => {
  const { player, audioPlayer, network } = await startPhone();
  stallDownloads(network);
  await player.play(file.id, 30_000);
  audioPlayer.advanceTime(2000);
  expect(player.state.getState()).toMatchObject({ isPlaying: true, positionMs: 32_000 });
});

test('playback continues with the next clip', async () => {
  const { player, audioPlayer, network } = await startPhone();
  stallDownloads(network);
  await player.play(file.id, 10_000);
  audioPlayer.advanceTime(46_000);
  await expect.poll(() => audioPlayer.playback?.path).toContain('.55000.clip');
});

test('downloaded audio plays offline', async () => {
  const { player, audioDownloads, audioPlayer, network } = await startPhone();
  await audioDownloads.downloadAudio(file);
  network.setConnected(false);
  await player.play(file.id, 80_000);
  expect(audioPlayer.playback).toMatchObject({ isPlaying: true, positionMs: 80_000 });
});

test('removed audio reports offline that it is not on the phone', async () => {
  const { player, audioDownloads, network } = await startPhone();
  await audioDownloads.downloadAudio(file);
  await audioDownloads.removeAudio(file);
  network.setConnected(false);
  await player.play(file.id);
  expect(player.state.getState()).toMatchObject({
    isPlaying: false,
    error: { code: 'audio_not_downloaded' },
  });
});

test("an original whose SHA-256 differs from the server's is not removed", async () => {
  const { phone, audioDownloads, storage, network } = await startPhone();
  network.setConnected(false);
  const id = await phone.importFile(audioPath);
  await audioDownloads.removeAudio({ id, sha256: 'another hash' });
  expect(existsSync(storage.resolveUri(`${id}.m4a`))).toBe(true);
});

test('the last of several quick taps decides the position', async () => {
  const { player, audioDownloads, audioPlayer } = await startPhone();
  await audioDownloads.downloadAudio(file);
  await Promise.all([5000, 60_000, 20_000].map(positionMs => player.play(file.id, positionMs)));
  expect(audioPlayer.playback.positionMs).toBe(20_000);
});

test('a seek while paused applies when playback resumes', async () => {
  const { player, audioDownloads, audioPlayer } = await startPhone();
  await audioDownloads.downloadAudio(file);
  await player.play(file.id);
  await player.pause();
  await player.seekTo(file.id, 42_000);
  await player.play(file.id);
  expect(audioPlayer.playback).toMatchObject({ isPlaying: true, positionMs: 42_000 });
});

test('a suspended player does not take the audio session', async () => {
  const { player, audioPlayer } = await startPhone();
  await player.play(file.id);
  await player.suspend();
  await player.play(file.id);
  expect(audioPlayer.playback).toBeNull();
});
