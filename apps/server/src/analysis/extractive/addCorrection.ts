import type { Claim } from '../../adapters/analyzer/transcriptAnalyzer';

import { findValueStatements } from './contradictions/valueStatements';
import { createReferences } from './text/createClaim';
import { removeDisfluencies } from './text/removeDisfluencies';
import type { Sentence } from './text/sentences';
import type { Turn } from './text/turns';

/** A correction is within this many sentences, in the same turn or in the speaker's next one. */
const MAX_SENTENCE_DISTANCE = 3;

/** Adds the speaker's own correction to a claim that quotes a date or number that they withdrew. */
export function addCorrection(claim: Claim, turns: Turn[]): Claim {
  const correction = findCorrection(claim, turns);
  if (!correction) return claim;
  return {
    text: `${claim.text} (then corrected: “${removeDisfluencies(correction.text)}”)`,
    references: [...claim.references, ...createReferences([correction])],
  };
}

function findCorrection({ references }: Claim, turns: Turn[]): Sentence | undefined {
  const isCited = ({ parts: [part] }: Sentence): boolean =>
    references.some(
      ({ segmentId, quote }) => segmentId === part?.segment.id && quote.includes(part.quote)
    );
  const turnIndex = turns.findIndex(({ sentences }) => sentences.some(isCited));
  const [turn, ...nextTurns] = turns.slice(turnIndex, turnIndex + 3);
  if (!turn) return undefined;

  const citedSentences = turn.sentences.filter(isCited);
  const citedStatements = findValueStatements([{ ...turn, sentences: citedSentences }]);
  if (citedStatements.length === 0) return undefined;

  const nextSentences = turn.sentences.slice(turn.sentences.findLastIndex(isCited) + 1);
  const finalStatements = findValueStatements([
    { ...turn, sentences: [...citedSentences, ...nextSentences.slice(0, MAX_SENTENCE_DISTANCE)] },
    ...nextTurns.map(next => ({
      ...next,
      sentences: next.sentences.slice(0, MAX_SENTENCE_DISTANCE),
    })),
  ]);
  // A correction takes the index of the statement that it replaces.
  return finalStatements
    .slice(0, citedStatements.length)
    .find((statement, index) => statement.sentence !== citedStatements[index]?.sentence)?.sentence;
}
