import { eq } from 'drizzle-orm';
import { meanBy } from 'es-toolkit';

import type { Database } from '../db/database';
import { transcriptionChunks } from '../db/tables/transcriptionRuns';
import type { RunRow } from '../db/tables/transcriptionRuns';
import type { Dependencies } from '../dependencies';
import { updateFile } from '../files/fileRows';
import type { RunPayload } from '../jobs/transcriptionJobs';
import { LoggableError } from '../logger';
import { type NewTranscript, replaceTranscript } from '../transcripts/replaceTranscript';
import { assignSpeakers, type FinishedChunk } from './assignSpeakers';
import { buildSegments } from './buildSegments';
import { finishRun, refundRun } from './endRun';
import { findActiveRun, updateActiveRun } from './runRows';

async function listFinishedChunks(database: Database, runId: string): Promise<FinishedChunk[]> {
  const chunks = await database
    .select()
    .from(transcriptionChunks)
    .where(eq(transcriptionChunks.runId, runId))
    .orderBy(transcriptionChunks.index);
  return chunks.map(({ index, groupIndex, channelTurns, words, voiceFeatures }) => {
    if (!words || !voiceFeatures)
      throw new LoggableError(`Chunk ${index} of run ${runId} is not transcribed`);
    return { groupIndex, channelTurns, words, voiceFeatures };
  });
}

async function buildTranscript(
  { database, speechRecognizer }: Dependencies,
  run: RunRow
): Promise<NewTranscript> {
  const wordsByGroup = assignSpeakers(await listFinishedChunks(database, run.id), run.speakerCount);
  const words = wordsByGroup.flat();
  return {
    kind: 'machine',
    engine: speechRecognizer.engine,
    providerJobId: run.id,
    confidence: words.length > 0 ? meanBy(words, word => word.confidence) : 0,
    segments: buildSegments(wordsByGroup),
  };
}

/** The last job of the pipeline: turns the chunks' words into the file's transcript. */
export async function assembleTranscript(
  dependencies: Dependencies,
  payload: RunPayload
): Promise<void> {
  const { database, jobQueue } = dependencies;
  const activeRun = await findActiveRun(database, payload);
  if (!activeRun) return;
  const { fileId, language, speakerCount, isRepeat } = activeRun.run;
  const transcript = await buildTranscript(dependencies, activeRun.run);
  const hasSpeech = transcript.segments.length > 0;

  await updateActiveRun(database, payload, async transaction => {
    if (!hasSpeech) await refundRun(jobQueue, transaction, activeRun);
    // Transcribe again never replaces existing text with an empty transcript.
    if (hasSpeech || !isRepeat) {
      await updateFile(transaction, fileId, { language, speakerCount });
      await replaceTranscript(transaction, fileId, transcript);
    }
    await finishRun(jobQueue, transaction, fileId);
  });
}
