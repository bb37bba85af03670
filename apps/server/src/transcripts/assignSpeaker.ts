import type { AssignSpeakerRequest } from '@quotepin/contracts';
import { and, eq, sql } from 'drizzle-orm';

import type { OwnerTransaction } from '../db/ownerTransaction';
import { recordMutation } from '../db/syncRecords';
import { segments } from '../db/tables/transcripts';
import { getFile } from '../files/fileRows';
import { getTranscript, incrementTranscriptVersion } from './transcriptRows';

/** Gives many segments one speaker, which renames a speaker or merges two. */
export async function assignSpeaker(
  transaction: OwnerTransaction,
  transcriptId: string,
  { mutationId, speaker, segmentIndexes }: AssignSpeakerRequest
): Promise<void> {
  const { database, owner, changeSequence } = transaction;
  const { fileId } = await getTranscript(database, owner.id, transcriptId);
  const isSelected = and(
    eq(segments.transcriptId, transcriptId),
    sql`${segments.index} = any(${sql.param(segmentIndexes)})`
  );

  if (!(await recordMutation(transaction, mutationId))) {
    // The response holds no rows, so a replay makes the pull deliver their current state again.
    await database.update(segments).set({ changeSequence }).where(isSelected);
    return;
  }
  await database
    .update(segments)
    .set({ speaker, version: sql`${segments.version} + 1`, changeSequence })
    .where(isSelected);
  const file = await getFile(database, owner.id, fileId);
  if (file.transcriptId === transcriptId)
    await incrementTranscriptVersion(transaction, transcriptId);
}
