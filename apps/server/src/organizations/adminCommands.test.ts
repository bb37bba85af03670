import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { Command } from 'commander';
import { range } from 'es-toolkit';
import { afterAll, expect, test, vi } from 'vitest';

import {
  createTestDomain,
  seedOrganization,
  signInMember,
} from '../../../../tests/support/seedOrganization';
import { startTestServer } from '../../../../tests/support/testServer';
import { auditEvents } from '../db/tables/organizations';
import { registerOrganizationCommands } from './adminCommands';
import { getOrganizationByDomain } from './organizationRows';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { config, database } = server.dependencies;
vi.spyOn(console, 'log').mockReturnValue();

async function runCommand(...commandArguments) {
  const program = new Command().exitOverride();
  registerOrganizationCommands(program, action => action({ database }));
  await program.parseAsync(commandArguments, { from: 'user' });
}

const createOrganization = (...options) =>
  runCommand(
    'create-organization',
    '--name=Example Legal',
    `--domain=${createTestDomain()}`,
    '--issuer=https://login.example.org',
    '--client-id=quotepin',
    ...options
  );

test('create-organization stores its options', async () => {
  await createOrganization(
    '--domain=Example.ORG',
    '--retention-days=90',
    '--compliance-standards',
    'SOC 2',
    'HIPAA'
  );
  expect(await getOrganizationByDomain(database, 'example.org')).toMatchObject({
    name: 'Example Legal',
    issuer: 'https://login.example.org',
    clientId: 'quotepin',
    retentionDays: 90,
    complianceStandards: ['SOC 2', 'HIPAA'],
  });
});

test.each([
  ['--issuer=http://login.example.org', 'https://'],
  ['--domain=@example.org', 'domain name'],
  ['--retention-days=0', 'retentionDays'],
])('create-organization refuses %s', async (option, expectedMessage) => {
  await expect(createOrganization(option)).rejects.toThrow(expectedMessage);
});

test('a domain has one organization', async () => {
  const { domain } = await seedOrganization(server);
  await expect(createOrganization(`--domain=${domain}`)).rejects.toThrow('already has the domain');
});

test("export-audit-log writes every page of one organization's events", async () => {
  await signInMember(server);
  const { id: orgId, domain } = await seedOrganization(server);
  const { profile } = await server.signIn();
  const event = {
    orgId,
    memberId: profile.id,
    action: 'read',
    operation: 'GET /account',
    resourceIds: [],
  };
  const events = range(1500).map(() => event);
  await database.insert(auditEvents).values(events);
  const outputPath = join(config.MEDIA_DIRECTORY, 'audit.jsonl');

  await runCommand('export-audit-log', domain, outputPath);

  const lines = (await readFile(outputPath, 'utf8')).trimEnd().split('\n');
  expect(lines.map(line => JSON.parse(line))).toMatchObject(events);
});
