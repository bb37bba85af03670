import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { basename, join } from 'node:path';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { NoSuchKey } from '@aws-sdk/client-s3';
import { getPartCount, type UploadLayout } from '@quotepin/core';

import { runInTemporaryDirectory } from '../temporaryDirectory';
import type { MediaStore } from './mediaStore';
import type { S3Bucket } from './s3Bucket';

function getPartsPrefix(key: string): string {
  return `${key}.parts/`;
}

async function hashStream(stream: Readable): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(stream, hash);
  return hash.digest('hex');
}

/** Streams the parts into the object `key`, and returns its SHA-256 in hex. */
async function concatenateParts(
  bucket: S3Bucket,
  key: string,
  layout: UploadLayout
): Promise<string> {
  const hash = createHash('sha256');
  async function* readParts(): AsyncGenerator<Uint8Array> {
    for (let partNumber = 1; partNumber <= getPartCount(layout); partNumber++) {
      for await (const chunk of await bucket.getStream(getPartsPrefix(key) + partNumber)) {
        hash.update(chunk);
        yield chunk;
      }
    }
  }
  await bucket.putStream(key, Readable.from(readParts()));
  return hash.digest('hex');
}

/** Each part is an object of its own, since it can be below S3's multipart minimum of 5 MiB. */
export function createS3MediaStore(bucket: S3Bucket): MediaStore {
  return {
    // A part has at most 8 MiB. The SDK can retry a buffered body, but not a stream.
    writePart: async (key, part, body) =>
      bucket.putBytes(getPartsPrefix(key) + part.partNumber, await buffer(body)),

    async assembleParts(key, layout) {
      try {
        return await concatenateParts(bucket, key, layout);
      } catch (error) {
        if (!(error instanceof NoSuchKey)) throw error;
        // A concurrent call can have assembled the object and deleted its parts.
        return hashStream(await bucket.getStream(key));
      }
    },

    deleteParts: key => bucket.deletePrefix(getPartsPrefix(key)),

    writeObject: (key, sourcePath) => bucket.putStream(key, createReadStream(sourcePath)),

    readObject: (key, range) => bucket.getStream(key, range),

    readObjectByPath: (key, readPath) =>
      runInTemporaryDirectory(async directory => {
        const path = join(directory, basename(key));
        await pipeline(await bucket.getStream(key), createWriteStream(path));
        return readPath(path);
      }),

    async deleteObjects(prefix) {
      await bucket.abortUploads(prefix);
      await bucket.deletePrefix(prefix);
    },
  };
}
