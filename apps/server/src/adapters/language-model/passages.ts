import type { AnalysisDocument, AnalysisSegment, Claim } from '../analyzer/transcriptAnalyzer';

/** Up to 1,000 characters, ending at a space where there is one. */
const PASSAGE_TEXT_PATTERN = /.{1,1000}(?:\s|$)|.{1,1000}/gsu;

/** The unit of the model's input: a segment, or a part of an unusually long one. */
export interface Passage {
  /** Replaces the segment's UUID, which would cost many tokens and is easily miscopied. */
  label: string;
  text: string;
  segment: AnalysisSegment;
  document: AnalysisDocument;
}

export function createPassages(documents: AnalysisDocument[]): Passage[] {
  const passages: Passage[] = [];
  for (const document of documents) {
    for (const segment of document.segments) {
      for (const [text] of segment.text.matchAll(PASSAGE_TEXT_PATTERN)) {
        passages.push({ label: `s${passages.length + 1}`, text, segment, document });
      }
    }
  }
  return passages;
}

/** Returns the passages that `claims` cite, each with the passage that it replies to. */
export function selectCitedPassages(passages: Passage[], claims: Claim[]): Passage[] {
  const citedIds = new Set(
    claims.flatMap(claim => claim.references).map(reference => reference.segmentId)
  );
  return passages.filter(({ segment, document }, index) => {
    const nextPassage = passages[index + 1];
    const hasCitedReply =
      nextPassage?.document === document &&
      nextPassage.segment.speaker !== segment.speaker &&
      citedIds.has(nextPassage.segment.id);
    return citedIds.has(segment.id) || hasCitedReply;
  });
}
