import { orderBy, sumBy } from 'es-toolkit';

import type { Excerpt } from '../excerpts/excerpt';
import { getRarity, isTimeNoun } from '../lexicon/wordSenses';
import { isContentWord, isNoun } from '../text/contentWords';
import type { Token } from '../text/tokenizer';

export interface Phrase {
  /** The stems of `tokens`, joined by spaces. */
  key: string;
  text: string;
  tokens: Token[];
  count: number;
}

const MAX_PHRASE_WORDS = 3;
/** Only this many phrases are looked up in WordNet. */
const MAX_CANDIDATE_PHRASES = 60;
const PHRASE_WORD_PATTERN = /^[\p{L}-]{3,}$/u;

/** Counts the noun phrases of `excerpts` by key, except those that name a speaker. */
export function countPhrases(excerpts: Excerpt[]): Map<string, Phrase> {
  const nameWords = new Set(excerpts.flatMap(excerpt => excerpt.turn.speaker.split(' ')));
  const phrases = new Map<string, Phrase>();
  for (const tokens of excerpts.flatMap(({ sentence }) => findNounPhrases(sentence.tokens))) {
    if (tokens.some(token => nameWords.has(token.text))) continue;
    const key = tokens.map(token => token.stem).join(' ');
    const text = tokens.map(token => token.text).join(' ');
    phrases.set(key, { key, text, tokens, count: (phrases.get(key)?.count ?? 0) + 1 });
  }
  return phrases;
}

/** Orders `phrases` by salience and rarity, and drops each that shares a word with a better one. */
export function rankPhrases(phrases: Phrase[], getSalience: (phrase: Phrase) => number): Phrase[] {
  const candidates = orderBy(phrases, [getSalience], ['desc'])
    .slice(0, MAX_CANDIDATE_PHRASES)
    .filter(phrase => !phrase.tokens.some(isTimeNoun))
    .map(phrase => ({
      phrase,
      score: getSalience(phrase) * sumBy(phrase.tokens, token => getRarity(token.lemma) ** 2),
    }));
  const rankedPhrases: Phrase[] = [];
  for (const { phrase } of orderBy(candidates, ['score'], ['desc'])) {
    const usedStems = rankedPhrases.flatMap(({ key }) => key.split(' '));
    if (!phrase.tokens.some(token => usedStems.includes(token.stem))) rankedPhrases.push(phrase);
  }
  return rankedPhrases;
}

export function containsPhrase(excerpt: Excerpt, phrase: Phrase): boolean {
  return phrase.tokens.every(token => excerpt.stems.has(token.stem));
}

/** Finds each run of nouns, with the adjective before it. */
function findNounPhrases(tokens: Token[]): Token[][] {
  const phrases: Token[][] = [];
  for (const [index, token] of tokens.entries()) {
    if (!isNoun(token) || !isPhraseWord(token)) continue;
    const previousToken = tokens[index - 1];
    const lastPhrase = phrases.at(-1);
    const hasAdjective = previousToken?.partOfSpeech === 'ADJ' && isPhraseWord(previousToken);
    if (lastPhrase && lastPhrase.at(-1) === previousToken) lastPhrase.push(token);
    else phrases.push(hasAdjective ? [previousToken, token] : [token]);
  }
  return phrases.filter(phrase => phrase.length <= MAX_PHRASE_WORDS);
}

function isPhraseWord(token: Token): boolean {
  return isContentWord(token) && PHRASE_WORD_PATTERN.test(token.text);
}
