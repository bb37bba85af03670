import { randomUUID } from 'node:crypto';

import type { DatabasePool } from '../../apps/server/src/db/database';
import { runOwnerTransaction } from '../../apps/server/src/db/ownerTransaction';
import type { FileRow } from '../../apps/server/src/db/tables/files';
import type { SegmentRow } from '../../apps/server/src/db/tables/transcripts';
import { getFile, insertFile, type NewFile } from '../../apps/server/src/files/fileRows';
import {
  type NewSegment,
  replaceTranscript,
} from '../../apps/server/src/transcripts/replaceTranscript';
import { listSegments } from '../../apps/server/src/transcripts/transcriptRows';

const SEGMENT_DURATION_MS = 10_000;

/** A segment's text, or its speaker and text. */
export type Turn = string | [speaker: string, text: string];

/** Builds one segment of 10 s for each turn, with evenly timed words. */
export function buildSegments(turns: Turn[]): NewSegment[] {
  return turns.map((turn, index) => {
    const [speaker, text] = typeof turn === 'string' ? ['Speaker 1', turn] : turn;
    const startMs = index * SEGMENT_DURATION_MS;
    const wordTexts = text.split(' ');
    const wordDurationMs = Math.floor(SEGMENT_DURATION_MS / wordTexts.length);
    const words = wordTexts.map((wordText, wordIndex) => ({
      text: wordText,
      startMs: startMs + wordIndex * wordDurationMs,
      endMs: startMs + (wordIndex + 1) * wordDurationMs,
    }));
    return {
      speaker,
      text,
      startMs,
      endMs: startMs + SEGMENT_DURATION_MS,
      words,
      lowConfidenceWordIdx: [],
    };
  });
}

/** Inserts a ready file that has a transcript and no media. */
export function seedReadyFile(
  database: DatabasePool,
  ownerId: string,
  turns: Turn[],
  fields: Partial<NewFile> = {}
): Promise<{ file: FileRow; segments: SegmentRow[] }> {
  return runOwnerTransaction(database, ownerId, async transaction => {
    const { id } = await insertFile(transaction, {
      id: randomUUID(),
      title: 'Interview',
      language: 'en',
      mediaType: 'audio',
      source: 'imported',
      status: 'ready',
      durationSec: (turns.length * SEGMENT_DURATION_MS) / 1000,
      ...fields,
    });
    const transcript = await replaceTranscript(transaction, id, {
      kind: 'machine',
      engine: 'canned',
      providerJobId: id,
      confidence: 1,
      segments: buildSegments(turns),
    });
    return {
      file: await getFile(transaction.database, ownerId, id),
      segments: await listSegments(transaction.database, transcript.id),
    };
  });
}
