import { SAMPLES_PER_MS } from '../adapters/speech/speechRecognizer';

export const BLOCK_DURATION_MS = 100;

const MAX_BACKLOG_MS = 10_000;
const IDLE_TIMEOUT_MS = 3000;
const BLOCK_SIZE_BYTES = BLOCK_DURATION_MS * SAMPLES_PER_MS * Int16Array.BYTES_PER_ELEMENT;

export interface AudioBlock {
  /** The time in the recording. */
  startMs: number;
  samples: Int16Array;
}

/** The decoded audio that waits for the recognizer. Beyond MAX_BACKLOG_MS it is dropped. */
export interface AudioBacklog {
  /** Takes all waiting blocks, which are consecutive. Returns none after IDLE_TIMEOUT_MS without audio, and null at its end. */
  takeBlocks(): Promise<AudioBlock[] | null>;
}

export function createAudioBacklog(
  pcmChunks: AsyncIterable<Buffer>,
  startMs: number
): AudioBacklog {
  let blocks: AudioBlock[] = [];
  let notifyReader: (() => void) | undefined;

  async function collectBlocks(): Promise<void> {
    let bytes = Buffer.alloc(0);
    let blockStartMs = startMs;
    for await (const chunk of pcmChunks) {
      bytes = Buffer.concat([bytes, chunk]);
      while (bytes.length >= BLOCK_SIZE_BYTES) {
        // Dropping all of it ends the delay. Dropping only the oldest block would make it permanent.
        if (blocks.length * BLOCK_DURATION_MS >= MAX_BACKLOG_MS) blocks = [];
        const samples = new Int16Array(new Uint8Array(bytes.subarray(0, BLOCK_SIZE_BYTES)).buffer);
        blocks.push({ startMs: blockStartMs, samples });
        blockStartMs += BLOCK_DURATION_MS;
        bytes = bytes.subarray(BLOCK_SIZE_BYTES);
        notifyReader?.();
      }
    }
  }

  let hasEnded = false;
  const collection = collectBlocks();
  void Promise.allSettled([collection]).then(() => {
    hasEnded = true;
    notifyReader?.();
  });

  async function waitForAudio(): Promise<void> {
    const timer = setTimeout(() => notifyReader?.(), IDLE_TIMEOUT_MS);
    await new Promise<void>(resolve => (notifyReader = resolve));
    clearTimeout(timer);
  }

  return {
    async takeBlocks() {
      if (blocks.length === 0 && !hasEnded) await waitForAudio();
      // Rejects if the decoder failed.
      if (hasEnded) await collection;
      return hasEnded && blocks.length === 0 ? null : blocks.splice(0);
    },
  };
}
