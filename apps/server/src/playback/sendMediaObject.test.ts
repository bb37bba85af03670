import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../../tests/support/testServer';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);
const client = await server.signIn();
const file = await client.uploadFile(Buffer.from('0123456789'));

function fetchRange(range) {
  return fetch(`${server.url}/files/${file.id}/original`, {
    headers: { Authorization: `Bearer ${client.accessToken}`, Range: range },
  });
}

test.each([
  ['bytes=2-4', '234', 'bytes 2-4/10'],
  ['bytes=8-', '89', 'bytes 8-9/10'],
  ['bytes=-3', '789', 'bytes 7-9/10'],
])('Range %s returns %s', async (range, expectedBody, expectedContentRange) => {
  const response = await fetchRange(range);
  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Range')).toBe(expectedContentRange);
  expect(await response.text()).toBe(expectedBody);
});

test('a range past the end is a 416', async () => {
  expect((await fetchRange('bytes=10-')).status).toBe(416);
});
