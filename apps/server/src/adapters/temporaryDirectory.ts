import { lstat, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DIRECTORY_PREFIX = 'quotepin-work-';
/** Longer than the timeout of any decode job. */
const MAX_DIRECTORY_AGE_MS = 2 * 60 * 60 * 1000;

async function removeIfAbandoned(directory: string): Promise<void> {
  const { mtimeMs } = await lstat(directory);
  if (Date.now() - mtimeMs > MAX_DIRECTORY_AGE_MS) await rm(directory, { recursive: true });
}

/** Removes the audio that a killed process left on this machine. */
async function removeAbandonedDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter(name => name.startsWith(DIRECTORY_PREFIX));
  // A directory can belong to another system user, or be removed by another job at the same time.
  await Promise.allSettled(names.map(name => removeIfAbandoned(join(tmpdir(), name))));
}

export async function runInTemporaryDirectory<T>(
  runOperation: (directory: string) => Promise<T>
): Promise<T> {
  await removeAbandonedDirectories();
  const directory = await mkdtemp(join(tmpdir(), DIRECTORY_PREFIX));
  try {
    return await runOperation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
