import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { CreateFileRequest, FileResponse, TranscriptResponse } from '@quotepin/contracts';

import type { SpeechRecognizer } from '../../apps/server/src/adapters/speech/speechRecognizer';
import {
  type OwnerTransaction,
  runOwnerTransaction,
} from '../../apps/server/src/db/ownerTransaction';
import type { JobHandler } from '../../apps/server/src/jobs/jobDefinition';
import { createTranscriptionJobHandlers } from '../../apps/server/src/transcription/jobHandlers';
import {
  type NewTranscript,
  replaceTranscript,
} from '../../apps/server/src/transcripts/replaceTranscript';
import { getUsage } from '../../apps/server/src/usage/usageLedger';
import { createCannedSpeechRecognizer } from '../../dev/server/stand-ins/cannedSpeechRecognizer';
import { buildSegments } from './seedReadyFile';
import type { TestClient } from './testClient';
import type { TestServer } from './testServer';

export const FAILING_RECOGNIZER = {
  recognizeChunk: () => Promise.reject(new Error('Engine is down')),
};

async function runNextJob(server: TestServer, handlers: JobHandler[]): Promise<boolean> {
  for (const { definition, runJob, handleFailure } of handlers) {
    const [job] = await server.dependencies.jobQueue.consumer.fetch<object>(definition.name);
    if (!job) continue;
    await runJob(job.data, new AbortController().signal).catch(error =>
      handleFailure ? handleFailure(job.data) : Promise.reject(error)
    );
    await server.dependencies.jobQueue.consumer.complete(job.name, job.id);
    return true;
  }
  return false;
}

/**
 * Runs the queued transcription jobs of a server that has no worker, one at a time, until none is
 * left. A job's first failure counts as its last. `overrides` changes the canned recognizer.
 */
export async function runTranscriptionJobs(
  server: TestServer,
  overrides: Partial<SpeechRecognizer> = {}
) {
  const speechRecognizer = { ...createCannedSpeechRecognizer(), ...overrides };
  const handlers = createTranscriptionJobHandlers({ ...server.dependencies, speechRecognizer });
  while (await runNextJob(server, handlers));
}

/** Uploads the file at `path`, as a new user unless `client` is given, and returns its accessors. */
export async function uploadMedia(
  server: TestServer,
  path: string,
  { client: existingClient, ...fields }: Partial<CreateFileRequest> & { client?: TestClient } = {}
) {
  const { config, database } = server.dependencies;
  const client = existingClient ?? (await server.signIn());
  const { id, ownerId } = await client.uploadFile(await readFile(path), fields);
  const mediaDirectory = join(config.MEDIA_DIRECTORY, ownerId, id);
  const runTransaction = (writeChanges: (transaction: OwnerTransaction) => Promise<unknown>) =>
    runOwnerTransaction(database, ownerId, writeChanges);
  return {
    id,
    ownerId,
    client,
    runTransaction,
    getFile: async () => (await client.fetchJson<FileResponse>('GET', `/files/${id}`)).file,
    getTranscript: () => client.fetchJson<TranscriptResponse>('GET', `/files/${id}/transcript`),
    getUsedMinutes: async () => (await getUsage(database, ownerId)).machineMinutes,
    listStoredNames: () => (existsSync(mediaDirectory) ? readdirSync(mediaDirectory) : []),
    seedTranscript: (transcript: Partial<NewTranscript>) =>
      runTransaction(transaction =>
        replaceTranscript(transaction, id, {
          kind: 'machine',
          engine: 'canned',
          providerJobId: randomUUID(),
          confidence: 1,
          segments: buildSegments(['Seeded text.']),
          ...transcript,
        })
      ),
  };
}
