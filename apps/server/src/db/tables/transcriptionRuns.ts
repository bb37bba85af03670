import type { Word } from '@quotepin/contracts';
import {
  bigint,
  boolean,
  customType,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { fileColumns } from './files';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** A half-open interval of the recording. */
export interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** From `startMs` until the next turn, the speaker is at the microphone of `channelIndex`. */
export interface ChannelTurn {
  startMs: number;
  channelIndex: number;
}

/** A file's unfinished transcription. It is deleted, with its chunks, when the file is ready. */
export const transcriptionRuns = pgTable(
  'transcription_runs',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...fileColumns,
    language: text().notNull(),
    speakerCount: integer(),
    /** True for Transcribe again on a file that was ready. */
    isRepeat: boolean().notNull().default(false),
  },
  table => [unique().on(table.fileId)]
);
export type RunRow = typeof transcriptionRuns.$inferSelect;

export const transcriptionChunks = pgTable(
  'transcription_chunks',
  {
    runId: uuid()
      .notNull()
      .references(() => transcriptionRuns.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    /** The group of channels that the audio comes from. */
    groupIndex: integer().notNull(),
    /** The chunk's audio is these spans, concatenated. */
    spans: jsonb().$type<TimeSpan[]>().notNull(),
    /** Empty unless each channel of the group has its own speaker. */
    channelTurns: jsonb().$type<ChannelTurn[]>().notNull(),
    /** The chunk's position in the run's audio object. */
    offsetBytes: bigint({ mode: 'number' }).notNull(),
    sizeBytes: integer().notNull(),
    /** Null until the chunk is transcribed. Times are relative to the recording. */
    words: jsonb().$type<(Word & { confidence: number; speaker?: string })[]>(),
    voiceFeatures: bytea(),
  },
  table => [primaryKey({ columns: [table.runId, table.index] })]
);
export type ChunkRow = typeof transcriptionChunks.$inferSelect;
