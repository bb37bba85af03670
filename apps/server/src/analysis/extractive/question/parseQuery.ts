import { uniqBy } from 'es-toolkit';

import { isPersonNoun, type Word } from '../lexicon/wordSenses';
import { isContentWord } from '../text/contentWords';
import { findQuestionWord } from '../text/detectQuestion';
import { joinNormalWords, type Token, tokenizeWords } from '../text/tokenizer';
import { type AnswerType, findAnswerType } from './answerTypes';
import { findNamedSpeakers } from './findNamedSpeakers';

export interface QueryTerm extends Word {
  /** 1, or less for a word that an answer need not repeat. */
  importance: number;
}

export interface Query {
  /** Empty for a question about the whole recording: "What was discussed?" */
  terms: QueryTerm[];
  /** The speakers that the question names. */
  speakers: string[];
  /** The stems of the words that name them. */
  nameStems: string[];
  /**
   * `fact` has one short answer ("When did she sign?"), `explanation` may need several passages
   * ("Why did she sign?"), and `discussion` has no single answer ("What was said about signing?").
   */
  kind: 'fact' | 'explanation' | 'discussion';
  answerType: AnswerType | undefined;
  /** The first of `who`, `what`, `how` and the like. */
  questionWord: string | undefined;
}

/** Words that refer to the conversation itself, and so are not expected in it. */
const DISCOURSE_LEMMAS = new Set(
  `summarize summarise summary describe explain elaborate discuss discussion debate talk say mention
  comment think opinion view perspective agree disagree conclude conclusion`.split(/\s+/)
);
/** People suggest and decide things without using these words, though sometimes they do use them. */
const SPEECH_ACT_PATTERN = /^(?:recommend|suggest|propos|deci[ds]|presentation|introduc)/;
const OVERVIEW_PATTERN =
  /^what happened$|\b(?:main|key) (?:point|topic|takeaway)s?\b|(?<=^what (?:is|was) .*)\babout$/;
/** Phrases that name only the form of the answer, the participants or the recording. */
const FRAME_PATTERNS = [
  /\bhow (?:long|often|far|old|much time|many (?:people|times))\b/,
  /\b(?:what|which|the) (?:time|day|date|year|reason|purpose|cause|means)\b/,
  /\b(?:the|this) (?:group|team|speakers?|meeting|recording|interview|conversation)\b/,
  OVERVIEW_PATTERN,
];
const FACT_QUESTION_PATTERN =
  /^(?:(?:\w+ )?(?:who|whom|whose|when|where|which)|how (?:many|much|long|often|far|old)|what (?:time|day|date|year)|do|does|did|is|are|was|were|has|have|had)\b/;
const SUBORDINATORS = ['when', 'while', 'during', 'after', 'before'];
const BACKGROUND_IMPORTANCE = 0.3;

export function parseQuery(prompt: string, allSpeakers: string[]): Query {
  const tokens = tokenizeWords(prompt);
  const normalText = joinNormalWords(tokens);
  const frameWords = FRAME_PATTERNS.flatMap(pattern => pattern.exec(normalText)?.[0].split(' '));
  const words = tokens
    .filter(isContentWord)
    .filter(token => !DISCOURSE_LEMMAS.has(token.lemma) && !frameWords.includes(token.normal));

  const namedSpeakers = findNamedSpeakers(tokens, allSpeakers);
  const nameTokens = namedSpeakers.flatMap(match => match.nameTokens);
  const topicWords = words.filter(token => !nameTokens.includes(token));
  const kind = getQueryKind(tokens, normalText);
  // In "Who is Dale?", the name is the topic.
  const termWords = topicWords.length === 0 && kind === 'fact' ? words : topicWords;
  return {
    terms: uniqBy(termWords, token => token.stem).map(token => ({
      ...token,
      importance:
        isBackground(token, tokens) || (kind !== 'fact' && SPEECH_ACT_PATTERN.test(token.lemma))
          ? BACKGROUND_IMPORTANCE
          : 1,
    })),
    speakers: namedSpeakers.map(match => match.speaker),
    nameStems: nameTokens.map(token => token.stem),
    kind,
    answerType: findAnswerType(normalText),
    questionWord: findQuestionWord(normalText),
  };
}

function getQueryKind(tokens: Token[], normalText: string): Query['kind'] {
  if (FACT_QUESTION_PATTERN.test(normalText)) return 'fact';
  const hasDiscourseWord = tokens.some(
    ({ lemma }) => DISCOURSE_LEMMAS.has(lemma) || SPEECH_ACT_PATTERN.test(lemma)
  );
  return hasDiscourseWord || OVERVIEW_PATTERN.test(normalText) ? 'discussion' : 'explanation';
}

/** Detects a word that sets the scene ("after the crash") or names a role ("the driver" says "I"). */
function isBackground(token: Token, tokens: Token[]): boolean {
  const precedingWords = tokens.slice(1, tokens.indexOf(token)).map(({ normal }) => normal);
  return (
    precedingWords.slice(1).some(word => SUBORDINATORS.includes(word)) ||
    (precedingWords.at(-1) === 'the' && isPersonNoun(token))
  );
}
