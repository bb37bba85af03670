import { expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../tests/support/createAnalysisDocument';
import {
  citeSegment,
  createCompletionResponse,
  createFillerTurns,
  startScriptedLanguageModel,
} from '../../../../../tests/support/scriptedLanguageModel';

const SMALL_CONTEXT = { LLM_CONTEXT_TOKENS: '2048' };
const statements = ['I paid $100.', 'I paid $200.'];
const document = createAnalysisDocument([
  ['Witness', statements[0]],
  ...createFillerTurns(100),
  ['Witness', statements[1]],
]);
const figuresTask = {
  mode: 'template',
  prompt: '',
  sections: [{ heading: 'Figures', factKind: 'figures' }],
};

function listPayments({ segments }) {
  return segments
    .filter(segment => segment.text.includes('paid'))
    .map(segment => ({ text: segment.text, references: [citeSegment(segment)] }));
}

function listSentTexts(model) {
  return model.inputs.flatMap(input => input.segments).map(segment => segment.text);
}

test('input beyond the context is sent in several requests, each segment once', async () => {
  const model = await startScriptedLanguageModel(listPayments, SMALL_CONTEXT);
  await model.analyzeDocuments(figuresTask, [document]);
  expect(model.inputs.length).toBeGreaterThan(1);
  expect(listSentTexts(model)).toEqual(document.segments.map(segment => segment.text));
});

test('one segment beyond the context is sent completely', async () => {
  const text = 'word '.repeat(1000) + '語'.repeat(3000);
  const model = await startScriptedLanguageModel(() => [], SMALL_CONTEXT);
  await model.analyzeDocuments(figuresTask, [createAnalysisDocument([['Witness', text]])]);
  expect(model.inputs.length).toBeGreaterThan(1);
  expect(listSentTexts(model).join('')).toBe(text);
});

test('the answers of several requests are merged into one', async () => {
  const model = await startScriptedLanguageModel(input => {
    const payments = listPayments(input);
    const references = payments.flatMap(payment => payment.references);
    return payments.length === 2 ? [{ text: '$300 in total.', references }] : payments;
  }, SMALL_CONTEXT);
  const [section] = await model.analyzeDocuments({ mode: 'question', prompt: 'How much?' }, [
    document,
  ]);
  expect(section.claims).toEqual([
    {
      text: '$300 in total.',
      references: [
        { segmentId: document.segments[0].id, quote: statements[0] },
        { segmentId: document.segments.at(-1).id, quote: statements[1] },
      ],
    },
  ]);
});

test('merging ends when the model cites every segment', async () => {
  const model = await startScriptedLanguageModel(
    ({ segments }) => [{ text: 'Everything.', references: segments.map(citeSegment) }],
    SMALL_CONTEXT
  );
  const [section] = await model.analyzeDocuments({ mode: 'summary' }, [document]);
  expect(section.claims.flatMap(claim => claim.references)).toHaveLength(document.segments.length);
});

test.for([
  [
    "llama.cpp's overflow error",
    () => Response.json({ error: { type: 'exceed_context_size_error' } }, { status: 400 }),
  ],
  [
    "vLLM's overflow error",
    () =>
      Response.json(
        { message: "This model's maximum context length is 4096 tokens." },
        { status: 400 }
      ),
  ],
  [
    "Ollama's silent truncation",
    () => createCompletionResponse('{"claims":[]}', 'stop', { prompt_tokens: 1026 }),
  ],
  ['output that stays truncated', () => createCompletionResponse('{"claims":[', 'length')],
])('the input is split again after %s', async ([, createOverflowResponse]) => {
  const model = await startScriptedLanguageModel(input =>
    input.segments.length > 60 ? createOverflowResponse() : listPayments(input)
  );
  const [section] = await model.analyzeDocuments(figuresTask, [document]);
  expect(section.claims.map(claim => claim.text)).toEqual(statements);
});

test('an overflow of a single segment throws', async () => {
  const model = await startScriptedLanguageModel(() => new Response(null, { status: 413 }));
  await expect(model.analyzeDocuments(figuresTask, [document])).rejects.toThrow(
    'exceeds its context'
  );
});
