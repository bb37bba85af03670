import { randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { buildSegments, seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { replaceTranscript } from './replaceTranscript';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database } = server.dependencies;
const client = await server.signIn();

async function createFile() {
  const { file, segments } = await seedReadyFile(database, client.profile.id, [
    'first',
    'machine text',
  ]);
  return {
    file,
    editSegment: async fields =>
      (
        await client.fetchJson('PATCH', `/segments/${segments[1].id}`, {
          mutationId: randomUUID(),
          baseVersion: 1,
          ...fields,
        })
      ).segment,
    fetchTranscript: () => client.fetchJson('GET', `/files/${file.id}/transcript`),
    replaceWith: (kind, turns) =>
      runOwnerTransaction(database, file.ownerId, transaction =>
        replaceTranscript(transaction, file.id, {
          kind,
          engine: 'test',
          providerJobId: '',
          confidence: 1,
          segments: buildSegments(turns),
        })
      ),
  };
}

test('an edit increments the versions of the segment and the transcript', async () => {
  const { editSegment, fetchTranscript } = await createFile();
  expect(await editSegment({ text: 'corrected' })).toMatchObject({ text: 'corrected', version: 2 });
  expect((await fetchTranscript()).transcript.version).toBe(2);
});

test('a stale edit wins and keeps the overwritten text as a conflict', async () => {
  const { editSegment } = await createFile();
  await editSegment({ text: 'phone' });
  expect(await editSegment({ text: 'tablet' })).toMatchObject({
    text: 'tablet',
    conflicts: [{ text: 'phone' }],
  });
});

test.each([
  ['has the current baseVersion', { text: 'second', baseVersion: 2 }],
  ['has the current baseText', { text: 'second', baseText: 'phone' }],
  ['has the same text', { text: 'phone' }],
  ['changes only the speaker', { speaker: 'Witness' }],
])('a second edit that %s makes no conflict', async (_description, fields) => {
  const { editSegment } = await createFile();
  await editSegment({ text: 'phone' });
  expect((await editSegment(fields)).conflicts).toEqual([]);
});

test('a replayed edit does not undo a later one', async () => {
  const { editSegment } = await createFile();
  const firstEdit = { text: 'phone', mutationId: randomUUID() };
  await editSegment(firstEdit);
  await editSegment({ text: 'tablet', baseVersion: 2 });
  expect(await editSegment(firstEdit)).toMatchObject({ text: 'tablet', version: 3, conflicts: [] });
});

test('resolving a conflict leaves one that the user has not seen', async () => {
  const { editSegment } = await createFile();
  await editSegment({ text: 'phone' });
  const { conflicts, version } = await editSegment({ text: 'tablet' });
  await editSegment({ text: 'laptop' });
  const segment = await editSegment({
    text: 'tablet',
    baseVersion: version,
    resolvedConflictIds: [conflicts[0].id],
  });
  expect(segment.conflicts).toMatchObject([{ text: 'laptop' }]);
});

test('a new transcript carries a correction as a conflict at the same time', async () => {
  const { editSegment, fetchTranscript, replaceWith } = await createFile();
  await editSegment({ text: 'corrected' });
  await replaceWith('human', ['one', 'two']);
  expect((await fetchTranscript()).segments).toMatchObject([
    { conflicts: [] },
    { text: 'two', conflicts: [{ text: 'corrected' }] },
  ]);
});

test('an edit that arrives after its transcript was replaced becomes a conflict in the new one', async () => {
  const { editSegment, fetchTranscript, replaceWith } = await createFile();
  await replaceWith('human', ['one', 'two']);
  await editSegment({ text: 'queued' });
  expect((await fetchTranscript()).segments[1]).toMatchObject({
    text: 'two',
    conflicts: [{ text: 'queued' }],
  });
});

test('a replaced transcript stays readable with its edits', async () => {
  const { file, editSegment, replaceWith } = await createFile();
  await editSegment({ text: 'corrected' });
  await replaceWith('machine', ['one']);
  const { segments } = await client.fetchJson('GET', `/transcripts/${file.transcriptId}`);
  expect(segments[1]).toMatchObject({ text: 'corrected', originalText: 'machine text' });
});

test('a machine transcript does not replace a human one', async () => {
  const { fetchTranscript, replaceWith } = await createFile();
  await replaceWith('human', ['reviewed']);
  await replaceWith('machine', ['late']);
  expect((await fetchTranscript()).segments).toMatchObject([{ text: 'reviewed' }]);
});

test('a speaker is assigned to the named segments only', async () => {
  const { file, fetchTranscript } = await createFile();
  await client.fetchJson('PATCH', `/transcripts/${file.transcriptId}/speakers`, {
    mutationId: randomUUID(),
    speaker: 'Witness',
    segmentIndexes: [1],
  });
  expect((await fetchTranscript()).segments.map(segment => segment.speaker)).toEqual([
    'Speaker 1',
    'Witness',
  ]);
});
