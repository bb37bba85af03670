import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../../tests/support/testServer';

const server = await startTestServer({ hasWorker: false });
afterAll(server.stop);

const PART_SIZE_BYTES = 512 * 1024;
const media = randomBytes(PART_SIZE_BYTES * 2 + 100);
const mediaSha256 = createHash('sha256').update(media).digest('hex');

async function startUpload(fields = {}) {
  const client = await server.signIn();
  const id = randomUUID();
  const resumeUpload = () => client.startUpload({ id, sizeBytes: media.length, ...fields });
  const getPartBytes = partNumber =>
    media.subarray((partNumber - 1) * PART_SIZE_BYTES, partNumber * PART_SIZE_BYTES);
  const putPart = (partNumber, bytes = getPartBytes(partNumber)) =>
    client.sendRequest('PUT', `/files/${id}/parts/${partNumber}`, bytes);
  const putParts = async partNumbers => {
    for (const partNumber of partNumbers) await putPart(partNumber);
  };
  const completeUpload = () => client.sendRequest('POST', `/files/${id}/complete`);
  return {
    client,
    id,
    response: await resumeUpload(),
    resumeUpload,
    putPart,
    putParts,
    completeUpload,
  };
}

test('parts sent out of order assemble to the original bytes', async () => {
  const { client, id, putParts, completeUpload } = await startUpload();
  await putParts([3, 1, 2]);
  expect((await completeUpload()).body.file).toMatchObject({
    status: 'uploaded',
    sha256: mediaSha256,
  });
  expect(media.equals(await client.fetchJson('GET', `/files/${id}/original`))).toBe(true);
});

test('a repeated POST /files lists the parts that were stored', async () => {
  const { putParts, resumeUpload } = await startUpload();
  server.failOnPart(2);
  await putParts([1, 2, 3]);
  expect((await resumeUpload()).body.receivedPartNumbers).toEqual([1, 3]);
});

test('complete is refused while a part is missing', async () => {
  const { putParts, completeUpload } = await startUpload();
  await putParts([1, 3]);
  expect((await completeUpload()).body.error.code).toBe('upload_incomplete');
});

test('concurrent complete requests return the same SHA-256', async () => {
  const { putParts, completeUpload } = await startUpload();
  await putParts([1, 2, 3]);
  const responses = await Promise.all([completeUpload(), completeUpload(), completeUpload()]);
  expect(responses.map(response => response.body.file.sha256)).toEqual(Array(3).fill(mediaSha256));
});

test.each([
  ['short', 1, PART_SIZE_BYTES - 1],
  ['long', 1, PART_SIZE_BYTES + 1],
  ['empty', 3, 0],
  ['past the last part', 4, 100],
])('a part that is %s is refused', async (_description, partNumber, sizeBytes) => {
  const { putPart } = await startUpload();
  expect((await putPart(partNumber, randomBytes(sizeBytes))).body.error.code).toBe('invalid_part');
});

test('a part sent after complete does not change the original', async () => {
  const { client, id, putPart, putParts, completeUpload } = await startUpload();
  await putParts([1, 2, 3]);
  await completeUpload();
  await putPart(1, randomBytes(PART_SIZE_BYTES));
  expect(media.equals(await client.fetchJson('GET', `/files/${id}/original`))).toBe(true);
});

test('an upload with a corrupted part is refused and can be sent again', async () => {
  const { putPart, putParts, completeUpload } = await startUpload({ sha256: mediaSha256 });
  await putPart(1, randomBytes(PART_SIZE_BYTES));
  await putParts([2, 3]);
  expect((await completeUpload()).body.error.code).toBe('checksum_mismatch');
  await putParts([1, 2, 3]);
  expect((await completeUpload()).body.file.sha256).toBe(mediaSha256);
});

test.each([
  [{ sizeBytes: 4 * 1024 ** 3 + 1 }, 'file_too_large'],
  [{ durationSec: 36_001 }, 'file_too_long'],
  [{ durationSec: 45 * 60 + 1 }, 'minutes_exhausted'],
  [{ title: 'a\0b' }, 'invalid_request'],
])('POST /files with %j is refused as %s', async (fields, expectedCode) => {
  const { response } = await startUpload(fields);
  expect(response.body.error.code).toBe(expectedCode);
});

test("POST /files with another user's file id is a 404", async () => {
  const { id } = await startUpload();
  const { response } = await startUpload({ id });
  expect(response.status).toBe(404);
});
