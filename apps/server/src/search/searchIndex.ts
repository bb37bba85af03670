// SCAFFOLD
import type { OwnerTransaction } from '../db/ownerTransaction';
import type { FileRow } from '../db/tables/files';
import type { SegmentRow } from '../db/tables/transcripts';

/** Indexes the title of a new or renamed file. */
export async function indexFileTitle(transaction: OwnerTransaction, file: FileRow): Promise<void> {}

/** Replaces the file's indexed text with the segments of its new current transcript. */
export async function indexTranscript(
  transaction: OwnerTransaction,
  fileId: string,
  segments: SegmentRow[]
): Promise<void> {}

/** Indexes edited or appended segments of the file's current transcript. */
export async function indexSegments(
  transaction: OwnerTransaction,
  fileId: string,
  segments: SegmentRow[]
): Promise<void> {}
