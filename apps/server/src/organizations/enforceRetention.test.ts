import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';

import { signInMember } from '../../../../tests/support/seedOrganization';
import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { startTestServer } from '../../../../tests/support/testServer';
import { enforceRetention } from './enforceRetention';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

async function seedFileOfAge(client, dayCount) {
  const { file } = await seedReadyFile(server.dependencies.database, client.profile.id, ['Yes.'], {
    createdAt: sql`now() - make_interval(days => ${dayCount})`,
  });
  return file;
}

async function getDeletedAtAfterRetention(client, file) {
  await enforceRetention(server.dependencies);
  return (await client.fetchJson('GET', `/files/${file.id}`)).file.deletedAt;
}

test.each([
  [90, 89, false],
  [90, 91, true],
  [null, 4000, false],
])(
  'with retentionDays %s, a file of %i days is trashed: %s',
  async (retentionDays, dayCount, isTrashed) => {
    const member = await signInMember(server, { retentionDays });
    const deletedAt = await getDeletedAtAfterRetention(
      member,
      await seedFileOfAge(member, dayCount)
    );
    expect(deletedAt !== null).toBe(isTrashed);
  }
);

test('retention leaves the files of a user outside the organization', async () => {
  await signInMember(server, { retentionDays: 1 });
  const client = await server.signIn();
  expect(await getDeletedAtAfterRetention(client, await seedFileOfAge(client, 2))).toBeNull();
});

test('restoring an expired file does not postpone its purge', async () => {
  const member = await signInMember(server, { retentionDays: 1 });
  const file = await seedFileOfAge(member, 2);
  const firstDeletedAt = await getDeletedAtAfterRetention(member, file);
  await member.fetchJson('POST', `/files/${file.id}/restore`);
  expect(await getDeletedAtAfterRetention(member, file)).toBe(firstDeletedAt);
});
