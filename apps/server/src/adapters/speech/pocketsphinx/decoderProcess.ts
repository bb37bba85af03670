import { type ChildProcess, fork } from 'node:child_process';
import { on } from 'node:events';
import { extname } from 'node:path';

import { LoggableError } from '../../../logger';
import type { RecognizedWord } from '../speechRecognizer';
import type { DecoderRequest } from './decoder';

/** A process rather than a thread, because the library calls `exit` on a fatal error. */
export function startDecoderProcess(modelDirectory: string): ChildProcess {
  // The entry point is beside this module both as TypeScript in src/ and as JavaScript in dist/.
  const extension = extname(import.meta.url);
  return fork(new URL(`pocketSphinx.child${extension}`, import.meta.url), [modelDirectory], {
    execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
  });
}

/** Rejects when `signal` aborts or the process exits. A process takes one request at a time. */
export async function requestWords(
  decoderProcess: ChildProcess,
  request: DecoderRequest,
  signal: AbortSignal
): Promise<RecognizedWord[]> {
  const messages = on(decoderProcess, 'message', { signal, close: ['exit'] });
  decoderProcess.send(request);
  for await (const [words] of messages) return words;
  const { exitCode, signalCode } = decoderProcess;
  throw new LoggableError(`The PocketSphinx process exited with ${signalCode ?? exitCode}`);
}
