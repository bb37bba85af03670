import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { S3 } from '@aws-sdk/client-s3';

import { findFreePorts, startProgram } from './startProgram';

const BUCKET_NAME = 'quotepin';
const PORT_FLAGS = ['s3', 'master', 'volume', 'filer'].flatMap(component => [
  `-${component}.port`,
  `-${component}.port.grpc`,
]);

export interface SeaweedFs {
  /** The settings of a server that keeps its media in the empty bucket. */
  variables: Record<
    'S3_BUCKET' | 'S3_ENDPOINT' | 'S3_ACCESS_KEY_ID' | 'S3_SECRET_ACCESS_KEY',
    string
  >;
  client: S3;
  stop(): Promise<void>;
}

/** Starts the `weed` program at `path` on loopback, with its data in a temporary directory. */
export async function startSeaweedFs(path: string): Promise<SeaweedFs> {
  const directory = await mkdtemp(join(tmpdir(), 'quotepin-seaweedfs-'));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const endpoint = `http://127.0.0.1:${ports[PORT_FLAGS.indexOf('-s3.port')]}`;
  const credentials = { accessKeyId: 'quotepin', secretAccessKey: randomUUID() };
  const program = await startProgram(
    path,
    [
      `-logdir=${directory}`,
      'server',
      `-dir=${directory}`,
      '-ip=127.0.0.1',
      '-ip.bind=127.0.0.1',
      '-master.peers=none',
      '-master.telemetry=false',
      '-volume.max=32',
      `-filer.localSocket=${join(directory, 'filer.sock')}`,
      '-s3',
      '-s3.port.iceberg=0',
      `-s3.localSocket=${join(directory, 's3.sock')}`,
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    {
      healthUrl: `${endpoint}/healthz`,
      environment: {
        AWS_ACCESS_KEY_ID: credentials.accessKeyId,
        AWS_SECRET_ACCESS_KEY: credentials.secretAccessKey,
      },
      workingDirectory: directory,
    }
  );
  const client = new S3({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true });
  async function stop(): Promise<void> {
    await program.stop();
    await rm(directory, { recursive: true });
  }
  await client.createBucket({ Bucket: BUCKET_NAME }).catch(async error => {
    await stop();
    throw error;
  });
  const variables = {
    S3_BUCKET: BUCKET_NAME,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: credentials.accessKeyId,
    S3_SECRET_ACCESS_KEY: credentials.secretAccessKey,
  };
  return { variables, client, stop };
}
