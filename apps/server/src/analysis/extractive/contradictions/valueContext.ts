import { isNoun } from '../text/contentWords';
import type { Turn } from '../text/turns';
import { opensTurn } from './questions';
import type { ValueStatement } from './statement';
import { collectTerms, getSentenceWords, isInRange, type Terms, type WeightedWords } from './terms';

const QUESTION_WEIGHT = 0.8;
const OTHER_CLAUSE_WEIGHT = 0.7;
const ADJACENT_SENTENCE_WEIGHT = 0.6;
/** From the latest turn to the earliest. */
export const EARLIER_TURN_WEIGHTS = [0.7, 0.7, 0.7, 0.5, 0.5, 0.3, 0.3];
/** Applies to the earlier turns when the statement or its question names a topic of its own. */
const OWN_TOPIC_FACTOR = 0.3;
/** A clause with fewer words, such as `Forty thousand`, is about whatever the question is about. */
const MIN_SELF_CONTAINED_WORDS = 2;
const CLOSING_SENTENCE_COUNT = 2;

/** Collects the words of the statement's clause and, with lower weights, those around it. */
export function collectValueTerms(
  statement: Omit<ValueStatement, 'terms'>,
  earlierTurns: Turn[]
): Terms {
  const { turn, sentence, range, clauseWords } = statement;
  const index = turn.sentences.indexOf(sentence);
  const isOpening = opensTurn(sentence, turn);
  const questionWords = isOpening ? getSentenceWords(turn.questionSentences) : [];
  const adjacentSentences = turn.sentences.filter(
    (_, otherIndex) => Math.abs(otherIndex - index) === 1
  );
  const topicFactor = [...clauseWords, ...questionWords].some(isNoun) ? OWN_TOPIC_FACTOR : 1;

  return collectTerms([
    [clauseWords, 1],
    [questionWords, clauseWords.length < MIN_SELF_CONTAINED_WORDS ? 1 : QUESTION_WEIGHT],
    [getSentenceWords([sentence]).filter(word => !isInRange(word, range)), OTHER_CLAUSE_WEIGHT],
    [getSentenceWords(adjacentSentences), ADJACENT_SENTENCE_WEIGHT],
    ...(isOpening ? weighEarlierTurns(earlierTurns, topicFactor) : []),
  ]);
}

function weighEarlierTurns(earlierTurns: Turn[], factor: number): WeightedWords[] {
  return earlierTurns
    .toReversed()
    .map(({ sentences }, distance) => [
      getSentenceWords(sentences.slice(-CLOSING_SENTENCE_COUNT)),
      (EARLIER_TURN_WEIGHTS[distance] ?? 0) * factor,
    ]);
}
