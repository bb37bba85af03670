import { expect, test } from 'vitest';

import { formatResultText } from './formatResultText';

const claims = [{ text: 'Ann: In March.', markers: [1, 2] }];

test.each([
  ['question', null, 'Ann: In March. [1][2]'],
  ['question', 'Closest passages', '(Closest passages) Ann: In March. [1][2]'],
  ['summary', 'Contract', 'Ann: In March. [1][2]'],
  ['template', 'Dates', 'Dates\nAnn: In March. [1][2]'],
])('a %s with the heading %s has one claim a line', (mode, heading, expectedText) => {
  expect(formatResultText({ mode, sections: [{ heading, claims }] })).toBe(expectedText);
});
