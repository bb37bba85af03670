import type { TextRange } from '@quotepin/core';

import { readPhrasalVerb } from '../lexicon/phrasalVerbs';
import { isGeneric } from '../lexicon/wordSenses';
import { isContentWord } from '../text/contentWords';
import type { Sentence } from '../text/sentences';
import type { Token } from '../text/tokenizer';

export interface Term {
  word: Token;
  /** 1 for a statement's own words, and less for those of its context. */
  weight: number;
}

/** The words that identify an event, by stem. */
export type Terms = Map<string, Term>;

export type WeightedWords = [words: Token[], weight: number];

/** The lemmas that frame a question or a hedge, and say nothing about the event. */
const FRAME_WORDS = new Set(
  `long time date day idea remember recall remind confirm
  know think guess mean right good`.split(/\s+/)
);
/** Some are stop words, but they tell `the first payment` from `the last payment`. */
const ORDER_WORDS = new Set(['first', 'second', 'third', 'fourth', 'last']);
const FUNCTION_WORD_TAGS = new Set(['AUX', 'ADP']);
const ARTICLES = new Set(['the', 'a']);

/** Returns the words of `tokens` that can identify an event. A phrasal verb becomes one word. */
export function getEventWords(tokens: Token[]): Token[] {
  return tokens
    .map((token, index) => readEventWord(token, index, tokens))
    .filter(word => word !== undefined);
}

export function getSentenceWords(sentences: Sentence[]): Token[] {
  return sentences.flatMap(sentence => getEventWords(sentence.tokens));
}

/** A word that occurs in several of `sources` takes its highest weight. */
export function collectTerms(sources: WeightedWords[]): Terms {
  const terms: Terms = new Map();
  for (const [words, weight] of sources) {
    for (const word of words) {
      if (weight > (terms.get(word.stem)?.weight ?? 0)) terms.set(word.stem, { word, weight });
    }
  }
  return terms;
}

export function isInRange({ offset }: Token, { start, end }: TextRange): boolean {
  return offset >= start && offset < end;
}

function readEventWord(token: Token, index: number, tokens: Token[]): Token | undefined {
  if (FRAME_WORDS.has(token.lemma)) return undefined;
  if (token.lemma === 'happen' && tokens[index - 1]?.normal === 'what') return undefined;
  if (ORDER_WORDS.has(token.normal)) return { ...token, partOfSpeech: 'NUM' };
  // The tagger misreads nouns that are also function words: "the will", "a can".
  if (FUNCTION_WORD_TAGS.has(token.partOfSpeech) && followsArticle(tokens, index))
    return { ...token, partOfSpeech: 'NOUN' };
  if (!isContentWord(token) || token.partOfSpeech === 'NUM' || token.partOfSpeech === 'ADV')
    return undefined;
  // "Lock up" is still "lock", but "give up" is not "give".
  if (token.partOfSpeech !== 'VERB' || !isGeneric(token)) return token;
  return readPhrasalVerb(tokens, index) ?? token;
}

function followsArticle(tokens: Token[], index: number): boolean {
  const distance =
    tokens[index - 1]?.partOfSpeech === 'ADJ' && tokens[index + 1]?.partOfSpeech === 'PUNCT'
      ? 2
      : 1;
  return ARTICLES.has(tokens[index - distance]?.normal ?? '');
}
