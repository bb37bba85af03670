import { groupBy } from 'es-toolkit';

import type { Claim } from '../../adapters/analyzer/transcriptAnalyzer';
import { CORRECTION_PATTERN } from './contradictions/corrections';
import { findValueStatements } from './contradictions/valueStatements';
import { createReferences } from './text/createClaim';
import { removeDisfluencies } from './text/removeDisfluencies';
import type { Sentence } from './text/sentences';
import type { Turn } from './text/turns';

/** The cited turn, another speaker's turn, and the next turn of the first speaker. */
const SEARCHED_TURNS = 3;
const SEARCHED_SENTENCES_PER_TURN = 3;

interface Position {
  sentence: Sentence;
  turnIndex: number;
}

/** Every section of an analysis passes the same `turns`. */
const positionsByTurns = new WeakMap<Turn[], Record<string, Position[]>>();

/** Adds the speaker's own correction to each claim that quotes a date or number they withdrew. */
export function addCorrections(claims: Claim[], turns: Turn[]): Claim[] {
  const positionsBySegmentId = positionsByTurns.get(turns) ?? indexPositions(turns);
  positionsByTurns.set(turns, positionsBySegmentId);
  return claims.map(claim => {
    const citedPositions = claim.references.flatMap(({ segmentId, quote }) =>
      (positionsBySegmentId[segmentId] ?? []).filter(({ sentence }) =>
        quote.includes(sentence.parts[0]?.quote ?? '')
      )
    );
    const turnIndex = citedPositions[0]?.turnIndex ?? turns.length;
    const correction = findCorrection(
      citedPositions.map(position => position.sentence),
      turns.slice(turnIndex, turnIndex + SEARCHED_TURNS)
    );
    if (!correction) return claim;
    return {
      text: `${claim.text} (then corrected: “${removeDisfluencies(correction.text)}”)`,
      references: [...claim.references, ...createReferences([correction])],
    };
  });
}

function indexPositions(turns: Turn[]): Record<string, Position[]> {
  return groupBy(
    turns.flatMap(({ sentences }, turnIndex) =>
      sentences.map(sentence => ({ sentence, turnIndex }))
    ),
    ({ sentence }) => sentence.parts[0]?.segment.id ?? ''
  );
}

function findCorrection(
  citedSentences: Sentence[],
  [turn, ...nextTurns]: Turn[]
): Sentence | undefined {
  if (!turn) return undefined;
  const endIndex = turn.sentences.findLastIndex(sentence => citedSentences.includes(sentence)) + 1;
  const nextSentences = turn.sentences.slice(endIndex, endIndex + SEARCHED_SENTENCES_PER_TURN);
  const searchedTurns = [
    { ...turn, sentences: [...citedSentences, ...nextSentences] },
    ...nextTurns
      .filter(next => next.speaker === turn.speaker)
      .map(next => ({ ...next, sentences: next.sentences.slice(0, SEARCHED_SENTENCES_PER_TURN) })),
  ];
  // Reading values is much slower than looking for a cue.
  const hasCue = searchedTurns.some(({ sentences }) =>
    sentences.some(({ text }) => CORRECTION_PATTERN.test(text))
  );
  if (!hasCue) return undefined;

  const citedStatements = findValueStatements([{ ...turn, sentences: citedSentences }]);
  if (citedStatements.length === 0) return undefined;
  // A correction takes the index of the statement that it replaces.
  return findValueStatements(searchedTurns)
    .slice(0, citedStatements.length)
    .find((statement, index) => statement.sentence !== citedStatements[index]?.sentence)?.sentence;
}
