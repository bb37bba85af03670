import type { TextRange } from '@quotepin/core';
import { memoize, once } from 'es-toolkit';
import englishModel from 'wink-eng-lite-web-model';
import createWinkNlp, { type ItsFunction, type PartOfSpeech, type WinkMethods } from 'wink-nlp';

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

interface Tokenizer {
  nlp: WinkMethods;
  stemWord: (word: string) => string;
}

// The model's `metaCER` loader JSON-encodes its own previous result. That string doubles with every
// instance, and throws after about twenty, unless the loader runs only once.
const model = { ...englishModel, metaCER: once(englishModel.metaCER as () => unknown) };

let tokenizer: Tokenizer | undefined;

function loadTokenizer(): Tokenizer {
  tokenizer ??= {
    nlp: createWinkNlp(model, ['sbd', 'pos']),
    stemWord: memoize(englishModel.addons.stem as (word: string) => string),
  };
  return tokenizer;
}

/**
 * wink-nlp adds each unseen word to its lexicon, which affects how it reads later text. Unloading it
 * after an analysis bounds its memory and makes the next analysis independent of this one.
 */
export function unloadTokenizer(): void {
  tokenizer = undefined;
}

export function getStem(word: string): string {
  // The stemmer uses the digit 3 as an internal marker, and so corrupts numbers.
  return /\d/.test(word) ? word : loadTokenizer().stemWord(word);
}

/** Returns the sentences of `text`, without whitespace tokens. */
export function tokenizeSentences(text: string): TokenizedSentence[] {
  const { its, readDoc } = loadTokenizer().nlp;
  const inputText = prepareText(text);
  const document = readDoc(inputText);
  const allTokens = document.tokens();
  const normals = allTokens.out(its.normal);
  const lemmas = allTokens.out(its.lemma as ItsFunction<string>);
  const partsOfSpeech = allTokens.out(its.pos) as PartOfSpeech[];
  const stopWordFlags = allTokens.out(its.stopWordFlag);

  let searchOffset = 0;
  const tokens = allTokens.out().map((tokenText, index): Token => {
    const offset = Math.max(inputText.indexOf(tokenText, searchOffset), searchOffset);
    searchOffset = offset + tokenText.length;
    // A possessive before punctuation stays one token.
    const lemma = (lemmas[index] ?? tokenText).toLowerCase().replace(/(?<=.)'s$/, '');
    return {
      text: text.slice(offset, searchOffset),
      normal: normals[index] ?? lemma,
      lemma,
      stem: getStem(lemma),
      partOfSpeech: partsOfSpeech[index] ?? 'X',
      isStopWord: stopWordFlags[index] === true,
      offset,
    };
  });

  const spans = document.sentences().out(its.span) as [number, number][];
  return spans
    .map(([firstIndex, lastIndex]) =>
      tokens.slice(firstIndex, lastIndex + 1).flatMap(splitFirstPersonContraction)
    )
    .map(sentenceTokens => sentenceTokens.filter(token => token.text.trim() !== ''))
    .filter(sentenceTokens => sentenceTokens.some(isWord))
    .map(createSentence);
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
      .replace(/\S{100,}/g, run => ' '.repeat(run.length))
      .replaceAll('’', "'")
      // It reads every "no." as the abbreviation of "number", which does not end a sentence.
      .replace(/\b(no)\.(?! ?\d|\.)/gi, '$1!')
  );
}

/** wink-nlp splits the other contractions, and tags "I'm" as a name. */
function splitFirstPersonContraction(token: Token): Token[] {
  if (token.normal !== "i'm") return [token];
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
