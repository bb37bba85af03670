import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { signInMember } from '../../../../tests/support/seedOrganization';
import { seedReadyFile } from '../../../../tests/support/seedReadyFile';
import { createTestClient } from '../../../../tests/support/testClient';
import { startTestServer } from '../../../../tests/support/testServer';
import { auditEvents } from '../db/tables/organizations';
import { startApi } from '../startApi';
import { readAuditEvents } from './auditLog';
import { enforceRetention } from './enforceRetention';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const { database } = server.dependencies;

const listEvents = member =>
  Readable.from(readAuditEvents(database, member.profile.orgId)).toArray();
const listEventsAfterSignIn = async member => (await listEvents(member)).slice(1);

async function signInMemberWithFile() {
  const member = await signInMember(server);
  const { file } = await seedReadyFile(database, member.profile.id, ['Yes.']);
  return { member, file };
}

test('a sign-in is recorded with its member', async () => {
  const member = await signInMember(server);
  expect(await listEvents(member)).toMatchObject([
    { action: 'sign_in', memberId: member.profile.id, memberEmail: member.profile.email },
  ]);
});

test.each([
  ['GET', '/files/:id/transcript', 'read'],
  ['PATCH', '/files/:id', 'edit', { mutationId: randomUUID(), title: 'Renamed' }],
  ['POST', '/files/:id/exports', 'export', { mutationId: randomUUID() }],
  ['DELETE', '/files/:id', 'delete'],
])('%s %s is recorded as %s', async (method, route, action, body) => {
  const { member, file } = await signInMemberWithFile();
  await member.fetchJson(method, route.replace(':id', file.id), body);
  expect(await listEventsAfterSignIn(member)).toMatchObject([
    { action, operation: `${method} ${route}`, resourceIds: [file.id] },
  ]);
});

test('a route that is added later is recorded', async () => {
  const api = await startApi(server.dependencies, app =>
    app.get('/notes', context => context.json({}))
  );
  onTestFinished(api.stop);
  const member = createTestClient(api.url, await signInMember(server));
  await member.fetchJson('GET', '/notes');
  expect(await listEventsAfterSignIn(member)).toMatchObject([
    { action: 'read', operation: 'GET /notes' },
  ]);
});

test('a sync is a read only when it delivers a transcript', async () => {
  const { member, file } = await signInMemberWithFile();
  const { cursor } = await member.fetchJson('GET', '/sync');
  await member.fetchJson('GET', `/sync?cursor=${cursor}&waitSec=0`);
  expect(await listEventsAfterSignIn(member)).toMatchObject([
    { action: 'read', operation: 'GET /sync', resourceIds: [file.id] },
  ]);
});

test('a replayed export is recorded once', async () => {
  const { member, file } = await signInMemberWithFile();
  const body = { mutationId: randomUUID() };
  await member.fetchJson('POST', `/files/${file.id}/exports`, body);
  await member.fetchJson('POST', `/files/${file.id}/exports`, body);
  expect(await listEventsAfterSignIn(member)).toHaveLength(1);
});

test("an export of another user's file is a 404", async () => {
  const { file } = await signInMemberWithFile();
  const client = await server.signIn();
  const { status } = await client.sendRequest('POST', `/files/${file.id}/exports`, {
    mutationId: randomUUID(),
  });
  expect(status).toBe(404);
});

test('a deletion by retention is recorded', async () => {
  const member = await signInMember(server, { retentionDays: 1 });
  const { file } = await seedReadyFile(database, member.profile.id, ['Yes.'], {
    createdAt: '2020-01-01T00:00:00Z',
  });
  await enforceRetention(server.dependencies);
  expect(await listEventsAfterSignIn(member)).toMatchObject([
    { action: 'delete', operation: 'enforce-retention', resourceIds: [file.id] },
  ]);
});

test('the deletion of an account is recorded', async () => {
  const member = await signInMember(server);
  await member.fetchJson('DELETE', '/account', { confirmationEmail: member.profile.email });
  expect(await listEventsAfterSignIn(member)).toMatchObject([
    { action: 'delete', operation: 'DELETE /account', memberEmail: null },
  ]);
});

test('no text of a request reaches the log', async () => {
  const { member, file } = await signInMemberWithFile();
  await member.fetchJson('PATCH', `/files/${file.id}?q=confidential`, {
    mutationId: randomUUID(),
    title: 'confidential',
    fileId: 'confidential',
  });
  expect(JSON.stringify(await listEvents(member))).not.toContain('confidential');
});

test('a user outside an organization is not recorded', async () => {
  const eventCount = await database.$count(auditEvents);
  await (await server.signIn()).fetchJson('GET', '/account');
  expect(await database.$count(auditEvents)).toBe(eventCount);
});

test.each([
  "update audit_events set action = 'read'",
  'delete from audit_events',
  'truncate audit_events',
])('PostgreSQL refuses "%s"', async statement => {
  await expect(database.$client.query(statement)).rejects.toThrow('append-only');
});
