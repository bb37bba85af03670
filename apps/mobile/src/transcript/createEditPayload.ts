import type { Segment, SegmentEdit } from '@quotepin/contracts';

import type { SegmentEditPayload } from './operations';

/** `segment` is the state that the user was looking at when they made the edit. */
export function createEditPayload(segment: Segment, edit: SegmentEdit): SegmentEditPayload {
  return {
    fileId: segment.fileId,
    segmentId: segment.id,
    edit: { ...edit, baseVersion: segment.version, baseText: segment.text },
  };
}
