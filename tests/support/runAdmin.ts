import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { spawnEntryPoint } from './entryPoints';

export interface AdminResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs the admin CLI with `variables` as its only settings. */
export async function runAdmin(
  variables: Record<string, string>,
  ...commandArguments: string[]
): Promise<AdminResult> {
  const child = spawnEntryPoint('admin', commandArguments, variables);
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { exitCode: child.exitCode, stdout, stderr };
}
