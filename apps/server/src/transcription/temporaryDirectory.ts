import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function runInTemporaryDirectory(
  runOperation: (directory: string) => Promise<void>
): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'quotepin-decode-'));
  try {
    await runOperation(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
