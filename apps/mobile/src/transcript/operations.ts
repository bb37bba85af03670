import type { AssignSpeakerRequest, EditSegmentRequest } from '@quotepin/contracts';
import { applySegmentEdit } from '@quotepin/core';
import { and, eq, inArray } from 'drizzle-orm';
import { union } from 'es-toolkit';

import { patchSegment, patchSpeakers } from '../api/transcriptApi';
import { segments } from '../storage/schema';
import { indexSegments } from '../storage/searchIndex';
import type { FilePayload, QueueOperation } from '../sync/queueOperation';

export interface SegmentEditPayload extends FilePayload {
  segmentId: string;
  edit: Omit<EditSegmentRequest, 'mutationId'>;
}

export interface SpeakerAssignment extends FilePayload, Omit<AssignSpeakerRequest, 'mutationId'> {
  transcriptId: string;
}

export const editSegmentOperation: QueueOperation<SegmentEditPayload> = {
  entity: 'segmentEdits',
  op: 'upsert',
  getTarget: ({ segmentId, fileId }) => ({ entityId: segmentId, orderingKey: fileId }),

  mergePayloads({ edit: queuedEdit }, { edit: newEdit, ...ids }) {
    // The base is the server's text as the user last saw it, which is before the first text edit.
    const { baseVersion, baseText } = queuedEdit.text === undefined ? newEdit : queuedEdit;
    const edit = {
      baseVersion,
      baseText,
      text: newEdit.text ?? queuedEdit.text,
      speaker: newEdit.speaker ?? queuedEdit.speaker,
      resolvedConflictIds: union(
        queuedEdit.resolvedConflictIds ?? [],
        newEdit.resolvedConflictIds ?? []
      ),
    };
    return { ...ids, edit };
  },

  async applyLocally(queries, { segmentId, edit }) {
    const segment = await queries.select().from(segments).where(eq(segments.id, segmentId)).get();
    if (!segment) return;
    // A newer version that is pulled stays hidden under this edit, so the next edit must not claim it as its base.
    await queries
      .update(segments)
      .set({ ...applySegmentEdit(segment, edit), version: edit.baseVersion })
      .where(eq(segments.id, segmentId));
    await indexSegments(queries, [segmentId]);
  },

  send: async ({ api, mutationId }, { segmentId, edit }) => ({
    segments: [await patchSegment(api, segmentId, { ...edit, mutationId })],
  }),
};

/** Names its segments, and not the old speaker, so that applying it again affects no other segment. */
export const assignSpeakerOperation: QueueOperation<SpeakerAssignment> = {
  entity: 'speakers',
  op: 'upsert',
  getTarget: ({ transcriptId, fileId }) => ({ entityId: transcriptId, orderingKey: fileId }),
  async applyLocally(queries, { transcriptId, segmentIndexes, speaker }) {
    await queries
      .update(segments)
      .set({ speaker })
      .where(and(eq(segments.transcriptId, transcriptId), inArray(segments.index, segmentIndexes)));
  },
  async send({ api, mutationId }, { transcriptId, segmentIndexes, speaker }) {
    await patchSpeakers(api, transcriptId, { segmentIndexes, speaker, mutationId });
    // The pull delivers the rows, which can be thousands.
    return {};
  },
};
