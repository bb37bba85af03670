import { getPolarAnswer } from '../contradictions/questions';
import type { Excerpt } from '../excerpts/excerpt';
import { isNoun } from '../text/contentWords';
import type { Sentence } from '../text/sentences';
import { extractValues } from '../values/extractValues';
import type { Value } from '../values/value';

/** Several sections of one template read the same values, which are slow to parse. */
const valuesBySentence = new WeakMap<Sentence, Value[]>();

/** Returns the values in the excerpt's sentence and, for a "Yes", in the question that it confirms. */
export function getAssertedValues({ sentence, turn, questionSentences }: Excerpt): Value[] {
  if (sentence.isQuestion) return [];
  const isConfirmation = sentence === turn.sentences[0] && getPolarAnswer(turn) === 'yes';
  return (isConfirmation ? [sentence, ...questionSentences] : [sentence]).flatMap(getValues);
}

function getValues(sentence: Sentence): Value[] {
  const values =
    valuesBySentence.get(sentence) ??
    extractValues(sentence).filter(value => !namesEvent(value, sentence));
  valuesBySentence.set(sentence, values);
  return values;
}

/** "Now, the October outage" refers to an event and states nothing about it. */
function namesEvent({ kind, start, end }: Value, { tokens }: Sentence): boolean {
  const previousToken = tokens.findLast(token => token.offset < start);
  const nextToken = tokens.find(token => token.offset >= end);
  return (
    kind === 'date' &&
    previousToken?.partOfSpeech === 'DET' &&
    nextToken !== undefined &&
    isNoun(nextToken)
  );
}
