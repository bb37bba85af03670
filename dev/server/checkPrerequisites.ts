import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { ConfigError } from '../../apps/server/src/parseSettings';

export function checkFfmpeg(): void {
  for (const program of ['ffmpeg', 'ffprobe']) {
    if (spawnSync(program, ['-version']).error) {
      throw new ConfigError(
        `${program} is not on PATH. Install it: apt install ffmpeg, or brew install ffmpeg.`
      );
    }
  }
}

export async function checkPortIsFree(variableName: string, port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() => {
    throw new ConfigError(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName}.`
    );
  });
  await once(server.close(), 'close');
}
