import { noop } from 'es-toolkit';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '../appError';
import { addBookmarkOperation } from '../bookmarks/operations';
import { createSerialExecutor } from '../serialExecutor';
import { beginRecording, type RecorderContext } from './beginRecording';
import {
  type ActiveRecording,
  isActive,
  type RecorderState,
  type StopReason,
  updateRecording,
} from './recorderState';
import { deleteDraft, measureDraft, recoverRecordings, saveCheckpoint } from './recordingDraft';

/** The app's one recorder. Its commands run in the order of their calls. */
export interface Recorder {
  state: StoreApi<RecorderState>;
  /** Never rejects: a refusal or a failure is reported in `state`. */
  start(): Promise<void>;
  pause(): Promise<void>;
  /** Continues the same file after a pause or an interruption. */
  resume(): Promise<void>;
  addBookmark(): Promise<void>;
  /** Keeps the recording. Its upload stays held for Name & Save. */
  stop(): Promise<void>;
  discard(): Promise<void>;
  /** Resolves once no recording is active. A refused token signs the user out only after this. */
  waitUntilIdle(): Promise<void>;
  /** Stops an active recording, keeps it and releases its upload. */
  close(): Promise<void>;
}

/** Stores the final duration and size of a recording that has ended, and returns the next state. */
async function keepRecording(
  context: RecorderContext,
  recording: ActiveRecording,
  reason: StopReason
): Promise<RecorderState> {
  const draft = await measureDraft(context, recording.draft, recording.durationMs);
  if (draft.file.sizeBytes === 0) {
    await deleteDraft(context, draft);
    return { status: 'failed', error: new AppError('recording_empty') };
  }
  await saveCheckpoint(context, draft);
  return { status: 'stopped', draft, reason };
}

function waitUntilIdle(state: StoreApi<RecorderState>): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = state.subscribe(resolveIfIdle);
    function resolveIfIdle(currentState: RecorderState): void {
      if (currentState.status === 'starting' || isActive(currentState)) return;
      unsubscribe();
      resolve();
    }
    resolveIfIdle(state.getState());
  });
}

export async function openRecorder(context: RecorderContext): Promise<Recorder> {
  const { device, push, queue } = context;
  const state = createStore<RecorderState>(() => ({ status: 'idle' }));
  const runSerially = createSerialExecutor();
  let endRecording: (() => Promise<void>) | undefined;

  const replaceState = (nextState: RecorderState): void => state.setState(nextState, true);

  function runWhileActive(
    runCommand: (recording: ActiveRecording) => Promise<void>
  ): Promise<void> {
    return runSerially(async () => {
      const currentState = state.getState();
      if (isActive(currentState)) await runCommand(currentState);
    });
  }

  async function startRecording(): Promise<void> {
    if (isActive(state.getState())) return;
    replaceState({ status: 'starting' });
    if (await device.microphonePermission.requestPermission())
      endRecording = await beginRecording(
        context,
        state,
        reason => void runWhileActive(recording => stopRecording(recording, reason))
      );
    else replaceState({ status: 'permissionDenied' });
  }

  async function stopRecording(recording: ActiveRecording, reason: StopReason): Promise<void> {
    await endRecording?.();
    try {
      replaceState(await keepRecording(context, recording, reason));
    } catch {
      // A full disk can refuse the checkpoint. The upload is queued already, and reads the size itself.
      replaceState({ status: 'stopped', draft: recording.draft, reason });
    }
  }

  // The app must also open on a full disk. The next launch repeats the recovery.
  await recoverRecordings(context).catch(noop);

  return {
    state,
    start: () =>
      runSerially(() =>
        startRecording().catch((error: unknown) => replaceState({ status: 'failed', error }))
      ),
    pause: () =>
      runWhileActive(async () => {
        await device.audioRecorder.pauseRecording();
        updateRecording(state, () => ({ status: 'paused' }));
      }),
    resume: () =>
      runWhileActive(async () => {
        await device.audioRecorder.resumeRecording();
        updateRecording(state, () => ({ status: 'recording' }));
      }),
    addBookmark: () =>
      runWhileActive(async ({ draft, durationMs }) => {
        await queue.enqueue(addBookmarkOperation, {
          id: createUuid(),
          fileId: draft.file.id,
          timeMs: durationMs,
        });
        updateRecording(state, ({ bookmarkCount }) => ({ bookmarkCount: bookmarkCount + 1 }));
      }),
    stop: () => runWhileActive(recording => stopRecording(recording, 'user')),
    discard: () =>
      runWhileActive(async ({ draft }) => {
        await endRecording?.();
        await deleteDraft(context, draft).finally(() => replaceState({ status: 'discarded' }));
      }),
    waitUntilIdle: () => waitUntilIdle(state),
    close: () =>
      runSerially(async () => {
        const currentState = state.getState();
        if (isActive(currentState)) {
          await stopRecording(currentState, 'user');
          push.releaseFile(currentState.draft.file.id);
        }
        replaceState({ status: 'idle' });
      }),
  };
}
