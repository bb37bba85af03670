import { expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../tests/support/createAnalysisDocument';
import {
  createCompletionResponse,
  startScriptedLanguageModel,
} from '../../../../../tests/support/scriptedLanguageModel';
import { stallResponse } from '../../../../../tests/support/scriptedServer';

const task = { mode: 'summary' };
const documents = [createAnalysisDocument([['Witness', 'I signed it on March 3.']])];
const claims = [{ text: 'The witness signed.', references: [] }];

test.for([
  ['status 429', () => new Response(null, { status: 429 })],
  ['status 503', () => new Response(null, { status: 503 })],
  ['truncated output', () => createCompletionResponse('{"claims":[', 'length')],
  ['output that is not JSON', () => createCompletionResponse('Here is the summary')],
  ['output that violates the schema', () => createCompletionResponse('{"claims":[{}]}')],
  ['an error under status 200', () => Response.json({ error: 'busy' })],
])('a request is retried after %s', async ([, createFailure]) => {
  const model = await startScriptedLanguageModel((_, index) =>
    index === 0 ? createFailure() : claims
  );
  expect(await model.analyzeDocuments(task, documents)).toEqual([{ heading: null, claims }]);
});

test('the third failure throws without quoting the response', async () => {
  const model = await startScriptedLanguageModel(() => new Response('March 3', { status: 500 }));
  await expect(model.analyzeDocuments(task, documents)).rejects.toThrow(
    /^The language model returned HTTP status 500$/
  );
  expect(model.requests).toHaveLength(3);
});

test('a refused API key is not retried', async () => {
  const model = await startScriptedLanguageModel(() => new Response(null, { status: 401 }));
  await expect(model.analyzeDocuments(task, documents)).rejects.toThrow('HTTP status 401');
  expect(model.requests).toHaveLength(1);
});

test('a stalled server times out', async () => {
  const model = await startScriptedLanguageModel(stallResponse, { LLM_TIMEOUT_SEC: '0.05' });
  await expect(model.analyzeDocuments(task, documents)).rejects.toThrow('timed out after 0.05 s');
});

test('an aborted analysis is not retried', async () => {
  const controller = new AbortController();
  const model = await startScriptedLanguageModel(() => {
    controller.abort();
    return stallResponse();
  });
  await expect(model.analyzeDocuments(task, documents, controller.signal)).rejects.toThrow(
    'aborted'
  );
  expect(model.requests).toHaveLength(1);
});
