import { randomUUID } from 'node:crypto';

import { errorResponseSchema } from '@quotepin/contracts';
import { cloneDeep, flattenObject } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../support/testServer';
import {
  createAccountRequests,
  createPublicRequests,
  createResourceRequests,
  formatRequest,
} from './routeRequests';
import { seedAccount } from './seedAccount';

const server = await startTestServer();
afterAll(server.stop);
const { client, ids } = await seedAccount(server);

const BAD_STRINGS = [
  '',
  ' ',
  'a\0b',
  '\uD800',
  'x'.repeat(5000),
  "'); drop table files; --",
  '\\ & | ! :* <->',
  '__proto__',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.9999999Z',
];
const BAD_NUMBERS = [-1, 0.5, 36_000_000, 2 ** 31, 2 ** 53, 1e308];
const BAD_VALUES = [...BAD_STRINGS, ...BAD_NUMBERS, null, undefined, true, [], [[]], {}];
const RANDOM_RUN_COUNT = 20;

/** Each call has new ids, so that no request is answered as a replay. */
function createRequest(operation) {
  const resourceIds = operation === 'POST /files' ? { uploadId: randomUUID() } : ids;
  return cloneDeep(
    {
      ...createPublicRequests(),
      ...createAccountRequests(ids),
      ...createResourceRequests(resourceIds),
    }[operation]
  );
}

/** Lists the dotted path of every value of the request, and of every array and object around one. */
function listValuePaths(request) {
  const leafPaths = Object.keys(flattenObject(request)).map(path => path.split('.'));
  const paths = leafPaths.flatMap(keys =>
    keys.map((_key, index) => keys.slice(0, index + 1).join('.'))
  );
  return [...new Set(paths)].filter(path => path !== 'query');
}

function expectNoServerError({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(body).toEqual(errorResponseSchema.parse(body));
}

const operations = Object.keys({
  ...createPublicRequests(),
  ...createAccountRequests(ids),
  ...createResourceRequests(ids),
});
const operationsWithInput = operations.filter(
  operation => listValuePaths(createRequest(operation)).length > 0
);

test.each(operationsWithInput)('%s answers a bad value in any field without a 500', operation => {
  const paths = listValuePaths(createRequest(operation));
  const examples = paths.flatMap(path => BAD_VALUES.map(value => [path, value]));
  const valueArbitrary = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.double({ max: 0 }),
    fc.array(fc.string())
  );
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...paths), valueArbitrary, async (path, value) => {
      expectNoServerError(
        await client.sendRequest(
          ...formatRequest(operation, set(createRequest(operation), path, value))
        )
      );
    }),
    { seed: 1, examples, numRuns: examples.length + RANDOM_RUN_COUNT }
  );
});

test.each([
  ['malformed JSON', 'application/json', '{"email":', 400],
  ['another content type', 'text/plain', '{}', 400],
  ['a body past the size limit', 'application/json', JSON.stringify('x'.repeat(300_000)), 413],
])('%s is refused with a code', async (_description, contentType, body, expectedStatus) => {
  const response = await fetch(`${server.url}/auth/password`, {
    method: 'POST',
    headers: { 'Content-Type': contentType },
    body,
  });
  expect(response.status).toBe(expectedStatus);
  expect(await response.json()).toHaveProperty('error.code');
});

test.each(['x', '-1', '1e99', '99999999999999999999', `0_5_99_0_${randomUUID()}`, '0_5_0_0_x'])(
  'the sync cursor %s gives no 500',
  async cursor => {
    expectNoServerError(await client.sendRequest('GET', `/sync?waitSec=0&cursor=${cursor}`));
  }
);
