import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { buildSegments, seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { searchBlocks, searchSegments, searchTitles } from '../db/tables/search';
import { segments } from '../db/tables/transcripts';
import { purgeFile } from '../purge/purgeFile';
import { replaceTranscript } from '../transcripts/replaceTranscript';
import { indexSegments } from './searchIndex';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

let client;
beforeEach(async () => {
  client = await server.signIn();
});

function seedFile(texts, fields = {}) {
  return seedReadyFile(server.dependencies.database, client.profile.id, texts, fields);
}

function fetchResults(query, cursor = '') {
  const parameters = new URLSearchParams({ q: query, cursor });
  return client.fetchJson('GET', `/search?${parameters}`);
}

async function fetchSnippets(query) {
  const { results } = await fetchResults(query);
  return results.flatMap(result => result.hits.map(hit => hit.snippet));
}

function setSegmentTexts(fileId, text) {
  return runOwnerTransaction(server.dependencies.database, client.profile.id, async transaction => {
    const rows = await transaction.database
      .update(segments)
      .set({ text })
      .where(eq(segments.fileId, fileId))
      .returning();
    await indexSegments(transaction, fileId, rows);
  });
}

describe('GET /search', () => {
  test('returns the segment, its time and its highlight under the file', async () => {
    const { file, segments } = await seedFile(['Good morning.', 'I signed the lease.']);

    expect((await fetchResults('lease')).results).toMatchObject([
      {
        fileId: file.id,
        title: 'Interview',
        createdAt: file.createdAt,
        hasMoreHits: false,
        hits: [
          {
            segmentId: segments[1]?.id,
            startMs: 10_000,
            snippet: 'I signed the lease.',
            highlightRanges: [{ start: 13, end: 18 }],
          },
        ],
      },
    ]);
  });

  test.each([
    ['reuniao', 'A reunião acabou'.normalize('NFC')],
    ['reuniao', 'A reunião acabou'.normalize('NFD')],
    ['strasse', 'In der Straße'],
    ['lodz', 'Jadę do Łódź'],
    ["o'brien", 'Ask O’Brien'],
    ['東京', '明日東京に行きます'],
    ['계약서', '어제 계약서를 받았다'],
    ['smith', 'Ask <smith> about it'],
    ['covid-19', 'During COVID-19 we closed'],
    ['depos', 'The deposition began'],
    ['"the depos', 'The deposition began'],
    ["a & !b | c:* \\ ' (", 'a b c'],
  ])('finds %s in %s', async (query, text) => {
    await seedFile(['Unrelated.', text]);
    expect(await fetchSnippets(query)).toEqual([text]);
  });

  test('requires every word in the same segment', async () => {
    await seedFile(['The red door', 'A blue van', 'The van was red']);
    expect(await fetchSnippets('red van')).toEqual(['The van was red']);
  });

  test('requires the whole of a quoted phrase', async () => {
    await seedFile(['the red door and a red van', 'I saw the red van']);
    expect(await fetchSnippets('"the red van"')).toEqual(['I saw the red van']);
  });

  test.each(['', '%', '_', '"', '*'])('returns nothing for %j', async query => {
    await seedFile(['Any text']);
    expect(await fetchResults(query)).toEqual({ results: [], nextCursor: null });
  });

  test('finds a file by its current title', async () => {
    const { file } = await seedFile(['Good morning.'], { title: 'Draft' });
    await client.fetchJson('PATCH', `/files/${file.id}`, {
      mutationId: randomUUID(),
      title: 'Harbor',
    });

    expect((await fetchResults('draft')).results).toEqual([]);
    expect((await fetchResults('harbor')).results).toMatchObject([
      { fileId: file.id, hits: [], titleHighlightRanges: [{ start: 0, end: 6 }] },
    ]);
  });

  test("does not return another user's file", async () => {
    await seedFile(['The secret'], { title: 'Secret' });
    client = await server.signIn();
    expect((await fetchResults('secret')).results).toEqual([]);
  });

  test('omits a file only while it is in the trash', async () => {
    const { file } = await seedFile(['The lease'], { title: 'Lease' });

    await client.fetchJson('DELETE', `/files/${file.id}`);
    expect((await fetchResults('lease')).results).toEqual([]);
    await client.fetchJson('POST', `/files/${file.id}/restore`);
    expect(await fetchSnippets('lease')).toEqual(['The lease']);
  });

  test('pages through every file once, newest first', async () => {
    const createdAts = range(23).map(index => `2026-01-1${Math.floor(index / 6)}T09:00:00.000Z`);
    for (const createdAt of createdAts) await seedFile(['The lease'], { createdAt });

    const firstPage = await fetchResults('lease');
    const secondPage = await fetchResults('lease', firstPage.nextCursor ?? '');

    const results = [...firstPage.results, ...secondPage.results];
    expect(results.map(result => result.createdAt)).toEqual(createdAts.toReversed());
    expect(new Set(results.map(result => result.fileId)).size).toBe(23);
    expect(secondPage.nextCursor).toBeNull();
  });

  test("returns a file's first three hits and says that there are more", async () => {
    await seedFile(range(200).map(index => (index % 30 === 0 ? `lease ${index}` : 'other')));

    expect((await fetchResults('lease')).results).toMatchObject([
      {
        hits: [{ snippet: 'lease 0' }, { snippet: 'lease 30' }, { snippet: 'lease 60' }],
        hasMoreHits: true,
      },
    ]);
  });

  test('refuses a query past the length limit', async () => {
    expect((await client.sendRequest('GET', `/search?q=${'a'.repeat(501)}`)).status).toBe(400);
  });
});

describe('GET /files/{id}/search', () => {
  test('pages through every hit', async () => {
    const texts = range(60).map(index => `lease ${index}`);
    const { file } = await seedFile(['Unrelated.', ...texts]);
    const path = `/files/${file.id}/search?q=lease`;

    const firstPage = await client.fetchJson('GET', path);
    const secondPage = await client.fetchJson('GET', `${path}&offset=50`);

    expect([...firstPage.hits, ...secondPage.hits].map(hit => hit.snippet)).toEqual(texts);
    expect([firstPage.hasMoreHits, secondPage.hasMoreHits]).toEqual([true, false]);
  });

  test("answers 404 for another user's file", async () => {
    const { file } = await seedFile(['The secret']);
    client = await server.signIn();
    expect((await client.sendRequest('GET', `/files/${file.id}/search?q=secret`)).status).toBe(404);
  });
});

describe('the search index', () => {
  test('follows an edit', async () => {
    const { file } = await seedFile(['I signed the leash']);
    await setSegmentTexts(file.id, 'I signed the lease');

    expect(await fetchSnippets('leash')).toEqual([]);
    expect(await fetchSnippets('lease')).toEqual(['I signed the lease']);
    expect(await fetchSnippets('signed')).toEqual(['I signed the lease']);
  });

  test('adds no block for an edit that keeps the tokens', async () => {
    const { file } = await seedFile(['i signed']);
    await setSegmentTexts(file.id, 'I signed.');

    const { database } = server.dependencies;
    expect(await database.$count(searchBlocks, eq(searchBlocks.fileId, file.id))).toBe(1);
  });

  test('holds only the current transcript', async () => {
    const { file } = await seedFile(['draft lease', 'draft lease']);
    await runOwnerTransaction(server.dependencies.database, client.profile.id, transaction =>
      replaceTranscript(transaction, file.id, {
        kind: 'human',
        engine: 'review',
        providerJobId: '',
        confidence: 1,
        segments: buildSegments(['final lease']),
      })
    );

    expect(await fetchSnippets('lease')).toEqual(['final lease']);
  });

  test('loses every row of a purged file', async () => {
    const { database, jobQueue } = server.dependencies;
    const { file } = await seedFile(['The lease']);
    await runOwnerTransaction(database, client.profile.id, transaction =>
      purgeFile(jobQueue, transaction, file)
    );

    for (const table of [searchBlocks, searchSegments, searchTitles])
      expect(await database.$count(table, eq(table.fileId, file.id))).toBe(0);
  });

  test('finds a phrase at the end of more text than one tsvector holds', async () => {
    const texts = range(30).map(segmentIndex =>
      range(1000)
        .map(wordIndex => `unrepeatedword${segmentIndex}x${wordIndex}`)
        .join(' ')
    );
    await seedFile([...texts, 'We are adjourned']);

    expect(await fetchSnippets('"are adjourned"')).toEqual(['We are adjourned']);
  });

  test('finds a word that is longer than a lexeme may be', async () => {
    const word = 'ж'.repeat(3000);
    await seedFile([word]);
    expect(await fetchSnippets(word.slice(0, 400))).toEqual([word]);
  });
});
