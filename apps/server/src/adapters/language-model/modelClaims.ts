import { z } from 'zod';

import type { Claim } from '../analyzer/transcriptAnalyzer';
import type { Passage } from './passages';

/** Citation markers such as `[1]` and `[s12, s13]`, which models add by habit. */
const MARKER_PATTERN = /\s*\[s?\d+(,\s*s?\d+)*\]/g;

/** Includes line breaks, and the characters that PostgreSQL cannot store. */
const SEPARATOR_PATTERN = /[\s\p{Control}\p{Surrogate}]+/gu;

/** In characters. The server ends a string there, which stops a model that loops. */
const MAX_QUOTE_LENGTH = 400;
const MAX_TEXT_LENGTH = 600;

interface ModelReference {
  label: string;
  quote: string;
}

type ModelClaimSchema = z.ZodObject<{
  references: z.ZodArray<z.ZodType<ModelReference>>;
  text: z.ZodString;
}>;

/**
 * `references` comes first, so that the model writes its claim after the evidence. The `meta`
 * constraints steer the server's decoding only: one wrong label must not discard a whole response.
 */
export function createModelClaimSchema(batch: Passage[]): ModelClaimSchema {
  const referenceSchema = z.object({
    label: z.string().meta({ enum: batch.map(passage => passage.label) }),
    quote: z.string().meta({ maxLength: MAX_QUOTE_LENGTH }),
  });
  return z.object({
    references: z.array(referenceSchema),
    text: z.string().meta({ maxLength: MAX_TEXT_LENGTH }),
  });
}

/** Maps labels back to segment ids, and drops a reference whose label is not in `batch`. */
export function convertModelClaim(
  { text, references }: z.infer<ModelClaimSchema>,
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
