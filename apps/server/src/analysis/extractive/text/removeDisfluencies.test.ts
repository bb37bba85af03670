import { expect, test } from 'vitest';

import { removeDisfluencies } from './removeDisfluencies';

test.each([
  ['Um, we signed the, uh, lease.', 'We signed the lease.'],
  ['I I took the the van.', 'I took the van.'],
  ['Well, it\nrained .', 'It rained.'],
])('cleans %j', (text, expected) => {
  expect(removeDisfluencies(text)).toBe(expected);
});

test.each([
  'Uh-huh.',
  'Uh-uh, not me.',
  'Uh huh.',
  'Uh uh.',
  'Mm hmm.',
  'We drove to the ER.',
  'The gap was 5 mm wide.',
  'It was in twenty twenty.',
  'She had had enough.',
  'He got an A a year ago.',
])('leaves "%s" unchanged', text => {
  expect(removeDisfluencies(text)).toBe(text);
});
