import { expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../tests/support/createAnalysisDocument';
import {
  citeSegment,
  createFillerTurns,
  startScriptedLanguageModel,
} from '../../../../../tests/support/scriptedLanguageModel';
import { CONTRADICTION_INSTRUCTION } from './instructions';

const SMALL_CONTEXT = { LLM_CONTEXT_TOKENS: '2048' };
const turns = [
  ['Buyer', 'We signed on Monday.'],
  ['Seller', 'We signed on Friday.'],
];

/** Reports the contradiction only when one request holds both of its statements. */
function compareStatements({ instruction, segments }) {
  const references = segments.filter(segment => segment.text.includes('signed')).map(citeSegment);
  if (instruction !== CONTRADICTION_INSTRUCTION) return [{ text: 'Signing', references }];
  return references.length === 2 ? [{ text: 'The days differ.', kind: 'date', references }] : [];
}

function createDocuments(fillerTurnCount) {
  return turns.map(turn => createAnalysisDocument([turn, ...createFillerTurns(fillerTurnCount)]));
}

async function findContradictions(documents, runScript = compareStatements) {
  const model = await startScriptedLanguageModel(runScript, SMALL_CONTEXT);
  const [{ claims }] = await model.analyzeDocuments({ mode: 'contradictions' }, documents);
  return { claims, requestCount: model.requests.length };
}

test.for([0, 50, 500])(
  'a contradiction is found across %i other segments',
  async fillerTurnCount => {
    const documents = createDocuments(fillerTurnCount);
    expect((await findContradictions(documents)).claims).toEqual([
      {
        text: 'The days differ.',
        references: documents.map(({ segments }) => ({
          segmentId: segments[0].id,
          quote: segments[0].text,
        })),
        contradiction: { kind: 'date', hasLowConfidence: false },
      },
    ]);
  }
);

test('a long input is filtered before its parts are compared', async () => {
  expect((await findContradictions(createDocuments(500))).requestCount).toBeLessThan(40);
});

test('a contradiction is found across the splits of a context overflow', async () => {
  const { claims } = await findContradictions(createDocuments(10), input =>
    input.segments.length > 8 ? new Response(null, { status: 413 }) : compareStatements(input)
  );
  expect(claims).toHaveLength(1);
});

test('a contradiction that several requests report is listed once', async () => {
  const documents = [createAnalysisDocument(turns), createAnalysisDocument(createFillerTurns(60))];
  expect((await findContradictions(documents)).claims).toHaveLength(1);
});

test.for([
  ['an unknown label', { label: 's9', quote: 'Friday' }],
  ['a quote that its segment lacks', { label: 's2', quote: 'Sunday' }],
  ['the same statement twice', { label: 's1', quote: 'Monday' }],
])('a contradiction with %s is dropped', async ([, secondReference]) => {
  const references = [{ label: 's1', quote: 'Monday' }, secondReference];
  const { claims } = await findContradictions(createDocuments(0), () => [
    { text: 'The days differ.', kind: 'date', references },
  ]);
  expect(claims).toEqual([]);
});

test.for([
  ['Monday.', true],
  ['signed', false],
])('low confidence in "%s" sets hasLowConfidence to %s', async ([wordText, expectedFlag]) => {
  const documents = createDocuments(0);
  const [segment] = documents[0].segments;
  segment.words = segment.text.split(' ').map(text => ({ text, startMs: 0, endMs: 0 }));
  segment.lowConfidenceWordIdx = [segment.words.findIndex(word => word.text === wordText)];
  const { claims } = await findContradictions(documents);
  expect(claims[0].contradiction.hasLowConfidence).toBe(expectedFlag);
});
