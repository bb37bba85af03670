import { groupBy, sumBy } from 'es-toolkit';

import type { Claim } from '../../../adapters/analyzer/transcriptAnalyzer';
import { getContentStems, isContentWord } from '../text/contentWords';
import { createClaim } from '../text/createClaim';
import { isSelfContained, shortenQuestion } from '../text/selfContained';
import type { Sentence } from '../text/sentences';
import type { Turn } from '../text/turns';

/** One sentence, with the context that a reader needs to understand it. */
export interface Excerpt {
  sentence: Sentence;
  turn: Turn;
  isSelfContained: boolean;
  /** True when most of the speaker's turns ask a question. */
  isByInterviewer: boolean;
  /** `sentence`, after the preceding sentence of its turn when it depends on that one. */
  citedSentences: Sentence[];
  /** The turn's question, when `citedSentences` depend on it. */
  questionSentences: Sentence[];
  /** The content stems of `citedSentences` and `questionSentences`. */
  stems: Set<string>;
  wordCount: number;
}

const MIN_INTERVIEWER_QUESTION_RATIO = 0.6;

export function createExcerpts(turns: Turn[]): Excerpt[] {
  const interviewerTurns = findInterviewerTurns(turns);
  return turns.flatMap(turn => createTurnExcerpts(turn, interviewerTurns.has(turn)));
}

export function createExcerptClaim({ citedSentences, questionSentences }: Excerpt): Claim {
  return createClaim(citedSentences, questionSentences);
}

function createTurnExcerpts(turn: Turn, isByInterviewer: boolean): Excerpt[] {
  const selfContainedFlags = turn.sentences.map(isSelfContained);
  return turn.sentences.map((sentence, index) => {
    const needsContext = !selfContainedFlags[index] && !sentence.isQuestion;
    const needsQuestion = needsContext && index <= 1 && !selfContainedFlags[0];
    const questionSentences = needsQuestion ? shortenQuestion(turn.questionSentences) : [];
    // A bare "Right." is no context, unless it is the answer to the question.
    const precedingSentences = turn.sentences
      .slice(needsContext ? Math.max(index - 1, 0) : index, index)
      .filter(({ tokens }) => questionSentences.length > 0 || tokens.some(isContentWord));
    const allSentences = [...questionSentences, ...precedingSentences, sentence];
    return {
      sentence,
      turn,
      isSelfContained: selfContainedFlags[index] === true,
      isByInterviewer,
      citedSentences: [...precedingSentences, sentence],
      questionSentences,
      stems: getContentStems(allSentences),
      wordCount: sumBy(allSentences, ({ normalText }) => normalText.split(' ').length),
    };
  });
}

function findInterviewerTurns(turns: Turn[]): Set<Turn> {
  // "Speaker 1" is a different person in each file.
  const turnsBySpeaker = groupBy(
    turns,
    turn => `${turn.sentences[0]?.document.fileId} ${turn.speaker}`
  );
  return new Set(Object.values(turnsBySpeaker).filter(areMostlyQuestions).flat());
}

function areMostlyQuestions(turns: Turn[]): boolean {
  const askingTurns = turns.filter(turn => turn.sentences.at(-1)?.isQuestion);
  return askingTurns.length >= turns.length * MIN_INTERVIEWER_QUESTION_RATIO;
}
