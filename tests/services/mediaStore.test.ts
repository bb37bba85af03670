import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { createMediaStore } from '../../apps/server/src/adapters/media-store/createMediaStore';
import { mediaStoreSettingsSchema } from '../../apps/server/src/adapters/media-store/settings';
import { registerMediaStoreContract } from '../support/mediaStoreContract';
import { startSeaweedFs } from '../support/startSeaweedFs';
import { startTestServer } from '../support/testServer';

const { SEAWEEDFS_PATH } = process.env;

function createStore(environment) {
  return createMediaStore(mediaStoreSettingsSchema.parse(environment));
}

describe('the directory store', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'quotepin-media-'));
  afterAll(() => rm(directory, { recursive: true }));

  registerMediaStoreContract(() => createStore({ MEDIA_DIRECTORY: directory }));
});

describe.skipIf(!SEAWEEDFS_PATH)('the S3 store on SeaweedFS (needs SEAWEEDFS_PATH)', () => {
  let variables, store, client, Bucket;
  beforeAll(async () => {
    const seaweedFs = await startSeaweedFs(SEAWEEDFS_PATH);
    variables = seaweedFs.variables;
    store = createStore(variables);
    client = seaweedFs.client;
    Bucket = variables.S3_BUCKET;
    return seaweedFs.stop;
  });

  registerMediaStoreContract(() => store);

  test('deleteObjects aborts an unfinished multipart upload', async () => {
    await client.createMultipartUpload({ Bucket, Key: 'unfinished/file/original' });
    await store.deleteObjects('unfinished/');
    expect((await client.listMultipartUploads({ Bucket })).Uploads).toBeUndefined();
  });

  test('deleteObjects continues past the first 1,000 keys of a listing', async () => {
    for (const index of range(1001))
      await client.putObject({ Bucket, Key: `many/${index}`, Body: 'audio' });
    await store.deleteObjects('many/');
    expect((await client.listObjectsV2({ Bucket, Prefix: 'many/' })).Contents).toBeUndefined();
  });

  test('an upload is transcribed from the bucket', async ({ onTestFinished }) => {
    const server = await startTestServer({ environment: variables });
    onTestFinished(server.stop);
    const user = await server.signIn();
    const audio = await readFile(new URL('../fixtures/contract-sentence.flac', import.meta.url));
    const file = await user.uploadFile(audio);
    expect(await user.waitForTranscription(file.id)).toMatchObject({ status: 'ready' });
    expect(await client.headObject({ Bucket, Key: file.storageKey })).toMatchObject({
      ContentLength: audio.length,
    });
  });

  test('readObjectByPath deletes its local copy', async () => {
    await client.putObject({ Bucket, Key: 'copied', Body: 'audio' });
    expect(existsSync(await store.readObjectByPath('copied', async path => path))).toBe(false);
  });
});
