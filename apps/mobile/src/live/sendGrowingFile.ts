import { MAX_LIVE_MESSAGE_BYTES } from '@quotepin/contracts';
import { delay } from 'es-toolkit';

import type { LiveSocket } from '../api/liveSocket';
import type { FileSystem } from '../native/fileSystem';

const POLL_INTERVAL_MS = 200;

interface GrowingFile {
  path: string;
  offsetBytes: number;
}

/** Sends the file from `offsetBytes` as it grows, until the socket closes or `signal` aborts. */
export async function sendGrowingFile(
  fileSystem: FileSystem,
  socket: LiveSocket,
  { path, offsetBytes }: GrowingFile,
  signal: AbortSignal
): Promise<void> {
  let nextOffsetBytes = offsetBytes;

  async function sendNewBytes(): Promise<void> {
    const fileSizeBytes = (await fileSystem.getFileSize(path)) ?? 0;
    while (nextOffsetBytes < fileSizeBytes && socket.isOpen()) {
      const sizeBytes = Math.min(fileSizeBytes - nextOffsetBytes, MAX_LIVE_MESSAGE_BYTES);
      socket.sendAudio(await fileSystem.readRange(path, nextOffsetBytes, sizeBytes));
      nextOffsetBytes += sizeBytes;
    }
  }

  while (socket.isOpen() && !signal.aborted) {
    await sendNewBytes();
    await delay(POLL_INTERVAL_MS);
  }
  await sendNewBytes();
}
