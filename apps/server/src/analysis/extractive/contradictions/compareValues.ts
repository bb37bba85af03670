import { convert } from 'convert';

import { MINUTES_PER_DAY } from '../values/findClockTimes';
import type { CalendarDate, ClockTime, Quantity, Value } from '../values/value';

/** `difference` is the first value minus the second, in the same unit as `tolerance`. */
interface Deviation {
  difference: number;
  tolerance: number;
}

/** Relative to the larger quantity. */
const APPROXIMATE_TOLERANCE = 0.2;
const DURATION_TOLERANCE = 0.08;
const ROUNDING_TOLERANCE = 0.02;
/** Relative to the precision: `about nine` reaches 20 minutes to either side, and `nine` 5. */
const APPROXIMATE_TIME_TOLERANCE = 1 / 3;
const MIN_APPROXIMATE_MINUTES = 10;
const MAX_ROUNDING_MINUTES = 5;
const APPROXIMATE_DATE_DAYS = 3;
/** Stands for the year of two dates that state none. */
const LEAP_YEAR = 2000;

/** Amounts and counts share a dimension, because a bare `forty thousand` can be either. */
export function getDimension({ kind }: Value): string {
  return kind === 'count' ? 'amount' : kind;
}

/** Two counts are compared whatever they count: the caller decides whether their nouns match. */
export function compareValues(first: Value, second: Value): 'equal' | 'different' | 'incomparable' {
  const deviation = getDeviation(first, second);
  if (!deviation) return 'incomparable';
  const [lower, higher] = deviation.difference < 0 ? [first, second] : [second, first];
  const isWithinBound = lower.hedge === 'lower-bound' || higher.hedge === 'upper-bound';
  return isWithinBound || Math.abs(deviation.difference) <= deviation.tolerance
    ? 'equal'
    : 'different';
}

/** True when a value of `firstValues` differs from one of `secondValues` and equals none. */
export function hasDifferentValue(firstValues: Value[], secondValues: Value[]): boolean {
  return firstValues.some(first => {
    const results = secondValues.map(second => compareValues(first, second));
    return results.includes('different') && !results.includes('equal');
  });
}

function getDeviation(first: Value, second: Value): Deviation | undefined {
  const isApproximate = first.hedge === 'approximate' || second.hedge === 'approximate';
  if (first.kind === 'date' && second.kind === 'date')
    return getDateDeviation(first, second, isApproximate);
  if (first.kind === 'time' && second.kind === 'time')
    return getTimeDeviation(first, second, isApproximate);
  if ('unit' in first && 'unit' in second && haveCompatibleUnits(first, second)) {
    return getQuantityDeviation(first, second, isApproximate);
  }
  return undefined;
}

function getDateDeviation(
  first: CalendarDate,
  second: CalendarDate,
  isApproximate: boolean
): Deviation | undefined {
  if (first.month && first.day && second.month && second.day) {
    const defaultYear = first.year ?? second.year ?? LEAP_YEAR;
    const differenceMs =
      Date.UTC(first.year ?? defaultYear, first.month - 1, first.day) -
      Date.UTC(second.year ?? defaultYear, second.month - 1, second.day);
    return {
      difference: convert(differenceMs, 'ms').to('days'),
      tolerance: Math.max(
        first.precision,
        second.precision,
        isApproximate ? APPROXIMATE_DATE_DAYS : 0
      ),
    };
  }
  const differences = (['year', 'month', 'day', 'weekday'] as const).flatMap(name =>
    first[name] === undefined || second[name] === undefined ? [] : first[name] - second[name]
  );
  if (differences.length === 0) return undefined;
  const isVague = isApproximate || Math.max(first.precision, second.precision) > 1;
  return {
    difference: differences.find(difference => difference !== 0) ?? 0,
    tolerance: isVague ? 1 : 0,
  };
}

function getTimeDeviation(first: ClockTime, second: ClockTime, isApproximate: boolean): Deviation {
  const period = first.hasMeridiem && second.hasMeridiem ? MINUTES_PER_DAY : MINUTES_PER_DAY / 2;
  const difference = first.minuteOfDay - second.minuteOfDay;
  const precision = Math.max(first.precision, second.precision);
  return {
    // The shorter way around the clock.
    difference: difference - Math.round(difference / period) * period,
    tolerance: isApproximate
      ? Math.max(precision * APPROXIMATE_TIME_TOLERANCE, MIN_APPROXIMATE_MINUTES)
      : Math.min(precision, MAX_ROUNDING_MINUTES),
  };
}

function haveCompatibleUnits(first: Quantity, second: Quantity): boolean {
  if (first.ratePeriod && second.ratePeriod && first.ratePeriod !== second.ratePeriod) return false;
  if (first.kind === 'duration' || second.kind === 'duration') return first.kind === second.kind;
  if (first.kind === 'count' && second.kind === 'count') return true;
  return first.unit === null || second.unit === null || first.unit === second.unit;
}

/** A bare number is in the other quantity's stated unit: `twenty` equals `20 mg`. */
export function getComparableSizes(first: Quantity, second: Quantity): [number, number] {
  return first.unit === null || second.unit === null
    ? [first.statedNumber, second.statedNumber]
    : [first.magnitude, second.magnitude];
}

function getQuantityDeviation(
  first: Quantity,
  second: Quantity,
  isApproximate: boolean
): Deviation {
  const [firstSize, secondSize] = getComparableSizes(first, second);
  const difference = firstSize - secondSize;
  const largerSize = Math.max(firstSize, secondSize);
  if (isApproximate) return { difference, tolerance: largerSize * APPROXIMATE_TOLERANCE };
  // A round number stands for the numbers that round to it, if they are close.
  const maxRounding =
    largerSize * (first.kind === 'duration' ? DURATION_TOLERANCE : ROUNDING_TOLERANCE);
  return {
    difference,
    tolerance: Math.min(Math.max(first.precision, second.precision) / 2, maxRounding),
  };
}
