import type { Analysis, TemplateSection } from '@quotepin/contracts';
import { boolean, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';
import { fileColumns } from './files';
import { syncColumns } from './profiles';

export const analyses = pgTable(
  'analyses',
  {
    id: uuid().primaryKey(),
    ...syncColumns,
    mode: text().$type<Analysis['mode']>().notNull(),
    templateId: text(),
    // The name and sections are copied, because the template can be edited or deleted later.
    templateName: text(),
    templateSections: jsonb().$type<TemplateSection[]>().notNull().default([]),
    prompt: text().notNull(),
    topic: text().notNull(),
    fileIds: uuid().array().notNull(),
    status: text().$type<Analysis['status']>().notNull().default('pending'),
    resultText: text().notNull().default(''),
    sections: jsonb().$type<Analysis['sections']>().notNull().default([]),
    coverage: jsonb().$type<Analysis['coverage']>(),
    hasPurgedSource: boolean().notNull().default(false),
    createdAt: dateTime().notNull().default(NOW),
  },
  table => [index().on(table.ownerId, table.changeSequence, table.id)]
);
export type AnalysisRow = typeof analyses.$inferSelect;

export const citations = pgTable(
  'citations',
  {
    id: uuid().primaryKey().defaultRandom(),
    ...syncColumns,
    ...fileColumns,
    analysisId: uuid()
      .notNull()
      .references(() => analyses.id, { onDelete: 'cascade' }),
    marker: integer().notNull(),
    segmentId: uuid().notNull(),
    transcriptVersion: integer().notNull(),
    speaker: text().notNull(),
    startMs: integer().notNull(),
    endMs: integer().notNull(),
    quote: text().notNull(),
  },
  table => [
    index().on(table.ownerId, table.changeSequence, table.id),
    index().on(table.analysisId),
    index().on(table.fileId),
  ]
);
export type CitationRow = typeof citations.$inferSelect;
