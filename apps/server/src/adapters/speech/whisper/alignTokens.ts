import type { TextRange } from '@quotepin/core';

import type { WhisperToken } from './requestTranscription';

/** Replaces the bytes of a UTF-8 character of which a token holds only a part. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface AlignedToken extends WhisperToken {
  range: TextRange;
}

/** Divides a range evenly between `tokens`, so the offsets can be fractional. */
function distributeTokens(tokens: WhisperToken[], { start, end }: TextRange): AlignedToken[] {
  const getOffset = (index: number): number => start + ((end - start) * index) / tokens.length;
  return tokens.map((token, index) => ({
    ...token,
    range: { start: getOffset(index), end: getOffset(index + 1) },
  }));
}

/**
 * Finds the range of each token in its segment's `text`. Concatenating the tokens would not give
 * that text: whisper.cpp's can split a character, and other servers' words can lack punctuation.
 */
export function alignTokens(text: string, tokens: WhisperToken[]): AlignedToken[] {
  const alignedTokens: AlignedToken[] = [];
  let unmatchedTokens: WhisperToken[] = [];
  let offset = 0;
  for (const token of tokens) {
    const intactText = token.word.replaceAll(REPLACEMENT_CHARACTER, '');
    const searchText = intactText.trim() || intactText;
    const start = text.indexOf(searchText, offset);
    if (searchText === '' || start === -1) {
      unmatchedTokens.push(token);
      continue;
    }
    const end = start + searchText.length;
    const range = {
      start: token.word.startsWith(REPLACEMENT_CHARACTER) ? start - 1 : start,
      end: token.word.endsWith(REPLACEMENT_CHARACTER) ? end + 1 : end,
    };
    alignedTokens.push(...distributeTokens(unmatchedTokens, { start: offset, end: start }));
    alignedTokens.push({ ...token, range });
    unmatchedTokens = [];
    offset = end;
  }
  alignedTokens.push(...distributeTokens(unmatchedTokens, { start: offset, end: text.length }));
  return alignedTokens;
}
