import { getPolarAnswer } from '../contradictions/questions';
import type { Excerpt } from '../excerpts/excerpt';
import type { Sentence } from '../text/sentences';
import { extractValues } from '../values/extractValues';
import { isEventName } from '../values/isEventName';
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
    extractValues(sentence).filter(value => !isEventName(value, sentence.tokens));
  valuesBySentence.set(sentence, values);
  return values;
}
