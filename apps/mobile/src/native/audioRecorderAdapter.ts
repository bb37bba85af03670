import { Platform } from 'react-native';
import {
  AudioEncoderAndroidType,
  type AudioSet,
  createSound,
  OutputFormatAndroidType,
} from 'react-native-nitro-sound';

import type { AudioRecorder } from './audioRecorder';
import type { FileSystem } from './fileSystem';

const PROGRESS_INTERVAL_SEC = 0.1;
const DIGITAL_SILENCE_DB = -160;
const IS_METERING_ENABLED = true;

// iOS has no container option: the `.aac` extension of the path selects ADTS.
const AUDIO_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 48_000,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  AVFormatIDKeyIOS: 'aac',
};

interface AudioRecorderAdapter extends AudioRecorder {
  /** True from start to stop, pauses included. */
  isRecording(): boolean;
}

export function createAudioRecorder(fileSystem: FileSystem): AudioRecorderAdapter {
  const sound = createSound();
  let status: 'stopped' | 'recording' | 'paused' = 'stopped';

  async function pauseRecording(): Promise<void> {
    // On Android, a second pause adds the paused time to the duration.
    if (status !== 'recording') return;
    try {
      await sound.pauseRecorder();
    } catch (error) {
      // iOS rejects only when an interruption has already paused the recorder.
      if (Platform.OS !== 'ios') throw error;
    }
    status = 'paused';
  }

  async function stopRecording(): Promise<void> {
    sound.removeRecordBackListener();
    // Android rejects when the encoder failed or has no frame yet. The ADTS frames on disk are
    // valid regardless, and the second call cancels the timer that the first left running.
    await sound.stopRecorder().catch(() => sound.stopRecorder());
    status = 'stopped';
  }

  return {
    async startRecording(path, onProgress) {
      if (await fileSystem.getFileSize(path)) {
        throw new Error('path is a non-empty file, which the recorder would truncate');
      }
      if (status !== 'stopped') await stopRecording();

      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
      sound.addRecordBackListener(({ currentPosition, currentMetering = DIGITAL_SILENCE_DB }) => {
        // Android signals no interruption: it supplies zero samples until the microphone is free.
        const isInterrupted = Platform.OS === 'android' && currentMetering === DIGITAL_SILENCE_DB;
        if (!isInterrupted) onProgress({ durationMs: currentPosition, levelDb: currentMetering });
      });
      status = 'recording';
      try {
        await sound.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED);
      } catch (error) {
        await stopRecording();
        throw error;
      }
    },
    pauseRecording,
    async resumeRecording() {
      // The library resumes correctly only after its own pause, which an interruption skips.
      await pauseRecording();
      if (status !== 'paused') return;
      await sound.resumeRecorder();
      status = 'recording';
    },
    stopRecording,
    isRecording: () => status !== 'stopped',
  };
}
