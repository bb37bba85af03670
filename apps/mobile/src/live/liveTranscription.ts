import { delay, noop, pick } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { openLiveSocket } from '../api/liveSocket';
import { type AppErrorCode, getErrorCode } from '../appError';
import { type ActiveRecording, isActive, type RecorderState } from '../recording/recorderState';
import type { SyncContext } from '../sync/syncContext';
import { appendGap, applyMessage, type LiveConnection, type LiveState } from './liveState';
import { sendGrowingFile } from './sendGrowingFile';

/** When Live is first switched on within this time, it starts from the beginning of the recording. */
const MAX_CATCH_UP_MS = 5000;
/** Keeps the backoff to a few seconds. */
const MAX_BACKOFF_STEP = 3;
const TRANSIENT_ERROR_CODES: AppErrorCode[] = [
  'network_unavailable',
  'internal_error',
  'rate_limited',
  'unknown',
];

/** The live text of one recording. It only reads the recorder's state and file, so its failures cannot reach them. */
export interface LiveTranscription {
  state: StoreApi<LiveState>;
  start(): void;
  /** Resolves when the server has sent its last words. */
  stop(): Promise<void>;
}

export function createLiveTranscription(
  context: SyncContext,
  recorderState: StoreApi<RecorderState>
): LiveTranscription {
  const { api, device, storage } = context;
  const state = createStore<LiveState>(() => ({
    connection: { status: 'off' },
    lines: [],
    partialText: '',
  }));
  let controller = new AbortController();
  let activeRun = Promise.resolve();
  let hasConnected = false;
  let failureCount = 0;

  function setConnection(connection: LiveConnection, signal: AbortSignal): void {
    if (!signal.aborted) state.setState({ connection });
  }

  /** Streams over one socket, and returns the code with which it closed. */
  async function streamRecording(
    { draft, durationMs }: ActiveRecording,
    signal: AbortSignal
  ): Promise<AppErrorCode> {
    const path = storage.resolveUri(draft.localUri);
    const startsAtBeginning = !hasConnected && durationMs <= MAX_CATCH_UP_MS;
    const offsetBytes = startsAtBeginning ? 0 : ((await device.fileSystem.getFileSize(path)) ?? 0);
    const socket = await openLiveSocket(api, device, {
      file: pick(draft.file, ['id', 'title', 'language']),
      startMs: startsAtBeginning ? 0 : durationMs,
      onMessage(message) {
        if (message.type === 'final') failureCount = 0;
        state.setState(current => applyMessage(current, message));
      },
    });
    if (hasConnected) state.setState(appendGap);
    hasConnected = true;
    setConnection({ status: 'streaming' }, signal);
    await sendGrowingFile(device.fileSystem, socket, { path, offsetBytes }, signal).finally(
      socket.finish
    );
    return (await socket.closed).code;
  }

  async function streamWithReconnects(signal: AbortSignal): Promise<void> {
    while (!signal.aborted) {
      const recording = recorderState.getState();
      if (!isActive(recording)) return;
      const errorCode = await streamRecording(recording, signal).catch(getErrorCode);
      if (!TRANSIENT_ERROR_CODES.includes(errorCode))
        return setConnection({ status: 'refused', errorCode }, signal);
      setConnection({ status: 'disconnected' }, signal);
      await delay(context.getRetryDelayMs(Math.min(failureCount++, MAX_BACKOFF_STEP)), {
        signal,
      }).catch(noop);
    }
  }

  return {
    state,
    start() {
      controller.abort();
      controller = new AbortController();
      const { signal } = controller;
      setConnection({ status: 'connecting' }, signal);
      activeRun = activeRun.then(() => streamWithReconnects(signal));
    },
    stop() {
      controller.abort();
      state.setState({ connection: { status: 'off' } });
      return activeRun;
    },
  };
}
