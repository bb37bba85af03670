import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { mapToRecording, packChunks } from './chunkSpans';
import { FRAME_DURATION_MS } from './frameLevels';
import { getDurationMs } from './timeSpans';

const createLevels = durationMs => new Uint8Array(durationMs / FRAME_DURATION_MS).fill(60);

const durationArbitrary = fc.integer({ min: 1, max: 5000 }).map(count => count * FRAME_DURATION_MS);
const spansArbitrary = fc.array(durationArbitrary, { maxLength: 8 }).map(durations =>
  durations.map((durationMs, index) => ({
    startMs: index * 120_000,
    endMs: index * 120_000 + durationMs,
  }))
);

function checkChunks(isValid) {
  const levels = createLevels(1_000_000);
  fc.assert(
    fc.property(spansArbitrary, spans => isValid(packChunks(spans, levels), spans)),
    { seed: 1 }
  );
}

test('no chunk exceeds 30 s', () => {
  checkChunks(chunks => chunks.every(spans => sumBy(spans, getDurationMs) <= 30_000));
});

test('the chunks hold exactly the speech', () => {
  checkChunks(
    (chunks, spans) => sumBy(chunks.flat(), getDurationMs) === sumBy(spans, getDurationMs)
  );
});

test('continuous speech is cut at its pause', () => {
  const levels = createLevels(40_000).fill(
    10,
    21_840 / FRAME_DURATION_MS,
    22_160 / FRAME_DURATION_MS
  );
  expect(packChunks([{ startMs: 0, endMs: 40_000 }], levels)).toEqual([
    [{ startMs: 0, endMs: 22_000 }],
    [{ startMs: 22_000, endMs: 40_000 }],
  ]);
});

const distantSpans = [
  { startMs: 1000, endMs: 3000 },
  { startMs: 60_000, endMs: 62_000 },
];

test('distant spans share one chunk', () => {
  expect(packChunks(distantSpans, createLevels(62_000))).toEqual([distantSpans]);
});

test.each([
  ['in the second span', [2500, 2800], [60_500, 60_800]],
  ['across the removed silence', [1900, 2400], [60_000, 60_400]],
  ['past the end of the chunk', [4100, 4500], [62_000, 62_000]],
])('a word %s maps into one span', (_name, [startMs, endMs], expectedTimes) => {
  expect(Object.values(mapToRecording({ startMs, endMs }, distantSpans))).toEqual(expectedTimes);
});
