import type { Claim, ClaimReference } from '../../../adapters/analyzer/transcriptAnalyzer';
import { removeDisfluencies } from './removeDisfluencies';
import type { Sentence } from './sentences';

/**
 * Builds a claim from consecutive sentences of one speaker. Pass `questionSentences` for a reply
 * that does not stand alone: they are added to the text, and are not cited.
 */
export function createClaim(sentences: Sentence[], questionSentences: Sentence[] = []): Claim {
  const context = questionSentences.length > 0 ? ` (asked “${joinTexts(questionSentences)}”)` : '';
  return { text: formatSentences(sentences) + context, references: createReferences(sentences) };
}

/** Returns `Speaker: sentences`, without fillers and stutters. */
export function formatSentences(sentences: Sentence[]): string {
  return `${sentences[0]?.speaker}: ${joinTexts(sentences)}`;
}

/** Returns one reference for each segment that the consecutive `sentences` lie in. */
export function createReferences(sentences: Sentence[]): ClaimReference[] {
  const parts = sentences.flatMap(sentence => sentence.parts);
  return parts
    .filter((part, index) => part.segment !== parts[index - 1]?.segment)
    .map(firstPart => {
      const { segment, segmentOffset } = firstPart;
      const lastPart = parts.findLast(part => part.segment === segment) ?? firstPart;
      const endOffset = lastPart.segmentOffset + lastPart.quote.length;
      return { segmentId: segment.id, quote: segment.text.slice(segmentOffset, endOffset) };
    });
}

/** Adds a period between the sentences of a transcript that has no punctuation. */
function joinTexts(sentences: Sentence[]): string {
  return sentences
    .map(sentence => removeDisfluencies(sentence.text))
    .map((text, index) =>
      index < sentences.length - 1 ? text.replace(/[\p{L}\p{N}]$/u, '$&.') : text
    )
    .join(' ');
}
