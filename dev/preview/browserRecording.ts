import { AdtsOutputFormat, AudioSample, AudioSampleSource, NullTarget, Output } from 'mediabunny';

import type { RecordingProgress } from '../../apps/mobile/src/native/audioRecorder';
import { createSerialExecutor } from '../../apps/mobile/src/serialExecutor';
import { writeBlob } from './browserFileSystem';

const SAMPLE_RATE_HZ = 44_100;
const BIT_RATE = 48_000;
const BLOCK_SAMPLE_COUNT = SAMPLE_RATE_HZ / 10;
const DIGITAL_SILENCE_DB = -160;

export interface BrowserRecording {
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
}

export function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false },
  });
}

export function closeMicrophone(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function measurePeakDb(samples: Float32Array): number {
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return Math.max(DIGITAL_SILENCE_DB, 20 * Math.log10(peak));
}

async function captureMonoSamples(
  stream: MediaStream,
  onSamples: (samples: Float32Array) => void
): Promise<AudioContext> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  await context.audioWorklet.addModule(new URL('./captureProcessor.js', import.meta.url));
  const node = new AudioWorkletNode(context, 'capture', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  });
  node.port.onmessage = event => onSamples(event.data);
  context.createMediaStreamSource(stream).connect(node);
  return context;
}

/** Records mono ADTS to `path`, which grows during the recording as it does on a phone. */
export async function startBrowserRecording(
  path: string,
  onProgress: (progress: RecordingProgress) => void
): Promise<BrowserRecording> {
  const runSerially = createSerialExecutor();
  const pendingSamples: number[] = [];
  const pendingFrames: BlobPart[] = [];
  let file = new Blob();
  let durationSec = 0;

  const source = new AudioSampleSource({ codec: 'aac', bitrate: BIT_RATE });
  const output = new Output({
    format: new AdtsOutputFormat({ onFrame: frame => pendingFrames.push(frame.slice()) }),
    target: new NullTarget(),
  });
  output.addAudioTrack(source);
  await output.start();

  function writeFrames(): Promise<void> {
    file = new Blob([file, ...pendingFrames.splice(0)]);
    return writeBlob(path, file);
  }

  async function encodeSamples(minSampleCount: number): Promise<void> {
    if (pendingSamples.length < minSampleCount) return;
    const data = Float32Array.from(pendingSamples.splice(0));
    const sample = new AudioSample({
      data,
      format: 'f32',
      numberOfChannels: 1,
      sampleRate: SAMPLE_RATE_HZ,
      timestamp: durationSec,
    });
    durationSec += sample.duration;
    await source.add(sample).finally(() => sample.close());
    await writeFrames();
    onProgress({ durationMs: durationSec * 1000, levelDb: measurePeakDb(data) });
  }

  const stream = await openMicrophone();
  const context = await captureMonoSamples(stream, samples => {
    pendingSamples.push(...samples);
    void runSerially(() => encodeSamples(BLOCK_SAMPLE_COUNT));
  });

  return {
    pause: () => context.suspend(),
    resume: () => context.resume(),
    async stop() {
      closeMicrophone(stream);
      await context.close();
      await runSerially(() => encodeSamples(1));
      await output.finalize();
      await writeFrames();
    },
  };
}
