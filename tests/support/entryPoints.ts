import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { pickBy } from 'es-toolkit';

import { waitUntil } from './waitUntil';

/** No other variable is inherited, so that a developer's own settings cannot reach a test. */
const INHERITED_VARIABLE_PATTERN = /^(PATH|HOME|USER|TMPDIR|PG[A-Z]+)$/;
const READY_MESSAGES = { main: 'API started', worker: 'Worker started' };

type Variables = Record<string, string>;

export interface ServerProcess {
  /** The stdout and stderr of every run. */
  logLines: string[];
  getProcessId(): number | undefined;
  /** Starts the process, also after `stop` or `kill`, and waits until it is ready. */
  start(): Promise<void>;
  /** Sends SIGTERM and waits for the exit. */
  stop(): Promise<void>;
  /** Sends SIGKILL and waits for the exit. */
  kill(): Promise<void>;
}

/** Runs an entry point of apps/server/src without a wrapper process, so that signals reach it. */
export function spawnEntryPoint(name: string, commandArguments: string[], variables: Variables) {
  const inheritedVariables = pickBy(process.env, (_value, key) =>
    INHERITED_VARIABLE_PATTERN.test(String(key))
  );
  return spawn(
    process.execPath,
    ['--import', 'tsx', `apps/server/src/${name}.ts`, ...commandArguments],
    {
      env: { ...inheritedVariables, ...variables },
      stdio: ['ignore', 'pipe', 'pipe'],
    }
  );
}

export function createServerProcess(
  name: keyof typeof READY_MESSAGES,
  variables: Variables
): ServerProcess {
  const logLines: string[] = [];
  let runningChild: ChildProcess | undefined;

  async function sendSignal(signal: NodeJS.Signals): Promise<void> {
    if (!runningChild) return;
    runningChild.kill(signal);
    await once(runningChild, 'exit');
  }

  return {
    logLines,
    getProcessId: () => runningChild?.pid,
    async start() {
      const firstLineIndex = logLines.length;
      const child = spawnEntryPoint(name, [], { ...variables, LOG_LEVEL: 'info' });
      runningChild = child.on('exit', () => (runningChild = undefined));
      for (const input of [child.stdout, child.stderr])
        createInterface({ input }).on('line', line => logLines.push(line));
      await waitUntil(() => {
        const output = logLines.slice(firstLineIndex).join('\n');
        if (!runningChild) throw new Error(`${name}.ts exited before it was ready: ${output}`);
        return output.includes(READY_MESSAGES[name]);
      });
    },
    stop: () => sendSignal('SIGTERM'),
    kill: () => sendSignal('SIGKILL'),
  };
}
