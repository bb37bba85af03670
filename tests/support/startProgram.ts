import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { waitUntil } from './waitUntil';

export interface ProgramOptions {
  /** The program is ready once this URL answers with a 2xx status. */
  healthUrl: string;
  environment?: Record<string, string>;
  workingDirectory?: string;
}

export interface Program {
  /** Sends SIGKILL and waits for the exit. */
  stop(): Promise<void>;
}

/** Returns `portCount` distinct loopback ports, for a program that cannot listen on port 0. */
export async function findFreePorts(portCount: number): Promise<number[]> {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const ports = servers.map(server => (server.address() as AddressInfo).port);
  await Promise.all(servers.map(server => once(server.close(), 'close')));
  return ports;
}

/** Starts a server program and waits until it is ready. An early exit throws with its stderr. */
export async function startProgram(
  path: string,
  commandArguments: string[],
  { healthUrl, environment, workingDirectory }: ProgramOptions
): Promise<Program> {
  const child = spawn(path, commandArguments, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  await once(child, 'spawn');
  const exitEvent = once(child, 'exit');
  let errorOutput = '';
  child.stderr.on('data', chunk => (errorOutput += chunk));

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exitEvent;
  }

  try {
    await waitUntil(async () => {
      const exitReason = child.exitCode ?? child.signalCode;
      if (exitReason !== null) throw new Error(`${path} exited with ${exitReason}: ${errorOutput}`);
      const response = await fetch(healthUrl).catch(() => undefined);
      return response?.ok;
    });
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
