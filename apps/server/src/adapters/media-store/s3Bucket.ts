import type { Readable } from 'node:stream';

import { paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { forEachAsync } from 'es-toolkit';

import { ConfigError } from '../../parseSettings';
import type { ByteRange } from './mediaStore';
import type { MediaStoreSettings } from './settings';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_SOCKET_TIMEOUT_MS = 120_000;
const DELETE_CONCURRENCY = 16;

export interface S3Bucket {
  putBytes(key: string, bytes: Uint8Array): Promise<void>;
  /** Uses a multipart upload, so memory does not grow with the stream's length. */
  putStream(key: string, stream: Readable): Promise<void>;
  getStream(key: string, range?: ByteRange): Promise<Readable>;
  deletePrefix(prefix: string): Promise<void>;
  /** A killed process leaves its multipart upload behind, which no object listing shows. */
  abortUploads(prefix: string): Promise<void>;
}

/** With no endpoint or credentials the SDK would fall back to AWS, so all are required. */
function createS3Client(settings: MediaStoreSettings): S3 {
  const { S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = settings;
  if (!S3_ENDPOINT || !S3_ACCESS_KEY_ID || !S3_SECRET_ACCESS_KEY) {
    throw new ConfigError(
      'S3_ENDPOINT, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY: must be set when S3_BUCKET is set'
    );
  }
  return new S3({
    endpoint: S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
    forcePathStyle: true,
    // Not every S3-compatible store implements the checksums that the SDK uses by default.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_SOCKET_TIMEOUT_MS,
      // A download holds its socket until the phone has read it. The default limit is 50.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
}

export function createS3Bucket(bucketName: string, settings: MediaStoreSettings): S3Bucket {
  const client = createS3Client(settings);
  return {
    async putBytes(key, bytes) {
      await client.putObject({ Bucket: bucketName, Key: key, Body: bytes });
    },

    async putStream(key, stream) {
      await new Upload({ client, params: { Bucket: bucketName, Key: key, Body: stream } }).done();
    },

    async getStream(key, range) {
      const { Body } = await client.getObject({
        Bucket: bucketName,
        Key: key,
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      return Body as Readable;
    },

    async deletePrefix(prefix) {
      const pages = paginateListObjectsV2({ client }, { Bucket: bucketName, Prefix: prefix });
      for await (const { Contents = [] } of pages) {
        await forEachAsync(
          Contents,
          async ({ Key }) => {
            await client.deleteObject({ Bucket: bucketName, Key });
          },
          { concurrency: DELETE_CONCURRENCY }
        );
      }
    },

    async abortUploads(prefix) {
      const { Uploads = [] } = await client.listMultipartUploads({
        Bucket: bucketName,
        Prefix: prefix,
      });
      for (const { Key, UploadId } of Uploads) {
        await client.abortMultipartUpload({ Bucket: bucketName, Key, UploadId });
      }
    },
  };
}
