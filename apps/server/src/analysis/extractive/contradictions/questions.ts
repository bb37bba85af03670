import { takeWhile } from 'es-toolkit';

import type { Sentence } from '../text/sentences';
import { joinNormalWords } from '../text/tokenizer';
import type { Turn } from '../text/turns';
import { findCountedNoun } from '../values/extractValues';
import { parseUnit } from '../values/units';
import type { Value, ValueKind } from '../values/value';

const EXPECTED_KINDS: [RegExp, ValueKind][] = [
  [/\bhow (?:many|often)\b/, 'count'],
  [/\bhow long\b/, 'duration'],
  [/\bhow (?:much|far|fast|high|big|heavy)\b/, 'amount'],
  [/\b(?:what|which|the) (?:date|day|month|year)\b/, 'date'],
  [/\b(?:what|the) time\b|\bwhen\b/, 'time'],
];

const OPEN_QUESTION_PATTERN = /^(?:\w+ )?(?:who|whom|whose|what|which|when|where|why|how|tell)\b/;
const REPLY_LEAD_IN = '^(?:(?:oh|well|um|uh|god|absolutely|certainly|definitely|of course) )*';
const SHORT_ANSWER =
  '(?:i|we|he|she|they|it|there) (?:did|do|does|was|were|have|has|had|am|is|are)';
const NO_PATTERN = new RegExp(
  `${REPLY_LEAD_IN}(?:no(?! idea)|nope|never|none|not(?! sure| that| really)|${SHORT_ANSWER} not(?: no| sir)?$)\\b`
);
const YES_PATTERN = new RegExp(
  `${REPLY_LEAD_IN}(?:yes|yeah|yep|correct|always|(?:absolutely|certainly|definitely|of course)$|that (?:is|'s) (?:right|correct)|${SHORT_ANSWER}(?: yes| sir| and .*)?$)\\b`
);

/** The sentences of a reply after this many no longer answer the question. */
const MAX_ANSWER_SENTENCES = 3;

export function isAnswer(sentence: Sentence, turn: Turn): boolean {
  return turn.questionSentences.length > 0 && opensTurn(sentence, turn);
}

export function opensTurn(sentence: Sentence, turn: Turn): boolean {
  return turn.sentences.indexOf(sentence) < MAX_ANSWER_SENTENCES;
}

/** Returns the kind of value that the question before `turn` asks for. */
export function getExpectedKind(turn: Turn): ValueKind | undefined {
  const questionText = turn.questionSentences.at(-1)?.normalText ?? '';
  return EXPECTED_KINDS.find(([pattern]) => pattern.test(questionText))?.[1];
}

/** Gives a bare number the unit that the question names: `How many days?` `Five.` */
export function addAskedUnit(value: Value, turn: Turn): Value {
  const questionTokens = turn.questionSentences.at(-1)?.tokens ?? [];
  const manyIndex = questionTokens.findIndex(token => token.normal === 'many');
  if (value.kind !== 'count' || value.unit !== null || manyIndex < 0) return value;

  const noun = findCountedNoun(
    questionTokens.slice(manyIndex + 1).filter(token => !['of', 'the'].includes(token.normal))
  );
  const unit = parseUnit(noun ?? '');
  if (!unit) return { ...value, unit: noun };
  const { kind, baseUnit, factor } = unit;
  return {
    ...value,
    kind,
    unit: baseUnit,
    magnitude: value.magnitude * factor,
    precision: value.precision * factor,
  };
}

/** Returns how `turn` answers a yes-or-no question, or undefined when it answers none. */
export function getPolarAnswer(turn: Turn): 'yes' | 'no' | undefined {
  const question = turn.questionSentences.at(-1);
  if (!question || OPEN_QUESTION_PATTERN.test(question.normalText)) return undefined;
  const tokens = turn.sentences[0]?.tokens ?? [];
  // A short answer can end at a comma: "It was, we ran it on Thursday."
  const replyTexts = [tokens, takeWhile(tokens, token => token.text !== ',')].map(joinNormalWords);
  if (replyTexts.some(text => NO_PATTERN.test(text))) return 'no';
  return replyTexts.some(text => YES_PATTERN.test(text)) ? 'yes' : undefined;
}
