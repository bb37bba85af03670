import { UNSPACED_SCRIPTS } from '../language';
import type { TextRange } from '../wordRanges';
import { normalizeWord } from './normalizeWord';

/** A normalized word, with the range of the original text that it came from. */
export interface SearchToken extends TextRange {
  text: string;
}

/** Hangul has spaces, but none before a particle. */
const UNSPACED_CHARACTERS = `${UNSPACED_SCRIPTS}\\p{sc=Hangul}`;

/** Letters that belong to the previous one: decomposed Hangul, and half-width voicing marks. */
const COMBINING_LETTERS = '\u1160-\u11FF\uFF9E\uFF9F';
/** Apostrophes that Unicode classifies as letters. */
const APOSTROPHE_LETTERS = '\u02BB\u02BC';
/** The soft hyphen, and the zero-width non-joiner and joiner. */
const INVISIBLE_JOINERS = '\u00AD\u200C\u200D';

const WORD_CHARACTER = '[\\p{L}\\p{N}]';
const SPACED_WORD = `(?:(?![${UNSPACED_CHARACTERS}${APOSTROPHE_LETTERS}])${WORD_CHARACTER}[\\p{M}${INVISIBLE_JOINERS}]*)+`;
const UNSPACED_CHARACTER = `(?=${WORD_CHARACTER})[${UNSPACED_CHARACTERS}][\\p{M}${COMBINING_LETTERS}]*`;
const TOKEN_PATTERN = new RegExp(`${SPACED_WORD}|${UNSPACED_CHARACTER}`, 'gu');

/**
 * Splits `text` at everything but letters and digits. In an unspaced script each character is a
 * token, so a word inside a sentence is found as a phrase, without a dictionary.
 */
export function tokenizeText(text: string): SearchToken[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), match => ({
    text: normalizeWord(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  })).filter(token => token.text !== '');
}

export function getTokenTexts(text: string): string[] {
  return tokenizeText(text).map(token => token.text);
}
