import type { SegmentConflict, Transcript, Word } from '@quotepin/contracts';
import { index, integer, jsonb, pgTable, real, text, uuid } from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';
import { fileColumns } from './files';
import { syncColumns } from './profiles';

export const transcripts = pgTable(
  'transcripts',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...syncColumns,
    ...fileColumns,
    kind: text().$type<Transcript['kind']>().notNull(),
    engine: text().notNull(),
    providerJobId: text().notNull(),
    confidence: real().notNull(),
    version: integer().notNull(),
    segmentCount: integer().notNull(),
    updatedAt: dateTime().notNull().default(NOW),
  },
  table => [index().on(table.ownerId, table.changeSequence, table.id), index().on(table.fileId)]
);
export type TranscriptRow = typeof transcripts.$inferSelect;

export const segments = pgTable(
  'segments',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...syncColumns,
    ...fileColumns,
    transcriptId: uuid()
      .notNull()
      .references(() => transcripts.id, { onDelete: 'cascade' }),
    index: integer().notNull(),
    speaker: text().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    text: text().notNull(),
    originalText: text(),
    words: jsonb().$type<Word[]>().notNull(),
    lowConfidenceWordIdx: jsonb().$type<number[]>().notNull(),
    version: integer().notNull().default(1),
    conflicts: jsonb().$type<SegmentConflict[]>().notNull().default([]),
  },
  table => [
    index().on(table.ownerId, table.changeSequence, table.id),
    index().on(table.transcriptId, table.index),
    index().on(table.fileId),
  ]
);
export type SegmentRow = typeof segments.$inferSelect;
