import type { Transcript, TranscriptResponse } from '@quotepin/contracts';
import { desc, eq } from 'drizzle-orm';

import type { Queries } from './localDatabase';
import { segments, transcripts } from './schema';

/** Returns null until the pull has delivered the transcript and all of its segments. */
export async function findTranscript(
  queries: Queries,
  transcriptId: string
): Promise<TranscriptResponse | null> {
  const transcript = await queries
    .select()
    .from(transcripts)
    .where(eq(transcripts.id, transcriptId))
    .get();
  const isInTranscript = eq(segments.transcriptId, transcriptId);
  if (!transcript || (await queries.$count(segments, isInTranscript)) < transcript.segmentCount)
    return null;
  return {
    transcript,
    segments: await queries.select().from(segments).where(isInTranscript).orderBy(segments.index),
  };
}

export function listTranscripts(queries: Queries, fileId: string): Promise<Transcript[]> {
  return queries
    .select()
    .from(transcripts)
    .where(eq(transcripts.fileId, fileId))
    .orderBy(desc(transcripts.version));
}

export function listSegmentTexts(
  queries: Queries,
  transcriptId: string
): Promise<{ text: string }[]> {
  return queries
    .select({ text: segments.text })
    .from(segments)
    .where(eq(segments.transcriptId, transcriptId))
    .orderBy(segments.index);
}
