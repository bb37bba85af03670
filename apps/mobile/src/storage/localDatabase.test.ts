import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { expect, onTestFinished, test } from 'vitest';

import { createNodeDevice } from '../../../../dev/node-device/nodeDevice';
import { openLocalDatabase } from './localDatabase';
import * as schema from './schema';
import { storeChanges } from './storeChanges';

async function openTestDatabase() {
  const { fileSystem, sqlite, deleteFiles } = createNodeDevice();
  onTestFinished(deleteFiles);
  await fileSystem.createDirectory(fileSystem.documentDirectory);
  return openLocalDatabase(await sqlite.openDatabase(fileSystem.documentDirectory, 'test.sqlite'));
}

const createBookmark = (changeSequence, timeMs) => ({
  id: 'bookmark',
  fileId: 'file',
  changeSequence,
  timeMs,
});
const listBookmarks = database => database.read(queries => queries.select().from(schema.bookmarks));

test.each(Object.values(schema).map(getTableConfig))(
  'the migrations create $name as the schema declares it',
  async ({ name, columns }) => {
    const database = await openTestDatabase();
    const rows = await database.read(queries =>
      queries.values(sql`select name, "notnull" from pragma_table_info(${name})`)
    );
    expect(rows).toEqual(columns.map(column => [toSnakeCase(column.name), Number(column.notNull)]));
  }
);

test('a write that throws is rolled back', async () => {
  const database = await openTestDatabase();
  const write = database.write(async queries => {
    await storeChanges(queries, { bookmarks: [createBookmark(1, 0)] });
    throw new Error('Simulated failure');
  });
  await expect(write).rejects.toThrow('Simulated failure');
  expect(await listBookmarks(database)).toEqual([]);
});

test('an older state of a row does not replace a newer one', async () => {
  const database = await openTestDatabase();
  await database.write(queries => storeChanges(queries, { bookmarks: [createBookmark(2, 200)] }));
  await database.write(queries => storeChanges(queries, { bookmarks: [createBookmark(1, 100)] }));
  expect(await listBookmarks(database)).toEqual([createBookmark(2, 200)]);
});
