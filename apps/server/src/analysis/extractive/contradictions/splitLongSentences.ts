import { chunk } from 'es-toolkit';

import type { Sentence, SentencePart } from '../text/sentences';
import { joinNormalWords, type Token } from '../text/tokenizer';
import type { Turn } from '../text/turns';

/** Above the length of a 30-second segment, so only long cues without punctuation are split. */
const MAX_SENTENCE_TOKENS = 120;

/** The cost of reading a sentence's statements is quadratic in its length, so this bounds it. */
export function splitLongSentences(turn: Turn): Turn {
  return {
    ...turn,
    sentences: turn.sentences.flatMap(splitSentence),
    questionSentences: turn.questionSentences.flatMap(question =>
      splitSentence(question).slice(-1)
    ),
  };
}

function splitSentence(sentence: Sentence): Sentence[] {
  if (sentence.tokens.length <= MAX_SENTENCE_TOKENS) return [sentence];
  return chunk(sentence.tokens, MAX_SENTENCE_TOKENS).map((tokens, index, chunks) =>
    sliceSentence(sentence, tokens, chunks[index + 1]?.[0]?.offset ?? sentence.text.length)
  );
}

function sliceSentence(sentence: Sentence, tokens: Token[], end: number): Sentence {
  const start = tokens[0]?.offset ?? 0;
  return {
    ...sentence,
    text: sentence.text.slice(start, end),
    normalText: joinNormalWords(tokens),
    parts: sentence.parts.map(part => slicePart(part, start, end)).filter(part => part.quote),
    tokens: tokens.map(token => ({ ...token, offset: token.offset - start })),
  };
}

function slicePart(part: SentencePart, start: number, end: number): SentencePart {
  const quoteOffset = Math.max(start - part.sentenceOffset, 0);
  return {
    segment: part.segment,
    quote: part.quote.slice(quoteOffset, Math.max(end - part.sentenceOffset, 0)).trimEnd(),
    segmentOffset: part.segmentOffset + quoteOffset,
    sentenceOffset: part.sentenceOffset + quoteOffset - start,
  };
}
