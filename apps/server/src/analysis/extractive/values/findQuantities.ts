import type { TextRange } from '@quotepin/core';

import { getMatchRange } from './mappedText';
import { TIME_UNIT } from './patterns';
import { parseUnit, UNIT_NAME } from './units';
import type { Hedge, Quantity } from './value';

type QuantityMatch = Quantity & TextRange & { hedge?: Hedge };

const NUMBER = '\\d+(?:\\.\\d+)?';
const PER = '(?:an?|per|each|every)';
/** In `from 5 to 40`, the numbers are too far apart to be one estimate. */
const MAX_RANGE_RATIO = 2;

const QUANTITY_PATTERN = new RegExp(
  `(?<![\\w.:/-])(?:(?<!from [$£€]?)[$£€]?(?<rangeStart>${NUMBER})(?:-|,? or | to |, maybe |(?<=between \\S+) and ))?` +
    `(?<symbol>[$£€])?(?<number>${NUMBER}|(?<!\\d [a-z]+s )an?(?= (?:full |whole )?(?:hour|day|week|fortnight|month|year|decade)\\b))` +
    `(?:[ -]?(?:(?:full|whole|solid|straight|more|business|working|calendar) )?(?<unitName>${UNIT_NAME}))?` +
    `(?![\\w/]|[.:]\\d)` +
    // A counted noun can precede the period, as in "14 beers a week". It stays outside the match.
    `(?=(?:(?: [a-z]+s)? ${PER} (?<ratePeriod>${TIME_UNIT})\\b)?)(?: ${PER} ${TIME_UNIT}\\b)?`,
  'g'
);

/** A number without a unit of measure is returned as a count whose `unit` is null. */
export function findQuantities(text: string): QuantityMatch[] {
  const quantities: QuantityMatch[] = [];
  for (const quantity of [...text.matchAll(QUANTITY_PATTERN)].map(parseQuantity)) {
    const previous = quantities.at(-1);
    if (previous && isRemainder(quantity, previous, text)) {
      const magnitude = previous.magnitude + quantity.magnitude;
      quantities.splice(-1, 1, {
        ...previous,
        magnitude,
        precision: quantity.precision,
        end: quantity.end,
      });
    } else quantities.push(quantity);
  }
  return quantities;
}

/** True for the second part of `2 hours and 30 minutes` or `6 feet 2 inches`. */
function isRemainder(quantity: QuantityMatch, previous: QuantityMatch, text: string): boolean {
  const getUnitSize = ({ magnitude, statedNumber }: Quantity): number => magnitude / statedNumber;
  return (
    quantity.unit === previous.unit &&
    getUnitSize(quantity) < getUnitSize(previous) &&
    [' ', ' and '].includes(text.slice(previous.end, quantity.start))
  );
}

function parseQuantity(match: RegExpExecArray): QuantityMatch {
  const { rangeStart, symbol, number = '', unitName, ratePeriod = null } = match.groups ?? {};
  const unit = parseUnit(symbol ?? unitName ?? '');
  const factor = unit?.factor ?? 1;
  const digits = /\d/.test(number) ? number : '1';
  const [minimum, maximum] = [Number(rangeStart), Number(digits)];
  const isRange = minimum < maximum && maximum <= minimum * MAX_RANGE_RATIO;
  const statedNumber = isRange ? (minimum + maximum) / 2 : maximum;
  return {
    kind: unit?.kind ?? 'count',
    magnitude: statedNumber * factor,
    statedNumber,
    unit: unit?.baseUnit ?? null,
    ratePeriod,
    precision: (isRange ? maximum - minimum : getLastDigitValue(digits)) * factor,
    ...(rangeStart && { hedge: isRange ? 'approximate' : 'upper-bound' }),
    ...getMatchRange(match),
  };
}

function getLastDigitValue(digits: string): number {
  const [whole = '', fraction] = digits.split('.');
  const exponent = fraction ? -fraction.length : (/(?<=[1-9])0*$/.exec(whole)?.[0].length ?? 0);
  return 10 ** exponent;
}
