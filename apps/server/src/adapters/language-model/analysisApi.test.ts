import { expect, test } from 'vitest';

import { startScriptedLanguageModel } from '../../../../../tests/support/scriptedLanguageModel';
import { startAnalysisServer } from '../../../../../tests/support/startAnalysisServer';

const turns = ['When did you sign?', 'I signed the lease on March 3.'];

async function startServers(runScript) {
  const model = await startScriptedLanguageModel(runScript);
  return { model, ...(await startAnalysisServer(model.variables)) };
}

test('only the quote that its segment contains becomes a citation', async () => {
  const references = [
    { label: 's2', quote: 'on April 9' },
    { label: 's2', quote: turns[1] },
  ];
  const { summarizeTurns } = await startServers(() => [{ text: 'It was signed.', references }]);
  const { citations, segments } = await summarizeTurns(turns);
  expect(citations).toMatchObject([
    { marker: 1, segmentId: segments[1].id, startMs: segments[1].startMs, quote: turns[1] },
  ]);
});

test("a request holds no other user's text", async () => {
  const { model, summarizeTurns } = await startServers(() => []);
  await summarizeTurns(['The merger is confidential.']);
  await summarizeTurns(turns);
  const requestText = await model.requests.at(-1).text();
  expect(requestText).toContain('lease');
  expect(requestText).not.toContain('merger');
});

test('an analysis that the model fails uses no run', async () => {
  const { summarizeTurns } = await startServers(() => new Response(null, { status: 500 }));
  const { analysis, client } = await summarizeTurns(turns);
  expect(analysis.status).toBe('failed');
  expect((await client.fetchJson('GET', '/account')).usage.analysisRuns).toBe(0);
});

test('an error response that quotes the transcript stays out of the log', async () => {
  const { logLines, summarizeTurns } = await startServers(input =>
    Response.json(input, { status: 400 })
  );
  await summarizeTurns(turns);
  expect(logLines.join()).toContain('HTTP status 400');
  expect(logLines.join()).not.toContain('March 3');
});
