import fc from 'fast-check';
import { expect, test } from 'vitest';

import { loadSpeechFrames, splitAdtsFrames } from '../../../../tests/support/adtsFrames';
import { findAdtsFrame } from './findAdtsFrame';

const speech = (await loadSpeechFrames(6))(0, 6);
const frameOffsets = splitAdtsFrames(speech).map(frame => frame.byteOffset - speech.byteOffset);

test('the next frame boundary is found from any offset', () => {
  fc.assert(
    fc.property(fc.nat(frameOffsets.at(-3)), offset => {
      expect(offset + findAdtsFrame(speech.subarray(offset))).toBe(
        frameOffsets.find(frameOffset => frameOffset >= offset)
      );
    }),
    { seed: 1 }
  );
});

test('a lone header is not a frame boundary', () => {
  const header = speech.subarray(0, 7);
  expect(findAdtsFrame(Buffer.concat([header, speech]))).toBe(header.length);
});
