import { randomUUID } from 'node:crypto';

import { afterAll, expect, test, vi } from 'vitest';

import { createCannedAnalyzer } from '../../../../dev/server/stand-ins/cannedAnalyzer';
import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';

const server = await startTestServer();
afterAll(server.stop);

const OWNER_TURNS = [
  ['Counsel', 'When was the contract signed?'],
  ['Owner', 'We signed the contract on March 3rd.'],
];
const BUILDER_TURNS = [
  ['Counsel', 'When was the contract signed?'],
  ['Builder', 'The contract was signed on March 17th.'],
];
const THREE_HOURS_OF_TURNS = Array(1080).fill(
  'We went on talking about the weather, the traffic and the holidays, as people do while they wait for a meeting to begin.'
);

async function signInWithFiles(transcripts, fields) {
  const client = await server.signIn();
  const fileIds = [];
  for (const turns of transcripts)
    fileIds.push(
      (await seedReadyFile(server.dependencies.database, client.profile.id, turns, fields)).file.id
    );
  const postAnalysis = request =>
    client.sendRequest('POST', '/analyses', {
      id: randomUUID(),
      mode: 'summary',
      fileIds,
      ...request,
    });
  return { client, fileIds, postAnalysis };
}

async function purgeFile(client, fileId) {
  await client.fetchJson('DELETE', `/files/${fileId}`);
  await client.fetchJson('POST', `/files/${fileId}/purge`);
}

test('a question is answered with a citation of the answering segment', async () => {
  const { client, fileIds } = await signInWithFiles([OWNER_TURNS]);
  const { analysis, citations } = await client.runAnalysis({
    mode: 'question',
    fileIds,
    prompt: 'When was the contract signed?',
  });
  expect(analysis.resultText).toBe('Owner: We signed the contract on March 3rd. [1]');
  expect(citations).toMatchObject([{ marker: 1, fileId: fileIds[0], startMs: 10_000 }]);
});

test("the stand-in's invalid citation is discarded", async () => {
  vi.spyOn(server.dependencies.transcriptAnalyzer, 'analyzeDocuments').mockImplementationOnce(
    createCannedAnalyzer().analyzeDocuments
  );
  const { client, fileIds } = await signInWithFiles([OWNER_TURNS]);
  const { analysis, citations } = await client.runAnalysis({ mode: 'summary', fileIds });
  expect(citations).toHaveLength(1);
  expect(analysis.resultText).toBe(
    'Counsel opens the conversation. [1]\nCounsel promises a refund. (No supporting passage found)'
  );
});

test('five three-hour files, narrowed by topic, give their one conflict', async () => {
  const transcripts = [OWNER_TURNS, [], [], BUILDER_TURNS, []].map(turns =>
    THREE_HOURS_OF_TURNS.toSpliced(700, turns.length, ...turns)
  );
  const { client, fileIds } = await signInWithFiles(transcripts);
  const { citations } = await client.runAnalysis({
    mode: 'contradictions',
    fileIds,
    topic: 'contract',
  });
  expect(citations.map(citation => citation.quote)).toEqual([
    OWNER_TURNS[1][1],
    BUILDER_TURNS[1][1],
  ]);
});

test.each([
  ['too_few_files', [OWNER_TURNS], {}, { mode: 'contradictions' }],
  ['too_many_files', Array(21).fill(['Yes.']), {}, {}],
  ['scope_too_large', [THREE_HOURS_OF_TURNS, THREE_HOURS_OF_TURNS], {}, {}],
  ['unsupported_analysis_language', [['Ja.']], { language: 'de' }, {}],
  ['not_found', [OWNER_TURNS], { deletedAt: new Date().toISOString() }, {}],
  ['invalid_request', [OWNER_TURNS], {}, { mode: 'question' }],
])('a request is refused as %s', async (expectedCode, transcripts, fileFields, request) => {
  const { postAnalysis } = await signInWithFiles(transcripts, fileFields);
  expect((await postAnalysis(request)).body.error.code).toBe(expectedCode);
});

test('the sixth analysis of a free month is refused', async () => {
  const { postAnalysis } = await signInWithFiles([OWNER_TURNS]);
  for (let count = 0; count < 5; count++) await postAnalysis();
  expect((await postAnalysis()).body.error.code).toBe('analysis_runs_exhausted');
});

test('a repeated request uses one run', async () => {
  const { client, postAnalysis } = await signInWithFiles([OWNER_TURNS]);
  const id = randomUUID();
  await Promise.all([postAnalysis({ id }), postAnalysis({ id })]);
  expect((await client.fetchJson('GET', '/account')).usage.analysisRuns).toBe(1);
});

test("a user's template gives one section for each of its headings", async () => {
  const { client, fileIds } = await signInWithFiles([OWNER_TURNS]);
  const templateId = randomUUID();
  const sections = [
    { heading: 'Signing', question: 'When was the contract signed?' },
    { heading: 'Denials', factKind: 'denials' },
  ];
  await client.fetchJson('PUT', `/templates/${templateId}`, {
    mutationId: randomUUID(),
    field: 'Legal',
    name: 'Mine',
    description: '',
    prompt: '',
    sections,
  });
  const { analysis } = await client.runAnalysis({ mode: 'template', fileIds, templateId });
  expect(analysis.resultText).toBe(
    'Signing\nOwner: We signed the contract on March 3rd. [1]\nDenials\nNo supporting passage found'
  );
});

test("a purge removes its file's quotes from an analysis and keeps the others", async () => {
  const { client, fileIds } = await signInWithFiles([OWNER_TURNS, BUILDER_TURNS]);
  const { analysis } = await client.runAnalysis({
    mode: 'question',
    fileIds,
    prompt: 'When was the contract signed?',
  });
  await purgeFile(client, fileIds[0]);
  const responseText = JSON.stringify(await client.fetchJson('GET', `/analyses/${analysis.id}`));
  expect(responseText).not.toContain('March 3rd');
  expect(responseText).toContain('March 17th');
});

test('a purge deletes an analysis of that file alone', async () => {
  const { client, fileIds } = await signInWithFiles([OWNER_TURNS]);
  const { analysis } = await client.runAnalysis({ mode: 'summary', fileIds });
  await purgeFile(client, fileIds[0]);
  expect((await client.sendRequest('GET', `/analyses/${analysis.id}`)).status).toBe(404);
});

test('an analysis that is running stores no text of a file that is purged meanwhile', async () => {
  const { client, fileIds } = await signInWithFiles([OWNER_TURNS, BUILDER_TURNS]);
  vi.spyOn(server.dependencies.transcriptAnalyzer, 'analyzeDocuments').mockImplementationOnce(
    async () => {
      await purgeFile(client, fileIds[0]);
      return [{ heading: null, claims: [{ text: 'March 3rd', references: [] }] }];
    }
  );
  const { analysis } = await client.runAnalysis({
    mode: 'question',
    fileIds,
    prompt: 'When was the contract signed?',
  });
  expect(analysis.resultText).toBe('Builder: The contract was signed on March 17th. [1]');
});
