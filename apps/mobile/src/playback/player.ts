import { CLIP_DURATION_MS } from '@quotepin/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '../appError';
import { createSerialExecutor } from '../serialExecutor';
import { findFile } from '../storage/fileQueries';
import type { SyncContext } from '../sync/syncContext';
import type { AudioDownloads } from './audioDownloads';
import { type AudioSource, findAudioSource } from './findAudioSource';

export interface PlayerState {
  fileId: string | null;
  isPlaying: boolean;
  positionMs: number;
  speed: number;
  /** Why the last command failed. */
  error: unknown;
}

/** The app's one player. The state changes at once; a failure is reported in `state.error`. */
export interface Player {
  state: StoreApi<PlayerState>;
  /** Plays from `positionMs`, or from where the file was paused. */
  play(fileId: string, positionMs?: number): Promise<void>;
  pause(): Promise<void>;
  /** Moves the position, and keeps playing or stays paused. */
  seekTo(fileId: string, positionMs: number): Promise<void>;
  setSpeed(speed: number): Promise<void>;
  /** Releases the audio session. */
  stop(): Promise<void>;
  /** Stops playback and refuses to play until the returned function is called. For the recorder. */
  suspend(): Promise<() => void>;
}

export function getPositionMs(state: PlayerState, fileId: string): number {
  return state.fileId === fileId ? state.positionMs : 0;
}

export function createPlayer(context: SyncContext, audioDownloads: AudioDownloads): Player {
  const { audioPlayer, fileSystem } = context.device;
  const state = createStore<PlayerState>(() => ({
    fileId: null,
    isPlaying: false,
    positionMs: 0,
    speed: 1,
    error: null,
  }));
  const runSerially = createSerialExecutor();
  let loadedSource: AudioSource | null = null;
  /** Belongs to the `play` call that is still loading or seeking. A later command aborts it. */
  let activeStart: AbortController | null = null;
  let isSuspended = false;

  function cancelStart(): void {
    activeStart?.abort();
    activeStart = null;
  }

  async function unloadSource(): Promise<void> {
    const source = loadedSource;
    if (!source) return;
    loadedSource = null;
    await audioPlayer.stopPlayback();
    if (source.clipStartMs !== null) await fileSystem.deletePath(source.path);
  }

  function runCommand(sendCommand: () => Promise<void>, signal?: AbortSignal): Promise<void> {
    return runSerially(sendCommand).catch((error: unknown) => {
      if (!signal?.aborted) state.setState({ isPlaying: false, error });
    });
  }

  async function handleEnd(fileId: string, { clipStartMs }: AudioSource): Promise<void> {
    await runCommand(unloadSource);
    const file = await context.database.read(queries => findFile(queries, fileId));
    if (activeStart || loadedSource) return;
    const nextClipStartMs = clipStartMs === null ? Infinity : clipStartMs + CLIP_DURATION_MS;
    if (file && nextClipStartMs < file.durationSec * 1000)
      await player.play(fileId, nextClipStartMs);
    else state.setState({ isPlaying: false, positionMs: 0 });
  }

  async function startAt(fileId: string, positionMs: number, signal: AbortSignal): Promise<void> {
    if (isSuspended) throw new AppError('recording_in_progress');
    if (loadedSource?.clipStartMs !== null) await unloadSource();
    const source = await findAudioSource(context, audioDownloads, { fileId, positionMs, signal });
    if (signal.aborted) return;
    const { speed } = state.getState();
    if (loadedSource?.path === source.path) {
      await audioPlayer.seekTo(positionMs);
      await audioPlayer.resumePlayback();
      await audioPlayer.setSpeed(speed);
      return;
    }
    await unloadSource();
    const offsetMs = source.clipStartMs ?? 0;
    await audioPlayer.startPlayback(source.path, {
      positionMs: positionMs - offsetMs,
      speed,
      onProgress(sourcePositionMs) {
        // Progress from before a seek or a pause would move the position back.
        if (!activeStart && state.getState().isPlaying)
          state.setState({ positionMs: offsetMs + sourcePositionMs });
      },
      onEnd: () => void handleEnd(fileId, source),
      onInterrupt: () => state.setState({ isPlaying: false }),
    });
    loadedSource = source;
  }

  const player: Player = {
    state,
    async play(fileId, positionMs = getPositionMs(state.getState(), fileId)) {
      if (fileId !== state.getState().fileId) void player.stop();
      cancelStart();
      const start = new AbortController();
      activeStart = start;
      state.setState({ fileId, positionMs, isPlaying: true });
      await runCommand(() => startAt(fileId, positionMs, start.signal), start.signal);
      if (activeStart === start) activeStart = null;
    },
    pause() {
      cancelStart();
      state.setState({ isPlaying: false });
      return runCommand(async () => {
        if (loadedSource) await audioPlayer.pausePlayback();
      });
    },
    async seekTo(fileId, positionMs) {
      if (fileId !== state.getState().fileId) void player.stop();
      if (state.getState().isPlaying) await player.play(fileId, positionMs);
      else state.setState({ fileId, positionMs });
    },
    setSpeed(speed) {
      state.setState({ speed });
      return runCommand(async () => {
        if (loadedSource && state.getState().isPlaying) await audioPlayer.setSpeed(speed);
      });
    },
    stop() {
      cancelStart();
      state.setState({ isPlaying: false });
      return runCommand(unloadSource);
    },
    async suspend() {
      isSuspended = true;
      await player.stop();
      return () => {
        isSuspended = false;
      };
    },
  };
  return player;
}
