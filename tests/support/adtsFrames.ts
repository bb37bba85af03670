import { readFile } from 'node:fs/promises';

import { createSpeechFile } from './mediaFixtures';

/** An AAC frame has 1024 samples, and the speech fixture has 16 of them a millisecond. */
const FIXTURE_FRAME_DURATION_MS = 64;

export function splitAdtsFrames(bytes: Buffer): Buffer[] {
  const frames = [];
  for (let offset = 0; offset < bytes.length;) {
    const sizeBytes = (bytes.readUIntBE(offset + 3, 3) >>> 5) & 0x1fff;
    frames.push(bytes.subarray(offset, offset + sizeBytes));
    offset += sizeBytes;
  }
  return frames;
}

/** Returns a function that cuts ADTS bytes out of a file in which a sentence starts every 3 s. */
export async function loadSpeechFrames(durationSec: number) {
  const frames = splitAdtsFrames(await readFile(await createSpeechFile(durationSec, 'aac')));
  const getFrameIndex = (timeSec: number) =>
    Math.floor((timeSec * 1000) / FIXTURE_FRAME_DURATION_MS);
  return (startSec: number, endSec: number) =>
    Buffer.concat(frames.slice(getFrameIndex(startSec), getFrameIndex(endSec)));
}
