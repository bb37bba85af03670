import type { FailureCode, FileStatus, MediaFile } from '@quotepin/contracts';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { dateTime, NOW } from '../columns';
import { syncColumns } from './profiles';

export const files = pgTable(
  'files',
  {
    id: uuid().primaryKey(),
    ...syncColumns,
    title: text().notNull(),
    tag: text(),
    language: text().notNull(),
    speakerCount: integer(),
    mediaType: text().$type<MediaFile['mediaType']>().notNull(),
    source: text().$type<MediaFile['source']>().notNull(),
    durationSec: integer().notNull().default(0),
    sizeBytes: bigint({ mode: 'number' }).notNull().default(0),
    partSizeBytes: integer().notNull().default(0),
    /** The SHA-256 that the client computed before the upload. */
    expectedSha256: text(),
    storageKey: text(),
    sha256: text(),
    playbackSizeBytes: integer(),
    status: text().$type<FileStatus>().notNull(),
    progress: real().notNull().default(0),
    isWaitingForMinutes: boolean().notNull().default(false),
    failureCode: text().$type<FailureCode>(),
    transcriptId: uuid(),
    liveDraft: boolean().notNull().default(false),
    createdAt: dateTime().notNull().default(NOW),
    updatedAt: dateTime().notNull().default(NOW),
    deletedAt: dateTime(),
  },
  table => [index().on(table.ownerId, table.changeSequence, table.id)]
);
export type FileRow = typeof files.$inferSelect;

/** Rows with this column are deleted with their file, and cannot be inserted after its purge. */
export const fileColumns = {
  fileId: uuid()
    .notNull()
    .references(() => files.id, { onDelete: 'cascade' }),
};

export const uploadParts = pgTable(
  'upload_parts',
  {
    ...fileColumns,
    partNumber: integer().notNull(),
    receivedAt: dateTime().notNull().default(NOW),
  },
  table => [primaryKey({ columns: [table.fileId, table.partNumber] })]
);
