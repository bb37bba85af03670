import { afterAll, expect, test } from 'vitest';

import { createStartMessage, startLiveClient } from '../support/liveClient';
import { sendApiRequest } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import {
  createAccountRequests,
  createPublicRequests,
  createResourceRequests,
  formatRequest,
} from './routeRequests';
import { PRIVATE_WORD, seedAccount } from './seedAccount';

const server = await startTestServer();
afterAll(server.stop);
const { client: owner, ids } = await seedAccount(server);
const otherAccount = await seedAccount(server);
const accountRequests = createAccountRequests(ids);
const resourceRequests = createResourceRequests(ids);

const fetchOwnerState = () => owner.fetchJson('GET', '/sync');

test('the request tables cover every route of the OpenAPI document', async () => {
  const { paths } = await owner.fetchJson('GET', '/openapi.json');
  const documentedOperations = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(method => `${method.toUpperCase()} ${path}`)
  );
  const coveredOperations = Object.keys({
    ...createPublicRequests(),
    ...accountRequests,
    ...resourceRequests,
  });
  expect(coveredOperations.toSorted()).toEqual(
    documentedOperations.filter(operation => !operation.includes(' /dev/')).toSorted()
  );
});

test.each(Object.entries({ ...accountRequests, ...resourceRequests }))(
  '%s without a token is a 401',
  async (operation, request) => {
    const [method, path, body] = formatRequest(operation, request);
    expect((await sendApiRequest(method, server.url + path, body)).status).toBe(401);
  }
);

test.each(Object.entries(resourceRequests))(
  "%s with another user's id is a 404 that changes nothing",
  async (operation, request) => {
    const stateBefore = await fetchOwnerState();
    expect(
      (await otherAccount.client.sendRequest(...formatRequest(operation, request))).status
    ).toBe(404);
    expect(await fetchOwnerState()).toEqual(stateBefore);
  }
);

test.each([
  ['POST /analyses', { id: ids.analysisId }],
  ['POST /analyses', { templateId: ids.templateId }],
  ['POST /analyses', { fileIds: [otherAccount.ids.fileId, ids.fileId] }],
  ['POST /bookmarks', { id: ids.bookmarkId }],
  ['POST /review-orders', { id: ids.orderId }],
])(
  "%s on the caller's own file with one id of another user is a 404",
  async (operation, foreignIds) => {
    await otherAccount.client.sendRequest('DELETE', `/review-orders/${otherAccount.ids.orderId}`);
    const body = { ...createResourceRequests(otherAccount.ids)[operation].body, ...foreignIds };
    expect(
      (await otherAccount.client.sendRequest(...formatRequest(operation, { body }))).status
    ).toBe(404);
  }
);

test.each(Object.entries(accountRequests))(
  '%s returns nothing of another user',
  async (operation, request) => {
    const { body } = await (
      await server.signIn()
    ).sendRequest(...formatRequest(operation, request));
    expect(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)).not.toMatch(
      new RegExp([PRIVATE_WORD, ...Object.values(ids)].join('|'))
    );
  }
);

test.each([
  ['no token', '', 'invalid_token'],
  ["another user's file id", otherAccount.client.accessToken, 'not_found'],
])('/live with %s is closed', async (_description, accessToken, expectedCode) => {
  const { closed } = await startLiveClient(
    server.url,
    createStartMessage(accessToken, { fileId: ids.fileId })
  );
  expect((await closed).errorCode).toBe(expectedCode);
});

test('the log holds no text, search query or token', async () => {
  await owner.fetchJson('GET', `/search?q=${PRIVATE_WORD}`);
  expect(server.logLines.join('')).not.toMatch(
    new RegExp([PRIVATE_WORD, ids.email, owner.accessToken, owner.refreshToken].join('|'))
  );
});
