import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';
import { expect, test, vi } from 'vitest';

import { createAudioRecorder } from './audioRecorderAdapter';

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('react-native-nitro-sound', () => ({
  createSound: vi.fn(),
  AudioEncoderAndroidType: { AAC: 3 },
  OutputFormatAndroidType: { AAC_ADTS: 6 },
}));

/** Pause and resume reject in the same states as in Sound.swift. */
function createFakeSound() {
  const sound = {
    isRecording: false,
    setSubscriptionDuration: vi.fn(),
    addRecordBackListener: listener => (sound.emitProgress = listener),
    removeRecordBackListener: vi.fn(),
    startRecorder: vi.fn(async () => (sound.isRecording = true)),
    stopRecorder: vi.fn(async () => (sound.isRecording = false)),
    pauseRecorder: vi.fn(async () => {
      if (!sound.isRecording) throw new Error('Recorder is not recording');
      sound.isRecording = false;
    }),
    async resumeRecorder() {
      if (sound.isRecording) throw new Error('Recorder is already recording');
      sound.isRecording = true;
    },
  };
  return sound;
}

async function startRecorder(platform) {
  Platform.OS = platform;
  const sound = createFakeSound();
  createSound.mockReturnValue(sound);
  const recorder = createAudioRecorder({
    getFileSize: async path => (path === '/existing.aac' ? 100 : null),
  });
  const onProgress = vi.fn();
  await recorder.startRecording('/new.aac', onProgress);
  return { sound, recorder, onProgress };
}

test('refuses to truncate an existing recording', async () => {
  const { sound, recorder } = await startRecorder('ios');

  await expect(recorder.startRecording('/existing.aac', vi.fn())).rejects.toThrow('truncate');
  expect(sound.startRecorder).toHaveBeenCalledOnce();
});

test('resumes after an iOS interruption', async () => {
  const { sound, recorder } = await startRecorder('ios');
  sound.isRecording = false;

  await recorder.resumeRecording();

  expect(sound.isRecording).toBe(true);
});

test('resumes a recorder that is still running', async () => {
  const { sound, recorder } = await startRecorder('ios');

  await recorder.resumeRecording();

  expect(sound.isRecording).toBe(true);
});

test('pauses the library once for repeated pauses', async () => {
  const { sound, recorder } = await startRecorder('android');

  await recorder.pauseRecording();
  await recorder.pauseRecording();

  expect(sound.pauseRecorder).toHaveBeenCalledOnce();
});

test('reports no progress while Android supplies zero samples', async () => {
  const { sound, onProgress } = await startRecorder('android');

  sound.emitProgress({ currentPosition: 100, currentMetering: -160 });
  sound.emitProgress({ currentPosition: 200, currentMetering: -90 });

  expect(onProgress.mock.calls).toEqual([[{ durationMs: 200, levelDb: -90 }]]);
});

test('stops even when the Android encoder has failed', async () => {
  const { sound, recorder } = await startRecorder('android');
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));

  await recorder.stopRecording();

  expect(recorder.isRecording()).toBe(false);
});

test('is not recording after a failed start', async () => {
  const { sound, recorder } = await startRecorder('ios');
  sound.startRecorder.mockRejectedValueOnce(new Error('Audio session setup failed'));

  await expect(recorder.startRecording('/second.aac', vi.fn())).rejects.toThrow('setup failed');
  expect(recorder.isRecording()).toBe(false);
});
