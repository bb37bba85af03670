import { invariant } from 'es-toolkit';
import {
  AdtsOutputFormat,
  type AudioSample,
  MediaStreamAudioTrackSource,
  NullTarget,
  Output,
} from 'mediabunny';

import type { RecordingProgress } from '../../apps/mobile/src/native/audioRecorder';
import { writeBlob } from './browserFileSystem';

const BIT_RATE = 48_000;
const WRITE_INTERVAL_MS = 100;
const DIGITAL_SILENCE_DB = -160;

export interface BrowserRecording {
  pause(): void;
  resume(): void;
  stop(): Promise<void>;
}

export async function openMicrophoneTrack(): Promise<MediaStreamAudioTrack> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false },
  });
  const [track] = stream.getAudioTracks();
  invariant(track, 'getUserMedia returned no audio track');
  return track;
}

function measurePeakDb(sample: AudioSample): number {
  const values = new Float32Array(sample.numberOfFrames);
  sample.copyTo(values, { planeIndex: 0, format: 'f32-planar' });
  return Math.max(DIGITAL_SILENCE_DB, 20 * Math.log10(Math.max(...values.map(Math.abs))));
}

/** Records mono ADTS to `path`, which grows during the recording as it does on a phone. */
export async function startBrowserRecording(
  path: string,
  onProgress: (progress: RecordingProgress) => void
): Promise<BrowserRecording> {
  const track = await openMicrophoneTrack();
  const unwrittenFrames: BlobPart[] = [];
  let file = new Blob();
  let progress: RecordingProgress = { durationMs: 0, levelDb: DIGITAL_SILENCE_DB };

  const source = new MediaStreamAudioTrackSource(track, {
    codec: 'aac',
    bitrate: BIT_RATE,
    transform: {
      numberOfChannels: 1,
      process(sample) {
        progress = {
          durationMs: progress.durationMs + sample.duration * 1000,
          levelDb: measurePeakDb(sample),
        };
        return sample;
      },
    },
  });
  source.errorPromise.catch(reportError);
  const output = new Output({
    format: new AdtsOutputFormat({ onFrame: frame => unwrittenFrames.push(frame.slice()) }),
    target: new NullTarget(),
  });
  output.addAudioTrack(source);
  await output.start();

  async function writeFrames(): Promise<void> {
    if (unwrittenFrames.length === 0) return;
    file = new Blob([file, ...unwrittenFrames.splice(0)]);
    onProgress(progress);
    await writeBlob(path, file);
  }
  const writeTimer = setInterval(writeFrames, WRITE_INTERVAL_MS);

  return {
    pause: () => source.pause(),
    resume: () => source.resume(),
    async stop() {
      clearInterval(writeTimer);
      await output.finalize().finally(() => track.stop());
      await writeFrames();
    },
  };
}
