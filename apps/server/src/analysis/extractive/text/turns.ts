import { sumBy } from 'es-toolkit';

import type { AnalysisDocument } from '../../../adapters/analyzer/transcriptAnalyzer';
import { type Sentence, splitSentences } from './sentences';

/** Consecutive sentences of one speaker, from one segment or several. */
export interface Turn {
  speaker: string;
  sentences: Sentence[];
  /** The question that this turn replies to, after the sentence that introduces it. Can be empty. */
  questionSentences: Sentence[];
}

const MAX_QUESTION_SENTENCES = 2;
/** A question is still open after this many further sentences, such as "Take your time." */
const MAX_SENTENCES_AFTER_QUESTION = 1;
/** A question is still open after a third speaker's turn of this length, such as "Objection." */
const MAX_INTERJECTION_TOKENS = 12;

export function splitTurns(document: AnalysisDocument): Turn[] {
  const hasSpeakerLabels = new Set(document.segments.map(segment => segment.speaker)).size > 1;
  const turns: Turn[] = [];
  let previousSentence: Sentence | undefined;
  for (const sentence of splitSentences(document)) {
    const isAdjacent = previousSentence !== undefined && areAdjacent(previousSentence, sentence);
    // Without speaker labels, only the change between asking and telling marks a new turn.
    const isSameTurn = hasSpeakerLabels
      ? previousSentence?.speaker === sentence.speaker
      : previousSentence?.isQuestion === sentence.isQuestion;
    if (isAdjacent && isSameTurn) turns.at(-1)?.sentences.push(sentence);
    else {
      const isReply = isAdjacent && !sentence.normalText.startsWith('objection');
      const questionSentences = isReply ? findOpenQuestion(turns, sentence.speaker) : [];
      turns.push({ speaker: sentence.speaker, sentences: [sentence], questionSentences });
    }
    previousSentence = sentence;
  }
  return turns;
}

/** False where narrowing by topic removed the segments between the two sentences. */
function areAdjacent(first: Sentence, second: Sentence): boolean {
  return (second.parts[0]?.segment.index ?? 0) - (first.parts.at(-1)?.segment.index ?? 0) <= 1;
}

function findOpenQuestion(earlierTurns: Turn[], speaker: string): Sentence[] {
  const [previousTurn, secondPreviousTurn] = [earlierTurns.at(-1), earlierTurns.at(-2)];
  if (!previousTurn) return [];
  const questionSentences = getClosingQuestion(previousTurn);
  if (questionSentences.length > 0 || !secondPreviousTurn) return questionSentences;

  const tokenCount = sumBy(previousTurn.sentences, sentence => sentence.tokens.length);
  const isInterjection =
    secondPreviousTurn.speaker !== speaker && tokenCount <= MAX_INTERJECTION_TOKENS;
  return isInterjection ? getClosingQuestion(secondPreviousTurn) : [];
}

function getClosingQuestion({ sentences }: Turn): Sentence[] {
  const endIndex = sentences.findLastIndex(sentence => sentence.isQuestion) + 1;
  if (sentences.length - endIndex > MAX_SENTENCES_AFTER_QUESTION) return [];
  return sentences.slice(0, endIndex).slice(-MAX_QUESTION_SENTENCES);
}
