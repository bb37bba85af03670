import { compact, sumBy, takeRightWhile, uniq, uniqBy } from 'es-toolkit';

import type { AnalysisDocument } from '../../../adapters/analyzer/transcriptAnalyzer';
import { readPhrasalVerb } from '../lexicon/phrasalVerbs';
import { getWordKey, type Word } from '../lexicon/wordSenses';
import { isContentWord } from '../text/contentWords';
import type { Sentence } from '../text/sentences';
import { getStem } from '../text/tokenizer';
import type { Turn } from '../text/turns';

/** The unit of retrieval: a turn, or a part of a long turn. */
export interface Passage extends Turn {
  document: AnalysisDocument | undefined;
  /** The segment in which the passage starts. */
  segmentId: string | undefined;
  tokenCount: number;
  /** The stems of the content words, with repeats. */
  stems: string[];
  questionStems: string[];
  /** True when the passage only asks a question, and so answers none. */
  isQuestion: boolean;
}

export interface PassageIndex {
  turns: Turn[];
  /** The passages of all documents, in order. */
  passages: Passage[];
  speakers: string[];
  vocabulary: Word[];
  /** True when all documents together are shorter than one long document. */
  isShort: boolean;
}

/** About ten minutes. In a shorter recording, a topic lasts a turn or two. */
export const MIN_LONG_DOCUMENT_TOKENS = 1800;

const MAX_PASSAGE_TOKENS = 90;
/** An initialism transcribed letter by letter: `F.B.I.`, `f. b. i.` or `F_B_I_`. */
const SPELLED_WORD_PATTERN = /\b(?:[a-z][._] ?){2,}/gi;

export function createPassageIndex(turns: Turn[]): PassageIndex {
  const wordsBySentence = new Map(
    turns.flatMap(turn => turn.sentences).map(sentence => [sentence, findWords(sentence)])
  );
  const getStems = (sentences: Sentence[]): string[] =>
    sentences.flatMap(sentence => wordsBySentence.get(sentence) ?? []).map(word => word.stem);
  const passages = turns.flatMap(splitTurn).map(turn => ({
    speaker: turn.speaker,
    sentences: turn.sentences,
    questionSentences: turn.questionSentences,
    document: turn.sentences[0]?.document,
    segmentId: turn.sentences[0]?.parts[0]?.segment.id,
    tokenCount: sumBy(turn.sentences, sentence => sentence.tokens.length),
    stems: getStems(turn.sentences),
    questionStems: getStems(turn.questionSentences),
    isQuestion: turn.sentences.every(sentence => sentence.isQuestion),
  }));
  return {
    turns,
    passages,
    speakers: uniq(turns.map(turn => turn.speaker)),
    vocabulary: uniqBy([...wordsBySentence.values()].flat(), getWordKey),
    isShort: sumBy(passages, passage => passage.tokenCount) < MIN_LONG_DOCUMENT_TOKENS,
  };
}

function findWords(sentence: Sentence): Word[] {
  const { tokens } = sentence;
  const phrasalVerbs = compact(tokens.map((_, index) => readPhrasalVerb(tokens, index)));
  return [...tokens.filter(isContentWord), ...phrasalVerbs, ...findSpelledWords(sentence)];
}

function findSpelledWords({ text }: Sentence): Word[] {
  return (text.match(SPELLED_WORD_PATTERN) ?? []).map(letters => {
    const lemma = letters.toLowerCase().replace(/[^a-z]/g, '');
    return { lemma, stem: getStem(lemma), partOfSpeech: 'NOUN' };
  });
}

/** Splits by length, and before a closing question. Only the first part keeps the turn's question. */
function splitTurn(turn: Turn): Turn[] {
  const parts: Turn[] = [{ ...turn, sentences: [] }];
  let tokenCount = 0;
  const [closingQuestion] = takeRightWhile(turn.sentences, sentence => sentence.isQuestion);
  for (const sentence of turn.sentences) {
    const isFull = tokenCount + sentence.tokens.length > MAX_PASSAGE_TOKENS;
    if (tokenCount > 0 && (isFull || sentence === closingQuestion)) {
      parts.push({ ...turn, sentences: [], questionSentences: [] });
      tokenCount = 0;
    }
    parts.at(-1)?.sentences.push(sentence);
    tokenCount += sentence.tokens.length;
  }
  return parts;
}
