import { tokenizeText } from './tokenizeText';

/** One or more tokens that must be adjacent and in order. */
export interface SearchTerm {
  tokens: string[];
  /** The last token also matches a longer token that starts with it. */
  isPrefix: boolean;
}

/** A text matches when it has every term. A query without terms matches nothing. */
export interface ParsedSearchQuery {
  terms: SearchTerm[];
}

/** Phone keyboards type these in place of `"`. */
const TYPOGRAPHIC_QUOTE_PATTERN = /[“”„«»「」＂]/g;
const PHRASE_OR_WORD_PATTERN = /"[^"]*"?|[^\s"]+/g;

/**
 * Makes a term of each quoted phrase and each other word, so `covid-19` is one term of two tokens.
 * A token at the very end of `query` is still being typed, and is a prefix.
 */
export function parseSearchQuery(query: string): ParsedSearchQuery {
  const matches = query.replace(TYPOGRAPHIC_QUOTE_PATTERN, '"').matchAll(PHRASE_OR_WORD_PATTERN);
  const terms = Array.from(matches).flatMap(match => {
    const tokens = tokenizeText(match[0]);
    const lastToken = tokens.at(-1);
    if (!lastToken) return [];
    return {
      tokens: tokens.map(token => token.text),
      isPrefix: match.index + lastToken.end === query.length,
    };
  });
  return { terms };
}
