import { expect, test } from 'vitest';

import { findViterbiPath } from './viterbi';

function createSteps(switchPenalty: number) {
  return [-20, 5, -20].map(secondStateLikelihood => ({
    logLikelihoods: [0, secondStateLikelihood],
    switchPenalty,
  }));
}

test('switches state when the gain exceeds both penalties', () => {
  expect(findViterbiPath(createSteps(2), 2)).toEqual([0, 1, 0]);
});

test('keeps the state when both penalties exceed the gain', () => {
  expect(findViterbiPath(createSteps(3), 2)).toEqual([0, 0, 0]);
});
