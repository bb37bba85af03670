import { createSound } from 'react-native-nitro-sound';
import { expect, test, vi } from 'vitest';

import { createAudioPlayer } from './audioPlayerAdapter';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('react-native-nitro-sound', () => ({ createSound: vi.fn() }));

const DURATION_MS = 60_000;

/** As in Sound.kt, a start emits progress at position 0, and setting the speed starts playback. */
function createFakeSound() {
  const sound = {
    isPlaying: false,
    emitProgress: currentPosition => sound.onProgress?.({ currentPosition, duration: DURATION_MS }),
    emitEnd() {
      sound.isPlaying = false;
      sound.emitProgress(DURATION_MS);
      sound.onEnd({ duration: DURATION_MS });
    },
    setSubscriptionDuration: vi.fn(),
    addPlayBackListener: listener => (sound.onProgress = listener),
    removePlayBackListener: () => (sound.onProgress = null),
    addPlaybackEndListener: listener => (sound.onEnd = listener),
    removePlaybackEndListener: () => (sound.onEnd = null),
    async startPlayer(path) {
      if (path === '/corrupt.aac') throw new Error('MediaPlayer error');
      Object.assign(sound, { isPlaying: true, volume: 1, positionMs: 0 });
      sound.emitProgress(0);
    },
    stopPlayer: async () => (sound.isPlaying = false),
    pausePlayer: async () => (sound.isPlaying = false),
    resumePlayer: async () => (sound.isPlaying = true),
    setVolume: async volume => (sound.volume = volume),
    seekToPlayer: async positionMs =>
      Object.assign(sound, { positionMs, seekVolume: sound.volume }),
    setPlaybackSpeed: async speed => Object.assign(sound, { speed, isPlaying: true }),
  };
  return sound;
}

function createPlayer({ isRecording = false } = {}) {
  const sound = createFakeSound();
  createSound.mockReturnValue(sound);
  const options = {
    positionMs: 5000,
    speed: 1.5,
    onProgress: vi.fn(),
    onEnd: vi.fn(),
    onInterrupt: vi.fn(),
  };
  return { sound, options, player: createAudioPlayer(() => isRecording) };
}

test('stays muted until it has reached the start position', async () => {
  const { sound, options, player } = createPlayer();

  await player.startPlayback('/audio.aac', options);

  expect(sound).toMatchObject({ positionMs: 5000, speed: 1.5, seekVolume: 0, volume: 1 });
});

test('reports no position from before the initial seek', async () => {
  const { sound, options, player } = createPlayer();

  await player.startPlayback('/audio.aac', options);
  sound.emitProgress(5100);

  expect(options.onProgress.mock.calls).toEqual([[5100]]);
});

test('reports the end of the file', async () => {
  const { sound, options, player } = createPlayer();
  await player.startPlayback('/audio.aac', options);

  sound.emitProgress(DURATION_MS - 50);
  sound.emitEnd();

  expect(options.onEnd).toHaveBeenCalledOnce();
});

test('does not report an iOS interruption as the end', async () => {
  const { sound, options, player } = createPlayer();
  await player.startPlayback('/audio.aac', options);

  sound.emitProgress(5100);
  sound.emitEnd();

  expect(options.onProgress).toHaveBeenLastCalledWith(5100);
  expect(options.onEnd).not.toHaveBeenCalled();
  expect(options.onInterrupt).toHaveBeenCalledOnce();
});

test('defers a speed change until a paused player resumes', async () => {
  const { sound, options, player } = createPlayer();
  await player.startPlayback('/audio.aac', options);
  await player.pausePlayback();

  await player.setSpeed(2);
  expect(sound.isPlaying).toBe(false);

  await player.resumePlayback();
  expect(sound.speed).toBe(2);
});

test('refuses to play during a recording', async () => {
  const { options, player } = createPlayer({ isRecording: true });

  await expect(player.startPlayback('/audio.aac', options)).rejects.toThrow('during a recording');
});

test('reads a duration with a muted player, which it then stops', async () => {
  const { sound, player } = createPlayer();

  expect(await player.readDurationMs('/audio.aac')).toBe(DURATION_MS);
  expect(sound).toMatchObject({ volume: 0, isPlaying: false });
});

test('reads no duration from an undecodable file', async () => {
  expect(await createPlayer().player.readDurationMs('/corrupt.aac')).toBeNull();
});
