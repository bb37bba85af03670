import { SAMPLE_RATE_HZ } from '../speechRecognizer';

const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const BYTES_PER_SAMPLE = Int16Array.BYTES_PER_ELEMENT;
const BITS_PER_SAMPLE = 16;

function createRiffChunk(chunkId: string, content: Blob): Blob {
  return new Blob([chunkId, Uint32Array.of(content.size), content]);
}

export function encodeWav(samples: Int16Array): Blob {
  const format = new Blob([
    Uint16Array.of(PCM_FORMAT, CHANNEL_COUNT),
    Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE),
    Uint16Array.of(BYTES_PER_SAMPLE, BITS_PER_SAMPLE),
  ]);
  const data = new Blob([samples.slice()]);
  return createRiffChunk(
    'RIFF',
    new Blob(['WAVE', createRiffChunk('fmt ', format), createRiffChunk('data', data)])
  );
}
