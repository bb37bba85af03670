import { once } from 'node:events';

import { ConfigError } from './parseSettings';

type StopProcess = () => Promise<void>;

/** Calls `startProcess`, waits for SIGINT or SIGTERM, then calls the function that it returned. */
export async function runProcess(startProcess: () => Promise<StopProcess>): Promise<void> {
  try {
    const stopProcess = await startProcess();
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await stopProcess();
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
