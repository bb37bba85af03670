import { convert, getMeasureKind, MeasureKind, type Unit } from 'convert';

import { TIME_UNIT } from './patterns';

export interface MeasureUnit {
  kind: 'amount' | 'duration';
  baseUnit: string;
  /** The size of the unit, in `baseUnit`. */
  factor: number;
}

const KILOMETERS_PER_MILE = convert(1, 'mile').to('kilometers');

/** The units that `convert` lacks. `pound` is both money and weight, so it is never converted. */
const OTHER_UNITS: [pattern: string, baseUnit: string, factor: number][] = [
  ['\\$|dollars?|bucks', 'dollar', 1],
  ['cents?', 'dollar', 0.01],
  ['€|euros?', 'euro', 1],
  ['£|pounds?|quid|lbs?', 'pound', 1],
  ['%|per ?cent', 'percent', 1],
  ['°|degrees?', 'degree', 1],
  ['mph|miles (?:an|per) hour', 'km/h', KILOMETERS_PER_MILE],
  ['kph|km/h|kilomet(?:er|re)s (?:an|per) hour', 'km/h', 1],
  ['years?[ -]olds?', 'year of age', 1],
];

/** The names of `convert` that are units in ordinary speech, unlike `point`, `turn` or `bit`. */
const CONVERTIBLE_UNIT = `(?:${TIME_UNIT}|(?:kilo|centi|milli|micro)?(?:gram|met(?:er|re)|lit(?:er|re))|mile|yard|ounce|gallon|pint|acre|hectare|tonne|ton|kilo)s?|(?:square )?(?:foot|feet|met(?:er|re)s?)|inch(?:es)?|[kcm]m|[km]g|ml`;
const UNIT_ALIASES: Record<string, Unit> = { night: 'day', kilo: 'kg', ton: 'tonne', ml: 'mL' };
const BASE_UNITS = new Map<MeasureKind | undefined, Unit>([
  [MeasureKind.Time, 'second'],
  [MeasureKind.Length, 'meter'],
  [MeasureKind.Mass, 'gram'],
  [MeasureKind.Volume, 'liter'],
  [MeasureKind.Area, 'square meter'],
]);

/** A regular expression fragment for every name that `parseUnit` reads. */
export const UNIT_NAME = [...OTHER_UNITS.map(([pattern]) => pattern), CONVERTIBLE_UNIT].join('|');

export function parseUnit(name: string): MeasureUnit | undefined {
  for (const [pattern, baseUnit, factor] of OTHER_UNITS) {
    if (matchesWholly(name, pattern)) return { kind: 'amount', baseUnit, factor };
  }
  if (!matchesWholly(name, CONVERTIBLE_UNIT)) return undefined;
  const unit = UNIT_ALIASES[name.replace(/s$/, '')] ?? (name as Unit);
  const baseUnit = BASE_UNITS.get(getMeasureKind(unit));
  if (!baseUnit) return undefined;
  const kind = baseUnit === 'second' ? 'duration' : 'amount';
  return { kind, baseUnit, factor: convert(1, unit).to(baseUnit) };
}

function matchesWholly(name: string, pattern: string): boolean {
  return new RegExp(`^(?:${pattern})$`).test(name);
}
