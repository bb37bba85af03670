// Rebuilds the committed `.opus` and `.vtt` files from `interviews.ts`. Needs flite on PATH:
// npx tsx dev/samples/synthesizeSamples.ts
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { INTERVIEWER, SAMPLE_INTERVIEWS, type SampleInterview } from './interviews';

const PCM_FORMAT = ['-f', 's16le', '-ar', '16000', '-ac', '1'];
const PCM_BYTES_PER_MS = 32;
const PAUSE = Buffer.alloc(500 * PCM_BYTES_PER_MS);

function synthesizeSpeech(text: string, voice: string): Buffer {
  const directory = mkdtempSync(join(tmpdir(), 'quotepin-sample-'));
  const wavPath = join(directory, 'turn.wav');
  execFileSync('flite', ['-voice', voice, '-t', text, '-o', wavPath]);
  const samples = execFileSync('ffmpeg', ['-v', 'error', '-i', wavPath, ...PCM_FORMAT, '-']);
  rmSync(directory, { recursive: true });
  return samples;
}

function formatCueTime(offsetBytes: number): string {
  return new Date(offsetBytes / PCM_BYTES_PER_MS).toISOString().slice(11, 23);
}

function synthesizeInterview({ name, witness, witnessVoice, exchanges }: SampleInterview): void {
  const turns = exchanges.flatMap(([question, answer]) => [
    { speaker: INTERVIEWER.name, text: question, voice: INTERVIEWER.voice },
    { speaker: witness, text: answer, voice: witnessVoice },
  ]);
  let audio = PAUSE;
  let subtitles = 'WEBVTT\n';
  for (const { speaker, text, voice } of turns) {
    const samples = synthesizeSpeech(text, voice);
    subtitles += `\n${formatCueTime(audio.length)} --> ${formatCueTime(audio.length + samples.length)}\n<v ${speaker}>${text}\n`;
    audio = Buffer.concat([audio, samples, PAUSE]);
  }
  const basePath = join(import.meta.dirname, name);
  writeFileSync(`${basePath}.vtt`, subtitles);
  execFileSync(
    'ffmpeg',
    ['-v', 'error', '-y', ...PCM_FORMAT, '-i', '-', '-b:a', '14k', `${basePath}.opus`],
    { input: audio }
  );
}

SAMPLE_INTERVIEWS.forEach(synthesizeInterview);
