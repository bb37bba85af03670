import { getTokenTexts } from '@quotepin/core';
import { eq, sql } from 'drizzle-orm';
import { groupBy, partition } from 'es-toolkit';

import type { OwnerTransaction } from '../db/ownerTransaction';
import type { FileRow } from '../db/tables/files';
import { searchBlocks, searchSegments, searchTitles } from '../db/tables/search';
import type { SegmentRow } from '../db/tables/transcripts';
import { formatTokens, formatTsvector } from './lexemes';

export const SEGMENTS_PER_BLOCK = 32;

/** A segment with longer `tokens` gets a `search_blocks` row of its own: a tsvector holds 1 MB. */
const MAX_SHARED_TOKENS_LENGTH = 1000;

interface TokenizedSegment extends Pick<SegmentRow, 'id' | 'index'> {
  tokens: string[];
}

/** Returns the segments whose tokens changed, which after a speaker rename is none. */
async function upsertTokens(
  { database }: OwnerTransaction,
  fileId: string,
  segments: TokenizedSegment[]
): Promise<TokenizedSegment[]> {
  const { rows } = await database.execute<{ id: string }>(sql`
    insert into ${searchSegments} (file_id, segment_index, segment_id, tokens)
    select ${fileId}, * from unnest(
      ${sql.param(segments.map(segment => segment.index))}::integer[],
      ${sql.param(segments.map(segment => segment.id))}::uuid[],
      ${sql.param(segments.map(segment => formatTokens(segment.tokens)))}::text[]
    )
    on conflict (file_id, segment_index) do update set tokens = excluded.tokens
    where ${searchSegments.tokens} <> excluded.tokens
    returning segment_id as id`);
  const changedIds = new Set(rows.map(row => row.id));
  return segments.filter(segment => changedIds.has(segment.id));
}

function getBlockStartIndex({ index }: TokenizedSegment): number {
  return index - (index % SEGMENTS_PER_BLOCK);
}

async function insertBlocks(
  { database, owner }: OwnerTransaction,
  fileId: string,
  segments: TokenizedSegment[]
): Promise<void> {
  const [longSegments, shortSegments] = partition(
    segments,
    segment => formatTokens(segment.tokens).length > MAX_SHARED_TOKENS_LENGTH
  );
  const blocks = [shortSegments, ...longSegments.map(segment => [segment])].flatMap(group =>
    Object.entries(groupBy(group, getBlockStartIndex))
  );
  const rows = blocks.map(([startIndex, blockSegments]) => {
    const tokenLists = blockSegments.map(segment => segment.tokens);
    return {
      fileId,
      startIndex: Number(startIndex),
      lexemes: formatTsvector(owner.id, tokenLists),
    };
  });
  await database.insert(searchBlocks).values(rows);
}

/** Indexes the title of a new or renamed file. */
export async function indexFileTitle({ database }: OwnerTransaction, file: FileRow): Promise<void> {
  const tokens = formatTokens(getTokenTexts(file.title));
  await database
    .insert(searchTitles)
    .values({ fileId: file.id, ownerId: file.ownerId, tokens })
    .onConflictDoUpdate({ target: searchTitles.fileId, set: { tokens } });
}

/** Indexes edited or appended segments of the file's current transcript. */
export async function indexSegments(
  transaction: OwnerTransaction,
  fileId: string,
  segments: SegmentRow[]
): Promise<void> {
  const changedSegments = await upsertTokens(
    transaction,
    fileId,
    segments.map(({ id, index, text }) => ({ id, index, tokens: getTokenTexts(text) }))
  );
  if (changedSegments.length > 0) await insertBlocks(transaction, fileId, changedSegments);
}

/** Replaces the file's indexed text with the segments of its new current transcript. */
export async function indexTranscript(
  transaction: OwnerTransaction,
  fileId: string,
  segments: SegmentRow[]
): Promise<void> {
  await transaction.database.delete(searchBlocks).where(eq(searchBlocks.fileId, fileId));
  await transaction.database.delete(searchSegments).where(eq(searchSegments.fileId, fileId));
  await indexSegments(transaction, fileId, segments);
}
