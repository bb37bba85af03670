import { eq } from 'drizzle-orm';

import { getOnlyRow } from '../db/database';
import { profiles } from '../db/tables/profiles';
import { type ChunkRow, transcriptionChunks } from '../db/tables/transcriptionRuns';
import type { Dependencies } from '../dependencies';
import { updateFile } from '../files/fileRows';
import { assembleTranscriptJob, type ChunkPayload } from '../jobs/transcriptionJobs';
import { mapToRecording } from './audio/chunkSpans';
import { readChunkSamples } from './chunkAudio';
import { countChunks, findPendingChunk, matchChunk } from './chunkRows';
import { type ActiveRun, findActiveRun, getRunPayload, updateActiveRun } from './runRows';
import { extractVoiceFeatures, type VoiceChunk } from './speakers';

/** Each published step locks the owner's row and wakes all the owner's devices. */
const MIN_PROGRESS_STEP = 0.02;

async function recognizeSpeech(
  { database, mediaStore, speechRecognizer }: Dependencies,
  activeRun: ActiveRun,
  chunk: ChunkRow,
  signal: AbortSignal
): Promise<VoiceChunk> {
  const { vocabulary } = await database
    .select({ vocabulary: profiles.vocabulary })
    .from(profiles)
    .where(eq(profiles.id, activeRun.file.ownerId))
    .then(getOnlyRow);
  const { language } = activeRun.run;
  const samples = await readChunkSamples(mediaStore, getRunPayload(activeRun), chunk);
  const words = await speechRecognizer.recognizeChunk(samples, { language, vocabulary, signal });
  return {
    words: words.map(word => ({ ...word, ...mapToRecording(word, chunk.spans) })),
    voiceFeatures: extractVoiceFeatures(samples, words),
  };
}

/** Runs after the chunk's commit, so the job that finishes last always counts every chunk. */
async function publishProgress(
  { database, jobQueue }: Dependencies,
  activeRun: ActiveRun
): Promise<void> {
  const { chunkCount, finishedCount } = await countChunks(database, activeRun.run.id);
  const isComplete = finishedCount === chunkCount;
  // The assembly counts as one more step, so only a ready file has progress 1.
  const progress = finishedCount / (chunkCount + 1);
  if (!isComplete && progress - activeRun.file.progress < MIN_PROGRESS_STEP) return;

  const payload = getRunPayload(activeRun);
  await updateActiveRun(database, payload, async (transaction, { file }) => {
    if (progress > file.progress) await updateFile(transaction, file.id, { progress });
    if (isComplete) await jobQueue.enqueueJob(transaction, assembleTranscriptJob, payload);
  });
}

/** The second job of the pipeline. The chunk's row is its checkpoint. */
export async function transcribeChunk(
  dependencies: Dependencies,
  payload: ChunkPayload,
  signal: AbortSignal
): Promise<void> {
  const { database } = dependencies;
  const activeRun = await findActiveRun(database, payload);
  if (!activeRun) return;
  const chunk = await findPendingChunk(database, payload);
  if (chunk) {
    const result = await recognizeSpeech(dependencies, activeRun, chunk, signal);
    await database.update(transcriptionChunks).set(result).where(matchChunk(payload));
  }
  await publishProgress(dependencies, activeRun);
}
