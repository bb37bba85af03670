import { expect, test } from 'vitest';

import { splitTextRuns } from './splitTextRuns';

test('an underlined word inside a highlight has both styles', () => {
  const runs = splitTextRuns('on March 3rd.', [{ start: 3, end: 12 }], [{ start: 9, end: 12 }]);
  expect(runs.map(run => [run.text, run.isHighlighted, run.isUnderlined])).toEqual([
    ['on ', false, false],
    ['March ', true, false],
    ['3rd', true, true],
    ['.', false, false],
  ]);
});
