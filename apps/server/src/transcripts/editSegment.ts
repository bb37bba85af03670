import type { EditSegmentRequest } from '@quotepin/contracts';
import { applySegmentEdit } from '@quotepin/core';
import { and, eq } from 'drizzle-orm';

import { getOnlyRow } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { recordMutation } from '../db/syncRecords';
import { files } from '../db/tables/files';
import { type SegmentRow, segments } from '../db/tables/transcripts';
import { requireRow } from '../http/ownedRows';
import { indexSegments } from '../search/searchIndex';
import { addConflicts, findSuccessor } from './carryCorrections';
import { incrementTranscriptVersion, listSegments } from './transcriptRows';

/** Reports whether the edit replaces a correction that its author had not seen. */
function overwritesUnseenText(
  segment: SegmentRow,
  { text, baseText, baseVersion }: EditSegmentRequest
): boolean {
  return (
    text !== undefined &&
    segment.originalText !== null &&
    baseVersion !== segment.version &&
    baseText !== segment.text
  );
}

function updateSegment(
  { database, changeSequence }: OwnerTransaction,
  segment: SegmentRow,
  changes: Partial<SegmentRow>
): Promise<SegmentRow> {
  return database
    .update(segments)
    .set({ ...changes, version: segment.version + 1, changeSequence })
    .where(eq(segments.id, segment.id))
    .returning()
    .then(getOnlyRow);
}

/** The last edit to arrive wins. A correction that it overwrites unseen stays as a conflict. */
export async function editSegment(
  transaction: OwnerTransaction,
  segmentId: string,
  request: EditSegmentRequest
): Promise<SegmentRow> {
  const { database, owner } = transaction;
  const [row] = await database
    .select({ segment: segments, currentTranscriptId: files.transcriptId })
    .from(segments)
    .innerJoin(files, eq(files.id, segments.fileId))
    .where(and(eq(segments.id, segmentId), eq(segments.ownerId, owner.id)));
  const { segment, currentTranscriptId } = requireRow(row, 'segments', segmentId);
  if (!(await recordMutation(transaction, request.mutationId))) return segment;

  const changes = applySegmentEdit(segment, request);
  if (overwritesUnseenText(segment, request))
    changes.conflicts = addConflicts(changes, [segment.text]);
  const editedSegment = await updateSegment(transaction, segment, changes);

  if (segment.transcriptId === currentTranscriptId) {
    await incrementTranscriptVersion(transaction, segment.transcriptId);
    await indexSegments(transaction, segment.fileId, [editedSegment]);
  } else if (currentTranscriptId && request.text !== undefined) {
    // The transcript was replaced while this edit was queued on a device.
    const successor = findSuccessor(await listSegments(database, currentTranscriptId), segment);
    if (successor)
      await updateSegment(transaction, successor, {
        conflicts: addConflicts(successor, [request.text]),
      });
  }
  return editedSegment;
}
