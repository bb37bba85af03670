import { afterAll, expect, test } from 'vitest';

import { getProfile } from '../../apps/server/src/account/getAccount';
import { insertProfile } from '../../apps/server/src/account/profileRows';
import { planRequests } from '../../apps/server/src/db/tables/planRequests';
import { replaceDatabaseName } from '../../dev/server/databases';
import { runAdmin } from '../support/runAdmin';
import { startTestServer } from '../support/testServer';

const CLEAR_SCREEN_SEQUENCE = '\u001B[2J';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { config, database } = server.dependencies;

const runCommand = (...commandArguments) =>
  runAdmin({ DATABASE_URL: config.DATABASE_URL }, ...commandArguments);

function expectErrorLine({ exitCode, stderr }, expectedText) {
  expect(exitCode).toBe(1);
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringContaining(expectedText)]);
}

test('set-plan needs only DATABASE_URL, and ignores the case of the email', async () => {
  const { profile } = await server.signIn();
  expect(await runCommand('set-plan', profile.email.toUpperCase(), 'pro')).toMatchObject({
    exitCode: 0,
    stderr: '',
  });
  expect((await getProfile(database, profile.id)).plan).toBe('pro');
});

test('set-plan upgrades the verified owner of an email that another account also registered', async () => {
  const { profile: unverifiedProfile } = await server.signIn();
  const { email } = unverifiedProfile;
  const verifiedProfile = await insertProfile(database, {
    email,
    emailVerifiedAt: new Date().toISOString(),
  });
  await runCommand('set-plan', email, 'pro');
  expect((await getProfile(database, verifiedProfile.id)).plan).toBe('pro');
  expect((await getProfile(database, unverifiedProfile.id)).plan).toBe('free');
});

test("list-plan-requests escapes the control characters of a user's text", async () => {
  const { id } = await insertProfile(database, { email: `${CLEAR_SCREEN_SEQUENCE}@example.com` });
  await database.insert(planRequests).values({ ownerId: id, plan: 'pro' });
  expect((await runCommand('list-plan-requests')).stdout).toContain('\\x1B[2J@example.com');
});

test('an error does not repeat the control characters of an argument', async () => {
  expectErrorLine(
    await runCommand('set-plan', `a\n${CLEAR_SCREEN_SEQUENCE}`, 'pro'),
    "'a [2J' is invalid"
  );
});

test.each([
  ['set-plan nobody@example.com pro', 'No account has the email nobody@example.com'],
  ['set-plan nobody@example.com gold', 'Allowed choices are free, pro'],
  ['fail-order 12', "invalid for argument 'order-id'"],
  [
    'create-organization --name Legal --domain legal --issuer issuer --client-id app',
    'Must be a domain name',
  ],
])('"%s" fails with one line', async (commandLine, expectedText) => {
  expectErrorLine(await runCommand(...commandLine.split(' ')), expectedText);
});

test('a missing DATABASE_URL fails with one line', async () => {
  expectErrorLine(await runAdmin({}, 'list-orders'), 'DATABASE_URL: must be set');
});

test('a missing database fails with one line', async () => {
  const DATABASE_URL = replaceDatabaseName(config.DATABASE_URL, 'quotepin_test_missing');
  expectErrorLine(
    await runAdmin({ DATABASE_URL }, 'list-orders'),
    'DATABASE_URL: cannot connect to PostgreSQL'
  );
});
