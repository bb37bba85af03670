import { sql } from 'drizzle-orm';
import { chunk, range } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';
import { startTestPhone } from '../../../../tests/support/testSession';
import { fetchFileHits, fetchSearchResults } from '../api/searchApi';
import { files } from '../storage/schema';
import { deleteRows } from '../storage/storeChanges';
import { searchLocalFile, searchLocalLibrary } from './localSearch';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

const WORDS = `the then a red van reunião reuniao Straße strasse Łódź O’Brien o'brien covid-19 19
  東京 京都 계약서 계약서를 สัญญา काम कम OR NOT NEAR( * % _ <b> title: ^ \\ 😀 ½`.split(/\s+/);
const wordArbitrary = fc.constantFrom(...WORDS, ...WORDS.map(word => word.normalize('NFD')));

function createTextArbitrary(maxLength) {
  return fc.array(wordArbitrary, { minLength: 1, maxLength }).map(words => words.join(' '));
}

const queryArbitrary = createTextArbitrary(3).chain(text =>
  fc.constantFrom(text, `${text} `, `"${text}"`, `"${text}`, [...text].slice(0, -1).join(''))
);

async function startPhoneWithFiles(transcripts) {
  const phone = await startTestPhone(server.url);
  onTestFinished(phone.stop);
  const fileIds = [];
  for (const texts of transcripts) {
    const { file } = await seedReadyFile(
      server.dependencies.database,
      phone.session.profileId,
      texts,
      {
        title: WORDS[fileIds.length],
      }
    );
    fileIds.push(file.id);
  }
  await phone.waitForSync();
  return { ...phone.session, fileIds };
}

test('the phone and the server return the same pages for any query', async () => {
  const texts = fc.sample(createTextArbitrary(8), { seed: 1, numRuns: 400 });
  const { api, database } = await startPhoneWithFiles([
    texts.slice(0, 160),
    ...chunk(texts.slice(160), 10),
  ]);
  let secondPageCount = 0;

  async function expectSamePages(request) {
    const localPage = await database.read(queries => searchLocalLibrary(queries, request));
    expect(localPage).toEqual(await fetchSearchResults(api, request));
    if (!localPage.nextCursor) return;
    secondPageCount++;
    await expectSamePages({ ...request, cursor: localPage.nextCursor });
  }

  await fc.assert(
    fc.asyncProperty(queryArbitrary, query => expectSamePages({ q: query })),
    { seed: 1, numRuns: 200 }
  );
  expect(secondPageCount).toBeGreaterThan(0);
});

test("the phone pages through one file's hits as the server does", async () => {
  const { api, database, fileIds } = await startPhoneWithFiles([range(60).map(() => 'The lease')]);
  const request = { q: 'lease', offset: 50 };

  const page = await database.read(queries => searchLocalFile(queries, fileIds[0], request));

  expect(page.hits).toHaveLength(10);
  expect(page).toEqual(await fetchFileHits(api, fileIds[0], request));
});

test('a transcript that is no longer current is not searched', async () => {
  const { database } = await startPhoneWithFiles([['The lease']]);
  await database.write(queries => queries.update(files).set({ transcriptId: 'newer' }));

  const { results } = await database.read(queries => searchLocalLibrary(queries, { q: 'lease' }));
  expect(results).toEqual([]);
});

test('no word of a purged file stays in the index', async () => {
  const { database, fileIds } = await startPhoneWithFiles([['Whistleblower']]);
  const listPagesWithWord = () =>
    database.read(queries =>
      queries.values(
        sql`select id from search_index_data where instr(block, cast('whistleblower' as blob))`
      )
    );
  expect(await listPagesWithWord()).toHaveLength(1);

  await database.write(queries => deleteRows(queries, 'files', fileIds));

  expect(await listPagesWithWord()).toEqual([]);
});
