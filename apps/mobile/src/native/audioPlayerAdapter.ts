import { withTimeout } from 'es-toolkit';
import { Platform } from 'react-native';
import { createSound } from 'react-native-nitro-sound';

import type { AudioPlayer, PlaybackOptions } from './audioPlayer';

const PROGRESS_INTERVAL_SEC = 0.1;
const DURATION_TIMEOUT_MS = 3000;
const END_TOLERANCE_MS = 1000;
const MUTED_VOLUME = 0;
const FULL_VOLUME = 1;

type Sound = ReturnType<typeof createSound>;

export function createAudioPlayer(isRecording: () => boolean): AudioPlayer {
  const sound = createSound();
  let isPlaying = false;
  let isSeeking = false;
  let currentSpeed = 1;
  let lastPositionMs = 0;

  /** The library always starts at position 0, and accepts a volume only after it has started. */
  async function startMuted(player: Sound, path: string): Promise<void> {
    // On iOS, starting a player switches the audio session to a category with no input.
    if (isRecording()) throw new Error('Playback cannot start during a recording');
    await player.startPlayer(path);
    await player.setVolume(MUTED_VOLUME);
  }

  function addListeners({ onProgress, onEnd, onInterrupt }: PlaybackOptions): void {
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    sound.addPlayBackListener(({ currentPosition, duration }) => {
      // Each end event is preceded by a synthetic position equal to `duration`.
      if (isSeeking || currentPosition === duration) return;
      lastPositionMs = currentPosition;
      onProgress(currentPosition);
    });
    sound.addPlaybackEndListener(({ duration }) => {
      isPlaying = false;
      // iOS also emits this event when a call pauses the player, which can still resume.
      const isInterrupted = Platform.OS === 'ios' && duration - lastPositionMs > END_TOLERANCE_MS;
      if (isInterrupted) onInterrupt();
      else onEnd();
    });
  }

  async function seekTo(positionMs: number): Promise<void> {
    isSeeking = true;
    lastPositionMs = positionMs;
    try {
      await sound.seekToPlayer(positionMs);
    } finally {
      isSeeking = false;
    }
  }

  async function setSpeed(speed: number): Promise<void> {
    currentSpeed = speed;
    // On Android, setting the speed of a paused player starts it.
    if (isPlaying) await sound.setPlaybackSpeed(speed);
  }

  async function stopPlayback(): Promise<void> {
    isPlaying = false;
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  return {
    async startPlayback(path, options) {
      // Without a stop, iOS keeps the progress timer of the previous playback running.
      await stopPlayback();
      isSeeking = true;
      isPlaying = true;
      addListeners(options);
      try {
        await startMuted(sound, path);
        await seekTo(options.positionMs);
        await setSpeed(options.speed);
        await sound.setVolume(FULL_VOLUME);
      } catch (error) {
        await stopPlayback();
        throw error;
      }
    },
    async pausePlayback() {
      if (!isPlaying) return;
      await sound.pausePlayer();
      isPlaying = false;
    },
    async resumePlayback() {
      if (isPlaying) return;
      await sound.resumePlayer();
      isPlaying = true;
      await setSpeed(currentSpeed);
    },
    seekTo,
    setSpeed,
    stopPlayback,
    async readDurationMs(path) {
      // The library reports a duration only in progress events.
      const probe = createSound();
      const firstDurationMs = new Promise<number>(resolve => {
        probe.addPlayBackListener(({ duration }) => resolve(duration));
      });
      try {
        await startMuted(probe, path);
        const durationMs = await withTimeout(() => firstDurationMs, DURATION_TIMEOUT_MS);
        return durationMs > 0 ? durationMs : null;
      } catch {
        return null;
      } finally {
        probe.removePlayBackListener();
        await probe.stopPlayer();
      }
    },
  };
}
