import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { createCannedAnalyzer } from '../../../../dev/server/stand-ins/cannedAnalyzer';
import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { sendApiRequest, TEST_PASSWORD } from '../../../../tests/support/testClient';
import { startTestServer } from '../../../../tests/support/testServer';
import { waitUntil } from '../../../../tests/support/waitUntil';
import { purgeAccountJob } from '../jobs/accountJobs';

const server = await startTestServer({ adapters: { transcriptAnalyzer: createCannedAnalyzer() } });
afterAll(server.stop);
const { config, database } = server.dependencies;

/** Scans every table of the database, those of the job queue included. */
async function listTablesContaining(text) {
  const { rows: tables } = await database.execute(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by name
  `);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await database.execute(
      sql`select from ${sql.raw(name)} as entry where strpos(lower(entry::text), ${text}) > 0`
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

function listObjectsContaining(text) {
  return readdirSync(config.MEDIA_DIRECTORY, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name))
    .filter(path => readFileSync(path).includes(text));
}

/** Creates an account that has one unique word, `marker`, in every kind of content. */
async function seedAccount() {
  const marker = `marker${randomUUID().replaceAll('-', '')}`;
  const email = `${marker}@example.com`;
  const client = await server.signIn(email);
  await sendApiRequest('POST', `${server.url}/auth/password`, {
    email,
    password: TEST_PASSWORD,
    deviceName: marker,
  });
  await client.fetchJson('POST', '/auth/email-verification/code');
  await client.fetchJson('PATCH', '/account', { displayName: marker, vocabulary: [marker] });

  const uploadedFile = await client.uploadFile(Buffer.from(marker), { title: marker, tag: marker });
  await client.waitForTranscription(uploadedFile.id);
  await client.fetchJson('DELETE', `/files/${uploadedFile.id}`);
  const { body: partialUpload } = await client.startUpload({ sizeBytes: marker.length });
  await client.fetchJson('PUT', `/files/${partialUpload.file.id}/parts/1`, Buffer.from(marker));

  const { file, segments } = await seedReadyFile(database, client.profile.id, [
    [marker, `The witness said ${marker}.`],
  ]);
  await client.fetchJson('PATCH', `/segments/${segments[0].id}`, {
    mutationId: randomUUID(),
    baseVersion: 1,
    text: `${marker} was said by the witness.`,
  });
  await client.fetchJson('POST', '/analyses', {
    id: randomUUID(),
    mode: 'question',
    fileIds: [file.id],
    prompt: marker,
  });
  await client.fetchJson('POST', '/bookmarks', { id: randomUUID(), fileId: file.id, timeMs: 0 });
  await client.fetchJson('POST', '/review-orders', { id: randomUUID(), fileId: file.id });
  await client.fetchJson('PUT', '/billing/plan-request', { plan: 'pro' });
  await client.fetchJson('PUT', `/templates/${randomUUID()}`, {
    mutationId: randomUUID(),
    field: 'Legal',
    name: marker,
    description: '',
    prompt: '',
    sections: [{ heading: 'Dates', factKind: 'chronology' }],
  });
  return { client, marker };
}

async function deleteAndPurgeAccount(client) {
  await client.fetchJson('DELETE', '/account', { confirmationEmail: client.profile.email });
  await waitUntil(async () => {
    const { rowCount } = await database.execute(sql`
      select from pgboss.job
      where name = ${purgeAccountJob.name} and state = 'completed' and data->>'ownerId' = ${client.profile.id}
    `);
    return rowCount > 0;
  });
}

const deleted = await seedAccount();
const kept = await seedAccount();
await deleteAndPurgeAccount(deleted.client);

test("after the purge no table, job payload or stored object holds the user's content", async () => {
  expect(await listTablesContaining(deleted.marker)).toEqual([]);
  expect(listObjectsContaining(deleted.marker)).toEqual([]);
});

test("another user's content stays", async () => {
  expect(await listTablesContaining(kept.marker)).toEqual(
    expect.arrayContaining([
      'public.analyses',
      'public.devices',
      'public.files',
      'public.profiles',
      'public.segments',
    ])
  );
  expect(listObjectsContaining(kept.marker)).toHaveLength(2);
});

test('outside the job queue, only the Profile and its devices hold the id of the account', async () => {
  const tableNames = await listTablesContaining(deleted.client.profile.id);
  expect(tableNames.filter(name => !name.startsWith('pgboss.'))).toEqual([
    'public.devices',
    'public.profiles',
  ]);
});

test('after the purge a refresh token is answered with account_deleted', async () => {
  const { refreshToken } = deleted.client;
  const { body } = await sendApiRequest('POST', `${server.url}/auth/refresh`, { refreshToken });
  expect(body.error.code).toBe('account_deleted');
});

test("no log line holds the user's content", () => {
  expect(server.logLines.join()).not.toContain(deleted.marker);
});
