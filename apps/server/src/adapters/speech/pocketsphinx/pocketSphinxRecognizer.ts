import type { ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';

import { attempt, Semaphore } from 'es-toolkit';

import type { RecognitionStream, RecognizedWord, SpeechRecognizer } from '../speechRecognizer';
import { loadBinding } from './binding';
import { getModelOptions } from './decoder';
import { requestWords, startDecoderProcess } from './decoderProcess';
import type { PocketSphinxSettings } from './settings';

export function isPocketSphinxInstalled(settings: PocketSphinxSettings): boolean {
  const [loadError] = attempt(loadBinding);
  const modelPaths = Object.values(getModelOptions(settings.POCKETSPHINX_MODEL_DIRECTORY));
  return !loadError && modelPaths.every(path => existsSync(path));
}

/** The pool fills every core, so it yields to the API and to live streams on the same machine. */
function startPoolProcess(modelDirectory: string): ChildProcess {
  const decoderProcess = startDecoderProcess(modelDirectory);
  const priority = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
  if (decoderProcess.pid) setPriority(decoderProcess.pid, priority);
  return decoderProcess;
}

/** A stream has its own process, because a decoder holds one open utterance. */
function createDecoderStream(modelDirectory: string, signal: AbortSignal): RecognitionStream {
  signal.throwIfAborted();
  const decoderProcess = startDecoderProcess(modelDirectory);
  signal.addEventListener('abort', () => decoderProcess.kill());
  return {
    continueUtterance: samples =>
      requestWords(decoderProcess, { kind: 'continue', samples }, signal),
    finishUtterance: samples => requestWords(decoderProcess, { kind: 'finish', samples }, signal),
  };
}

/** Decodes chunks in a pool of child processes, each of which starts when it is first needed. */
export function createPocketSphinxRecognizer(settings: PocketSphinxSettings): SpeechRecognizer {
  const semaphore = new Semaphore(settings.POCKETSPHINX_PROCESS_COUNT);
  const busyProcesses = new Set<ChildProcess>();
  let idleProcesses: ChildProcess[] = [];

  async function decodeInPool(samples: Int16Array, signal: AbortSignal): Promise<RecognizedWord[]> {
    signal.throwIfAborted();
    idleProcesses = idleProcesses.filter(idleProcess => idleProcess.connected);
    const decoderProcess =
      idleProcesses.pop() ?? startPoolProcess(settings.POCKETSPHINX_MODEL_DIRECTORY);
    busyProcesses.add(decoderProcess);
    try {
      const words = await requestWords(decoderProcess, { kind: 'whole', samples }, signal);
      idleProcesses.push(decoderProcess);
      return words;
    } catch (error) {
      // Its late response must never reach the next request, which can be another user's.
      decoderProcess.kill();
      throw error;
    } finally {
      busyProcesses.delete(decoderProcess);
    }
  }

  return {
    engine: 'pocketsphinx',
    languages: isPocketSphinxInstalled(settings) ? ['en'] : [],
    concurrency: settings.POCKETSPHINX_PROCESS_COUNT,
    async recognizeChunk(samples, { signal }) {
      await semaphore.acquire();
      return decodeInPool(samples, signal).finally(() => semaphore.release());
    },
    createRecognitionStream: ({ signal }) =>
      createDecoderStream(settings.POCKETSPHINX_MODEL_DIRECTORY, signal),
    async close() {
      for (const decoderProcess of [...idleProcesses, ...busyProcesses]) decoderProcess.kill();
    },
  };
}
