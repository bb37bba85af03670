import type {
  Account,
  Analysis,
  MediaFile,
  ReviewOrder,
  Segment,
  Template,
  Transcript,
} from '@quotepin/contracts';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// There are no foreign keys, because a page of the pull can deliver a row before its parent.

/** `changeSequence` is 0 for a row that the server has not confirmed yet. */
const syncColumns = { id: text().primaryKey(), changeSequence: integer().notNull() };

export const files = sqliteTable('files', {
  ...syncColumns,
  ownerId: text().notNull(),
  title: text().notNull(),
  tag: text(),
  language: text().notNull(),
  speakerCount: integer(),
  mediaType: text().$type<MediaFile['mediaType']>().notNull(),
  source: text().$type<MediaFile['source']>().notNull(),
  durationSec: integer().notNull(),
  sizeBytes: integer().notNull(),
  storageKey: text(),
  sha256: text(),
  playbackSizeBytes: integer(),
  status: text().$type<MediaFile['status']>().notNull(),
  progress: real().notNull(),
  isWaitingForMinutes: integer({ mode: 'boolean' }).notNull(),
  failureCode: text().$type<MediaFile['failureCode']>(),
  transcriptId: text(),
  liveDraft: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  deletedAt: text(),
});

export const transcripts = sqliteTable('transcripts', {
  ...syncColumns,
  fileId: text().notNull(),
  kind: text().$type<Transcript['kind']>().notNull(),
  engine: text().notNull(),
  providerJobId: text().notNull(),
  confidence: real().notNull(),
  version: integer().notNull(),
  segmentCount: integer().notNull(),
  updatedAt: text().notNull(),
});

export const segments = sqliteTable('segments', {
  ...syncColumns,
  transcriptId: text().notNull(),
  fileId: text().notNull(),
  index: integer().notNull(),
  speaker: text().notNull(),
  startMs: integer().notNull(),
  endMs: integer().notNull(),
  text: text().notNull(),
  originalText: text(),
  words: text({ mode: 'json' }).$type<Segment['words']>().notNull(),
  lowConfidenceWordIdx: text({ mode: 'json' }).$type<number[]>().notNull(),
  version: integer().notNull(),
  conflicts: text({ mode: 'json' }).$type<Segment['conflicts']>().notNull(),
});

export const bookmarks = sqliteTable('bookmarks', {
  ...syncColumns,
  fileId: text().notNull(),
  timeMs: integer().notNull(),
});

export const templates = sqliteTable('templates', {
  ...syncColumns,
  field: text().$type<Template['field']>().notNull(),
  name: text().notNull(),
  description: text().notNull(),
  prompt: text().notNull(),
  sections: text({ mode: 'json' }).$type<Template['sections']>().notNull(),
  builtIn: integer({ mode: 'boolean' }).notNull(),
});

export const analyses = sqliteTable('analyses', {
  ...syncColumns,
  ownerId: text().notNull(),
  mode: text().$type<Analysis['mode']>().notNull(),
  templateId: text(),
  templateName: text(),
  prompt: text().notNull(),
  topic: text().notNull(),
  fileIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  status: text().$type<Analysis['status']>().notNull(),
  resultText: text().notNull(),
  sections: text({ mode: 'json' }).$type<Analysis['sections']>().notNull(),
  coverage: text({ mode: 'json' }).$type<Analysis['coverage']>(),
  hasPurgedSource: integer({ mode: 'boolean' }).notNull(),
  createdAt: text().notNull(),
});

export const citations = sqliteTable('citations', {
  ...syncColumns,
  analysisId: text().notNull(),
  marker: integer().notNull(),
  fileId: text().notNull(),
  segmentId: text().notNull(),
  transcriptVersion: integer().notNull(),
  speaker: text().notNull(),
  startMs: integer().notNull(),
  endMs: integer().notNull(),
  quote: text().notNull(),
});

export const reviewOrders = sqliteTable('review_orders', {
  ...syncColumns,
  fileId: text().notNull(),
  minutes: integer().notNull(),
  amountCents: integer().notNull(),
  currency: text().notNull(),
  status: text().$type<ReviewOrder['status']>().notNull(),
  paymentRef: text(),
  etaAt: text().notNull(),
  createdAt: text().notNull(),
});

/** The audio on this device. A pull never writes it. Paths are relative to the Profile's directory. */
export const localMedia = sqliteTable('local_media', {
  fileId: text().primaryKey(),
  /** The recorded or imported original. */
  localUri: text(),
  /** The downloaded playback copy. */
  playbackUri: text(),
});
export type LocalMedia = typeof localMedia.$inferSelect;

/** One row, written in the transaction of each pulled page. */
export const syncState = sqliteTable('sync_state', {
  id: integer().primaryKey(),
  cursor: text().notNull(),
  account: text({ mode: 'json' }).$type<Account>().notNull(),
});
