import { join } from 'node:path';

import type { FailureCode } from '@quotepin/contracts';
import { getPrimaryLanguage } from '@quotepin/core';
import { chunk as splitIntoBatches } from 'es-toolkit';

import type { SpeechRecognizer } from '../adapters/speech/speechRecognizer';
import { INSERT_BATCH_SIZE } from '../db/syncRecords';
import { transcriptionChunks } from '../db/tables/transcriptionRuns';
import type { Dependencies } from '../dependencies';
import type { RunPayload } from '../jobs/transcriptionJobs';
import type { DecodedAudio } from './audio/decodeAudio';
import { type NewChunk, writeChunks } from './audio/writeChunks';
import { getChunkAudioKey } from './chunkAudio';
import { failRun, finishRun } from './endRun';
import { continueRun } from './resumeRun';
import { type ActiveRun, findActiveRun, updateActiveRun } from './runRows';

function hasAttachedSubtitles({ file, run }: ActiveRun): boolean {
  return file.transcriptId !== null && !file.liveDraft && !run.isRepeat;
}

function findEngineFailure(
  { languages }: SpeechRecognizer,
  language: string
): FailureCode | undefined {
  if (languages.length === 0) return 'no_speech_engine';
  return languages.includes(getPrimaryLanguage(language)) ? undefined : 'unsupported_language';
}

function saveChunks(
  { database, jobQueue }: Dependencies,
  payload: RunPayload,
  chunks: NewChunk[]
): Promise<void> {
  return updateActiveRun(database, payload, async (transaction, activeRun) => {
    const rows = chunks.map(chunk => ({ ...chunk, runId: payload.runId }));
    for (const batch of splitIntoBatches(rows, INSERT_BATCH_SIZE)) {
      await transaction.database.insert(transcriptionChunks).values(batch).onConflictDoNothing();
    }
    await continueRun(jobQueue, transaction, activeRun);
  });
}

/** Stores the speech of `audio` as chunks and enqueues them, if the file needs and has an engine. */
export async function startRecognition(
  dependencies: Dependencies,
  payload: RunPayload,
  audio: DecodedAudio,
  signal: AbortSignal
): Promise<void> {
  const { database, jobQueue, mediaStore, speechRecognizer } = dependencies;
  const activeRun = await findActiveRun(database, payload);
  if (!activeRun) return;
  if (hasAttachedSubtitles(activeRun))
    return updateActiveRun(database, payload, transaction =>
      finishRun(jobQueue, transaction, payload.fileId)
    );
  const failureCode = findEngineFailure(speechRecognizer, activeRun.run.language);
  if (failureCode) return failRun(dependencies, payload, failureCode);

  const chunkAudioPath = join(audio.directory, 'chunks.pcm');
  const chunks = await writeChunks(audio.groups, chunkAudioPath, signal);
  if (chunks.length > 0) await mediaStore.writeObject(getChunkAudioKey(payload), chunkAudioPath);
  await saveChunks(dependencies, payload, chunks);
}
