import { isNoun } from '../text/contentWords';
import type { Token } from '../text/tokenizer';
import type { Value } from './value';

/** `The October meeting` names an event, and does not date it. */
export function isEventName({ kind, start, end }: Value, tokens: Token[]): boolean {
  if (kind !== 'date') return false;
  const previousToken = tokens.findLast(token => token.offset < start);
  const nextToken = tokens.find(token => token.offset >= end);
  return previousToken?.partOfSpeech === 'DET' && nextToken !== undefined && isNoun(nextToken);
}
