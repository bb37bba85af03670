import { expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../../tests/support/createAnalysisDocument';
import { createExcerpts } from '../excerpts/excerpt';
import { splitTurns } from '../text/turns';
import { summarizeDocuments } from './summarizeDocuments';

const BOILER_TURN = ['Ann', 'The boiler in the basement leaks water.'];
const BUDGET_TURN = ['Bob', 'The budget for the library needs a grant.'];
const MEETING = createAnalysisDocument([
  ...Array(90).fill(BOILER_TURN),
  ...Array(90).fill(BUDGET_TURN),
]);

function createSummary(...documents) {
  return summarizeDocuments(createExcerpts(documents.flatMap(splitTurns)));
}

test('covers each topic once, in order', () => {
  expect(createSummary(MEETING).map(({ claims }) => claims.map(claim => claim.text))).toEqual([
    [BOILER_TURN.join(': ')],
    [BUDGET_TURN.join(': ')],
  ]);
});

test('heads each topic with its own nouns', () => {
  expect(createSummary(MEETING).map(section => section.heading)).toEqual([
    expect.stringMatching(/boiler/i),
    expect.stringMatching(/budget/i),
  ]);
});

test('leaves out fillers and questions', () => {
  const document = createAnalysisDocument([
    ['Bob', 'Um, yeah, okay.'],
    BOILER_TURN,
    ['Bob', 'Has the plumber checked the valve?'],
  ]);
  expect(createSummary(document)[0].claims.map(claim => claim.text)).toEqual([
    BOILER_TURN.join(': '),
  ]);
});

test('names the file in each heading when there are several', () => {
  const sections = createSummary(
    createAnalysisDocument([BOILER_TURN], { title: 'Tenant' }),
    createAnalysisDocument([BUDGET_TURN], { title: 'Council' })
  );
  expect(sections.map(section => section.heading.split(':')[0])).toEqual(['Tenant', 'Council']);
});
