import type { ContradictionKind } from '@quotepin/contracts';
import type { TextRange } from '@quotepin/core';

import type { Sentence } from '../text/sentences';
import type { Token } from '../text/tokenizer';
import type { Turn } from '../text/turns';
import type { Value } from '../values/value';
import type { Proposition } from './propositions';
import type { Terms } from './terms';

export interface Statement {
  turn: Turn;
  /** The sentence to cite. For a value that the speaker only confirms, it is the question. */
  sentence: Sentence;
  /** The words of `sentence` in which another statement can differ. */
  range: TextRange;
  /** The words that identify the event, from the statement and from its context. */
  terms: Terms;
  /** The statement holds only for its own speaker: `I have worked here for six years.` */
  isAboutSpeaker: boolean;
}

export interface ValueStatement extends Statement {
  value: Value;
  /** The terms of the value's own clause. */
  clauseWords: Token[];
  /** Every value that the sentence states as a fact, including `value`. */
  sentenceValues: Value[];
}

/** States that something is or is not the case. */
export interface PolarStatement extends Statement {
  isNegative: boolean;
  /** For a bare yes or no, it is the question's. */
  proposition: Proposition;
}

export interface Conflict<T extends Statement> {
  kind: ContradictionKind;
  statements: [T, T];
  /** The evidence that the statements describe one event, divided by the required evidence. */
  score: number;
}

const UNNAMED_SPEAKER_PATTERN = /^Speaker(?: \d+)?$/;

/** An unnamed speaker of one file can be any speaker of another. */
export function areAboutDifferentSpeakers(first: Statement, second: Statement): boolean {
  return (
    first.turn.speaker !== second.turn.speaker &&
    [first, second].every(
      ({ isAboutSpeaker, turn }) => isAboutSpeaker && !UNNAMED_SPEAKER_PATTERN.test(turn.speaker)
    )
  );
}
