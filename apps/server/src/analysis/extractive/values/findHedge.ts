import type { TextRange } from '@quotepin/core';

import type { Hedge, ValueKind } from './value';

/** Each pattern matches the end of the text before the value. The first match applies. */
const PREFIX_HEDGES: [RegExp, Hedge][] = [
  [
    /\b(?:about|around|roughly|approximately|nearly|almost|maybe|perhaps|probably|like|some|call it|a good|close to|(?:just|a little|a bit|shortly|slightly) (?:over|under|before|after|past))$/,
    'approximate',
  ],
  [
    /\b(?:at most|up to|under|within|not? (?:more|later) than|(?<!not? )(?:less|fewer) than)$/,
    'upper-bound',
  ],
  [/\b(?:at least|over|upwards of|(?:more|less|fewer) than)$/, 'lower-bound'],
];

/** These bound a point in time, but not a quantity: `after 3 days` is exactly three days. */
const TEMPORAL_PREFIX_HEDGES: [RegExp, Hedge][] = [
  [/\b(?:before|by)$/, 'upper-bound'],
  [/\b(?:after|past)$/, 'lower-bound'],
];

const APPROXIMATE_SUFFIX_PATTERN =
  /^,? (?:or so|or thereabouts|give or take|more or less|roughly|something like that)\b/;

export function findHedge(text: string, value: TextRange & { kind: ValueKind }): Hedge | null {
  const { start, end, kind } = value;
  if (text.endsWith('ish', end) || APPROXIMATE_SUFFIX_PATTERN.test(text.slice(end))) {
    return 'approximate';
  }
  const prefix = text.slice(0, start).replace(/[ ,]+$/, '');
  const isPointInTime = kind === 'date' || kind === 'time';
  const hedges = isPointInTime ? [...PREFIX_HEDGES, ...TEMPORAL_PREFIX_HEDGES] : PREFIX_HEDGES;
  return hedges.find(([pattern]) => pattern.test(prefix))?.[1] ?? null;
}
