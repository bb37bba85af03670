import { findLowConfidenceRanges } from '@quotepin/core';

import type { Claim, ClaimReference } from '../../../adapters/analyzer/transcriptAnalyzer';
import { createReferences } from '../text/createClaim';
import type { Conflict, PolarStatement, Statement, ValueStatement } from './statement';
import { getEventWords } from './terms';

export function createConflictClaim(conflict: Conflict<ValueStatement | PolarStatement>): Claim {
  const { kind, statements } = conflict;
  return {
    text: describeConflict(conflict).replace(/\s+/g, ' '),
    references: statements.flatMap(statement => createReference(statement) ?? []),
    contradiction: { kind, hasLowConfidence: statements.some(hasLowConfidence) },
  };
}

function describeConflict({ kind, statements }: Conflict<ValueStatement | PolarStatement>): string {
  const [first, second] = statements;
  const formatSpeaker = ({ turn, sentence }: Statement): string =>
    first.turn.speaker === second.turn.speaker
      ? `${turn.speaker} (${sentence.document.title})`
      : turn.speaker;
  const formatPosition = (statement: ValueStatement): string =>
    `${formatSpeaker(statement)} ${statement.sentence.isQuestion ? 'confirms' : 'says'} “${statement.value.text}”`;

  return 'value' in first && 'value' in second
    ? `The ${kind} differs: ${formatPosition(first)}, but ${formatPosition(second)}.`
    : `${formatSpeaker(first)} denies what ${formatSpeaker(second)} says.`;
}

/** Cites the statement's sentence within the segment that holds its differing words. */
function createReference(statement: ValueStatement | PolarStatement): ClaimReference | undefined {
  const { turn, sentence, range } = statement;
  // A bare "No." is quoted with the sentence that explains it.
  const isBareAnswer = 'isNegative' in statement && getEventWords(sentence.tokens).length === 0;
  const sentences = isBareAnswer ? turn.sentences.slice(0, 2) : [sentence];
  const segment = sentence.parts.findLast(part => part.sentenceOffset <= range.start)?.segment;
  return createReferences(sentences).find(reference => reference.segmentId === segment?.id);
}

function hasLowConfidence({ sentence, range }: Statement): boolean {
  return sentence.parts.some(({ segment, segmentOffset, sentenceOffset }) => {
    const shift = sentenceOffset - segmentOffset;
    return findLowConfidenceRanges(segment).some(
      ({ start, end }) => start + shift < range.end && end + shift > range.start
    );
  });
}
