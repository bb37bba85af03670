import type { Segment, SegmentEdit } from '@quotepin/contracts';

import { realignWords } from './realignWords';

type EditableFields = Pick<
  Segment,
  'speaker' | 'text' | 'originalText' | 'words' | 'lowConfidenceWordIdx' | 'conflicts'
>;

/** Returns the segment's editable fields after `edit`. Applying it again changes nothing. */
export function applySegmentEdit(segment: Segment, edit: SegmentEdit): EditableFields {
  const { text = segment.text, speaker = segment.speaker, resolvedConflictIds = [] } = edit;
  const originalText = segment.originalText ?? segment.text;
  return {
    ...realignWords(segment, text),
    speaker,
    originalText: text === originalText ? null : originalText,
    conflicts: segment.conflicts.filter(
      conflict => conflict.text !== text && !resolvedConflictIds.includes(conflict.id)
    ),
  };
}
