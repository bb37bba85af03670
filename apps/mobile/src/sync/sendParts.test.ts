import { delay, range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';

import { sendParts } from './sendParts';

test.each([
  ['a fast link gets 4 parts at a time after the first', 100, [0, 100, 100, 100, 100, 200]],
  ['a slow link gets one part at a time', 5000, [0, 5000, 10_000, 15_000, 20_000, 25_000]],
])('%s', async (_name, partDurationMs, expectedStartTimesMs) => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const startTimesMs = [];

  void sendParts(range(6), () => {
    startTimesMs.push(Date.now());
    return delay(partDurationMs);
  });
  await vi.runAllTimersAsync();

  expect(startTimesMs).toEqual(expectedStartTimesMs);
});
