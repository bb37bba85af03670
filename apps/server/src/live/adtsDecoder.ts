import { spawn } from 'node:child_process';

import { noop } from 'es-toolkit';

import { SAMPLE_RATE_HZ } from '../adapters/speech/speechRecognizer';
import { ApiError } from '../http/apiError';
import { findAdtsFrame } from './findAdtsFrame';

/** Four frames of the largest size that a header can state. */
const MAX_UNSYNCHRONIZED_BYTES = 32 * 1024;
/** About three minutes of a recording. */
const MAX_UNDECODED_BYTES = 1024 * 1024;

const FFMPEG_ARGUMENTS = [
  ['-v', 'quiet', '-protocol_whitelist', 'pipe'],
  // With the default probing, the first samples take up to 3 s.
  ['-f', 'aac', '-probesize', '32', '-analyzeduration', '0', '-i', 'pipe:0'],
  ['-ac', '1', '-ar', String(SAMPLE_RATE_HZ), '-f', 's16le', 'pipe:1'],
].flat();

export interface AdtsDecoder {
  /** Yields mono 16-bit PCM. It ends after `end`, and throws if ffmpeg exits before that. */
  readPcm(): AsyncIterable<Buffer>;
  /** Throws an ApiError for bytes that are not ADTS, or that arrive faster than they are decoded. */
  writeBytes(bytes: Buffer): void;
  end(): void;
}

/** Starts one ffmpeg process, which `signal` kills. */
export function startAdtsDecoder(signal: AbortSignal): AdtsDecoder {
  const ffmpeg = spawn('ffmpeg', FFMPEG_ARGUMENTS, {
    stdio: ['pipe', 'pipe', 'ignore'],
    signal,
    killSignal: 'SIGKILL',
  });
  const { stdin, stdout } = ffmpeg;
  /** Null once the first frame is found: without probing, ffmpeg must start on a frame boundary. */
  let unsynchronizedBytes: Buffer | null = Buffer.alloc(0);
  let hasInputEnded = false;

  ffmpeg.on('error', error => stdout.destroy(error));
  // `readPcm` reports the exit that causes a write error.
  stdin.on('error', noop);

  function synchronizeStream(bytes: Buffer): void {
    const frameOffset = findAdtsFrame(bytes);
    if (frameOffset === undefined && bytes.length > MAX_UNSYNCHRONIZED_BYTES)
      throw new ApiError('invalid_request', `The first ${bytes.length} bytes have no ADTS frame`);
    unsynchronizedBytes = frameOffset === undefined ? bytes : null;
    if (frameOffset !== undefined) stdin.write(bytes.subarray(frameOffset));
  }

  return {
    async *readPcm() {
      yield* stdout;
      if (!hasInputEnded)
        throw new ApiError('invalid_request', 'The ADTS frames cannot be decoded as AAC');
    },
    writeBytes(bytes) {
      if (stdin.writableLength > MAX_UNDECODED_BYTES)
        throw new ApiError(
          'rate_limited',
          `More than ${MAX_UNDECODED_BYTES} bytes are waiting to be decoded`
        );
      if (unsynchronizedBytes) synchronizeStream(Buffer.concat([unsynchronizedBytes, bytes]));
      else stdin.write(bytes);
    },
    end() {
      hasInputEnded = true;
      stdin.end();
    },
  };
}
