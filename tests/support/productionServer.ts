import {
  createTemporaryEnvironment,
  type TemporaryEnvironment,
} from '../../dev/server/temporaryEnvironment';
import { createServerProcess, type ServerProcess } from './entryPoints';
import { findFreePorts } from './startProgram';
import { signInClient, type TestClient } from './testClient';

export interface ProductionServer {
  /** Stays the same when `api` restarts. */
  url: string;
  variables: TemporaryEnvironment['variables'];
  api: ServerProcess;
  worker: ServerProcess;
  /** Starts one more worker on the same database and media directory. */
  addWorker(): Promise<ServerProcess>;
  /** Signs in a new device, of a new user unless `email` is given. */
  signIn(email?: string): Promise<TestClient>;
  /** Kills every process, and removes the database and the media directory. */
  stop(): Promise<void>;
}

/**
 * Starts main.ts and worker.ts as separate processes, on a new database and with no stand-in. The
 * speech engine is PocketSphinx unless `environment` selects another.
 */
export async function startProductionServer(
  environment: Record<string, string> = {}
): Promise<ProductionServer> {
  const temporaryEnvironment = await createTemporaryEnvironment();
  const [port] = await findFreePorts(1);
  const url = `http://127.0.0.1:${port}`;
  const variables = { ...temporaryEnvironment.variables, ...environment, PORT: `${port}` };
  const api = createServerProcess('main', variables);
  const worker = createServerProcess('worker', variables);
  const serverProcesses = [api, worker];

  async function addWorker(): Promise<ServerProcess> {
    const addedWorker = createServerProcess('worker', variables);
    serverProcesses.push(addedWorker);
    await addedWorker.start();
    return addedWorker;
  }

  async function stop(): Promise<void> {
    await Promise.all(serverProcesses.map(serverProcess => serverProcess.kill()));
    await temporaryEnvironment.remove();
  }

  try {
    await Promise.all([api.start(), worker.start()]);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    url,
    variables,
    api,
    worker,
    addWorker,
    signIn: email => signInClient(url, email),
    stop,
  };
}
