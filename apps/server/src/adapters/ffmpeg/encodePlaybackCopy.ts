import { SAMPLE_RATE_HZ } from '../speech/speechRecognizer';
import { runFfmpeg } from './runFfmpeg';

/** Encodes mono 16 kHz PCM as AAC in MP4, with the index first so that playback can start early. */
export async function encodePlaybackCopy(
  pcmPath: string,
  outputPath: string,
  signal: AbortSignal
): Promise<void> {
  await runFfmpeg({
    inputPath: pcmPath,
    inputArguments: ['-format_whitelist', 's16le', '-f', 's16le', '-ar', `${SAMPLE_RATE_HZ}`],
    outputArguments: [
      ['-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '48k'],
      ['-movflags', '+faststart', '-f', 'mp4', outputPath],
    ].flat(),
    signal,
  });
}
