import { isPersonNoun } from '../lexicon/wordSenses';
import type { Sentence } from '../text/sentences';
import type { Turn } from '../text/turns';
import { extractValues } from '../values/extractValues';
import type { ValueKind } from '../values/value';

/** What a question asks for, such as a date or a person. */
export interface AnswerType {
  questionPattern: RegExp;
  isStatedIn(sentence: Sentence): boolean;
}

const ANSWER_TYPES: AnswerType[] = [
  {
    questionPattern: /\bhow (?:long|much time)\b/,
    isStatedIn: sentence => hasValue(sentence, ['duration', 'date']),
  },
  {
    questionPattern: /^(?:\w+ )?when\b|\b(?:what|which) (?:time|day|date|month|year)\b/,
    isStatedIn: sentence => hasValue(sentence, ['date', 'time']),
  },
  {
    questionPattern:
      /\bhow (?:many|much|far|fast|old|high|tall|heavy|big)\b|\bwhat\b.* (?:price|cost|worth|value|amount)\b/,
    isStatedIn: sentence => hasValue(sentence, ['amount', 'count', 'duration']),
  },
  {
    questionPattern: /^(?:\w+ )?(?:who|whom|whose)\b/,
    isStatedIn: ({ tokens }) =>
      tokens.some(
        token =>
          token.partOfSpeech === 'PROPN' || (token.partOfSpeech === 'NOUN' && isPersonNoun(token))
      ),
  },
  {
    questionPattern: /^(?:\w+ )?(?:why|because|cause|how come)\b|\bwhat\b.* (?:caused?|reason)\b/,
    isStatedIn: ({ normalText }) =>
      /\b(?:because|since|so|reason|caused?|due to|why)\b/.test(normalText),
  },
];

export function findAnswerType(normalText: string): AnswerType | undefined {
  return ANSWER_TYPES.find(answerType => answerType.questionPattern.test(normalText));
}

/** True when `turn` states that type of answer, or replies to a question that asks for it. */
export function hasAnswerType(turn: Turn, answerType: AnswerType): boolean {
  return (
    turn.questionSentences.some(({ normalText }) => findAnswerType(normalText) === answerType) ||
    turn.sentences.some(answerType.isStatedIn)
  );
}

/** True when `turn` replies to a question such as "When…?", and `answerType` is not a time. */
export function asksForOtherType(turn: Turn, answerType: AnswerType | undefined): boolean {
  const askedType = findAnswerType(turn.questionSentences.at(-1)?.normalText ?? '');
  return askedType !== undefined && askedType !== answerType;
}

function hasValue(sentence: Sentence, kinds: ValueKind[]): boolean {
  return extractValues(sentence).some(value => kinds.includes(value.kind));
}
