import type { ParsedSearchQuery } from '@quotepin/core';
import { type SQL, sql } from 'drizzle-orm';
import { uniq, windowed } from 'es-toolkit';

// A token has only letters, digits and marks, so nothing in this file needs escaping.

const OWNER_KEY_LENGTH = 8;
/** Keeps a lexeme within PostgreSQL's 2 KB, and the longest segment's tsvector within 1 MB. */
const MAX_INDEXED_TOKEN_LENGTH = 16;

function truncateToken(token: string): string {
  if (token.length <= MAX_INDEXED_TOKEN_LENGTH) return token;
  return Array.from(token).slice(0, MAX_INDEXED_TOKEN_LENGTH).join('');
}

/**
 * A lexeme is one token or a pair of adjacent ones; pairs make a phrase of common words selective.
 * It starts with the owner's key and its token count, so a prefix scan reads only what it needs.
 */
function formatLexeme(ownerId: string, tokens: string[]): string {
  const ownerKey = ownerId.slice(0, OWNER_KEY_LENGTH);
  return `'${ownerKey}${tokens.length}${tokens.map(truncateToken).join(' ')}'`;
}

/** Returns a tsvector without positions, of which PostgreSQL keeps only a limited number. */
export function formatTsvector(ownerId: string, tokenLists: string[][]): string {
  const sequences = tokenLists.flatMap(tokens => [...windowed(tokens, 1), ...windowed(tokens, 2)]);
  return uniq(sequences.map(tokens => formatLexeme(ownerId, tokens))).join(' ');
}

export function formatTsquery(ownerId: string, { terms }: ParsedSearchQuery): string {
  return terms
    .map(({ tokens, isPrefix }) => {
      const sequences = tokens.length === 1 ? [tokens] : windowed(tokens, 2);
      const lexemes = sequences.map(sequence => formatLexeme(ownerId, sequence));
      return lexemes.join(' & ') + (isPrefix ? ':*' : '');
    })
    .join(' & ');
}

/** Returns the value of a `tokens` column, in which every token has a space on each side. */
export function formatTokens(tokens: string[]): string {
  return ` ${tokens.join(' ')} `;
}

/** The condition that the `tokens` column has every term. The longest, usually the rarest, is first. */
export function matchTokens({ terms }: ParsedSearchQuery): SQL {
  const substrings = terms.map(({ tokens, isPrefix }) =>
    isPrefix ? formatTokens(tokens).trimEnd() : formatTokens(tokens)
  );
  const conditions = substrings
    .toSorted((first, second) => second.length - first.length)
    .map(substring => sql`strpos(tokens, ${substring}) > 0`);
  return sql.join(conditions, sql` and `);
}
