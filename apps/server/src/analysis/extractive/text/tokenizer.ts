import type { TextRange } from '@quotepin/core';
import { once } from 'es-toolkit';
import englishModel from 'wink-eng-lite-web-model';
import createWinkNlp, {
  type ItemToken,
  type ItsFunction,
  type PartOfSpeech,
  type WinkMethods,
} from 'wink-nlp';

import { memoizeBounded } from '../lexicon/memoizeBounded';

export interface Token {
  /** As written. A contraction is two tokens: `did` and `n't`. */
  text: string;
  /** Lower case, with contractions expanded: `not` for `n't`. */
  normal: string;
  /** The dictionary form: `pay` for `paid`. */
  lemma: string;
  /** The Porter stem of the lemma: `instal` for both `installed` and `installation`. */
  stem: string;
  partOfSpeech: PartOfSpeech;
  isStopWord: boolean;
  /** The index of the token's first character in its sentence. */
  offset: number;
}

/** `start` and `end` are the sentence's range in the tokenized text. */
interface TokenizedSentence extends TextRange {
  tokens: Token[];
}

type WordForm = Pick<Token, 'lemma' | 'stem' | 'isStopWord'>;

interface Tokenizer {
  nlp: WinkMethods;
  /** By part of speech and normal form. Lemmatizing every occurrence of a word is slow. */
  wordForms: Map<string, WordForm>;
}

// The model's `metaCER` loader JSON-encodes its own previous result. That string doubles with every
// instance, and throws after about twenty, unless the loader runs only once.
const model = { ...englishModel, metaCER: once(englishModel.metaCER as () => unknown) };

let tokenizer: Tokenizer | undefined;

function loadTokenizer(): Tokenizer {
  tokenizer ??= { nlp: createWinkNlp(model, ['sbd', 'pos']), wordForms: new Map() };
  return tokenizer;
}

/**
 * wink-nlp adds each unseen word to its lexicon, which affects how it reads later text. Unloading it
 * after an analysis bounds its memory and makes the next analysis independent of this one.
 */
export function unloadTokenizer(): void {
  tokenizer = undefined;
}

const stemWord = englishModel.addons.stem as (word: string) => string;

// The stemmer uses the digit 3 as an internal marker, and so corrupts numbers.
export const getStem = memoizeBounded((word: string) => (/\d/.test(word) ? word : stemWord(word)));

/** Returns the sentences of `text`, without whitespace tokens. */
export function tokenizeSentences(text: string): TokenizedSentence[] {
  const { nlp, wordForms } = loadTokenizer();
  const { its } = nlp;
  const inputText = prepareText(text);
  const document = nlp.readDoc(inputText);
  const items = document.tokens();
  const normals = items.out(its.normal);
  const partsOfSpeech = items.out(its.pos) as PartOfSpeech[];

  let searchOffset = 0;
  const tokens = items.out().map((tokenText, index): Token => {
    const offset = Math.max(inputText.indexOf(tokenText, searchOffset), searchOffset);
    searchOffset = offset + tokenText.length;
    const partOfSpeech = partsOfSpeech[index] ?? 'X';
    const normal = normals[index] ?? tokenText;
    const key = `${partOfSpeech} ${normal}`;
    const form = wordForms.get(key) ?? readWordForm(items.itemAt(index), nlp);
    wordForms.set(key, form);
    const { lemma, stem, isStopWord } = form;
    return {
      text: text.slice(offset, searchOffset),
      normal,
      lemma,
      stem,
      partOfSpeech,
      isStopWord,
      offset,
    };
  });

  const spans = document.sentences().out(its.span) as [number, number][];
  return spans
    .map(([firstIndex, lastIndex]) => repairTokens(tokens.slice(firstIndex, lastIndex + 1)))
    .filter(sentenceTokens => sentenceTokens.some(isWord))
    .map(createSentence);
}

function readWordForm(item: ItemToken, { its }: WinkMethods): WordForm {
  // A possessive before punctuation stays one token.
  const lemma = (item.out(its.lemma as ItsFunction<string | undefined>) ?? item.out())
    .toLowerCase()
    .replace(/(?<=.)'s$/, '');
  return { lemma, stem: getStem(lemma), isStopWord: item.out(its.stopWordFlag) === true };
}

/** Makes the offsets of `tokens` relative to the first token, in place: copying them is slow. */
function createSentence(tokens: Token[]): TokenizedSentence {
  const start = tokens[0]?.offset ?? 0;
  let end = start;
  for (const token of tokens) {
    end = token.offset + token.text.length;
    token.offset -= start;
  }
  return { start, end, tokens };
}

/** Rewrites what wink-nlp misreads. Every character keeps its offset. */
function prepareText(text: string): string {
  return (
    text
      // Its patterns take quadratic time on a long run without spaces, which is not speech.
      .replace(/(?<!\S)\S{100,}/g, run => ' '.repeat(run.length))
      .replaceAll('’', "'")
      // It reads every "no." as the abbreviation of "number", which does not end a sentence.
      .replace(/\b(no)\.(?! ?\d|\.)/gi, '$1!')
  );
}

/** Drops whitespace. wink-nlp splits the other contractions, and tags "I'm" as a name. */
function repairTokens(tokens: Token[]): Token[] {
  const result: Token[] = [];
  for (const token of tokens) {
    if (token.normal === "i'm") result.push(...splitFirstPersonContraction(token));
    else if (token.text.trim() !== '') result.push(token);
  }
  return result;
}

function splitFirstPersonContraction(token: Token): Token[] {
  const { text, offset } = token;
  const pronoun = { normal: 'i', lemma: 'i', stem: 'i', partOfSpeech: 'PRON' } as const;
  const auxiliary = { normal: 'am', lemma: 'be', stem: 'be', partOfSpeech: 'AUX' } as const;
  return [
    { ...token, ...pronoun, text: text.slice(0, 1), isStopWord: true },
    { ...token, ...auxiliary, text: text.slice(1), offset: offset + 1, isStopWord: true },
  ];
}

export function tokenizeWords(text: string): Token[] {
  return tokenizeSentences(text).flatMap(({ tokens }) => tokens.filter(isWord));
}

export function isWord(token: Token): boolean {
  return /[\p{L}\p{N}]/u.test(token.text);
}

/** Returns the words in normal form, for matching phrases: `i did not sign` for `I didn't sign.` */
export function joinNormalWords(tokens: Token[]): string {
  return tokens
    .filter(isWord)
    .map(token => token.normal)
    .join(' ');
}
