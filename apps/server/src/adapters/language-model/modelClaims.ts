import { z } from 'zod';

import type { Claim } from '../analyzer/transcriptAnalyzer';

import type { Passage } from './passages';

/** Citation markers such as `[1]` and `[s12, s13]`, which models add by habit. */
const MARKER_PATTERN = /\s*\[s?\d+(,\s*s?\d+)*\]/g;

/** Includes line breaks, and the characters that PostgreSQL cannot store. */
const SEPARATOR_PATTERN = /[\s\p{Control}\p{Surrogate}]+/gu;

export const modelReferenceSchema = z.object({ label: z.string(), quote: z.string() });

/** `references` comes first, so that the model writes its claim after the evidence. */
export const modelClaimSchema = z.object({
  references: z.array(modelReferenceSchema),
  text: z.string(),
});

/** Maps labels back to segment ids, and drops a reference whose label is not in `batch`. */
export function convertModelClaim(
  { text, references }: z.infer<typeof modelClaimSchema>,
  batch: Passage[]
): Claim {
  return {
    text: text.replace(MARKER_PATTERN, '').replace(SEPARATOR_PATTERN, ' ').trim(),
    references: references.flatMap(({ label, quote }) => {
      const passage = batch.find(candidate => candidate.label === label);
      return passage ? { segmentId: passage.segment.id, quote } : [];
    }),
  };
}
