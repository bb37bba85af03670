import {
  type Citation,
  type ResultClaim,
  type ResultSection,
  textSchema,
} from '@quotepin/contracts';
import { compact, uniq } from 'es-toolkit';

import type { Claim, ClaimReference, ClaimSection } from '../adapters/analyzer/transcriptAnalyzer';
import type { ScopeDocument } from './loadScope';

type NewCitation = Omit<Citation, 'id' | 'analysisId' | 'changeSequence'>;

interface ValidatedResult {
  sections: ResultSection[];
  citations: NewCitation[];
}

const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

function isQuoteOf(segmentText: string, quote: string): boolean {
  // `textSchema` rejects a quote that starts or ends inside a surrogate pair.
  return (
    WORD_CHARACTER_PATTERN.test(quote) &&
    segmentText.includes(quote) &&
    textSchema.safeParse(quote).success
  );
}

/** Makes an analyzer's text one storable line in which nothing looks like a `[n]` marker. */
function sanitizeLine(text: string): string {
  return text
    .replace(/[\s\0\p{Surrogate}]+/gu, ' ')
    .replace(/\[(\d+)\]/g, '($1)')
    .trim();
}

/**
 * Runs on the output of every analyzer. A reference becomes a citation only if its segment is in
 * `documents` and its quote is in that segment's text. Markers count from 1 in order of first use.
 */
export function validateCitations(
  claimSections: ClaimSection[],
  documents: ScopeDocument[]
): ValidatedResult {
  const sourcesBySegmentId = new Map(
    documents.flatMap(document =>
      document.segments.map(segment => [segment.id, { document, segment }] as const)
    )
  );
  const citations: NewCitation[] = [];

  function assignMarker({ segmentId, quote }: ClaimReference): number | undefined {
    const source = sourcesBySegmentId.get(segmentId);
    if (!source || !isQuoteOf(source.segment.text, quote)) return undefined;
    const existingCitation = citations.find(
      citation => citation.segmentId === segmentId && citation.quote === quote
    );
    if (existingCitation) return existingCitation.marker;

    const { fileId, transcriptVersion } = source.document;
    const { speaker, startMs, endMs } = source.segment;
    const marker = citations.length + 1;
    citations.push({
      marker,
      fileId,
      transcriptVersion,
      segmentId,
      speaker,
      startMs,
      endMs,
      quote,
    });
    return marker;
  }

  function validateClaim({ text, references, contradiction }: Claim): ResultClaim {
    const markers = uniq(compact(references.map(assignMarker)));
    // A contradiction needs evidence for both of its statements.
    return {
      text: sanitizeLine(text),
      markers,
      contradiction: markers.length >= 2 ? contradiction : undefined,
    };
  }

  const sections = claimSections.map(({ heading, claims }) => ({
    heading: heading && sanitizeLine(heading),
    claims: claims.map(validateClaim),
  }));
  return { sections, citations };
}
