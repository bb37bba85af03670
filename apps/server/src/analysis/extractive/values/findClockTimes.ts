import type { TextRange } from '@quotepin/core';

import { getMatchRange } from './mappedText';
import { CLOCK_HOUR, PHRASE_END } from './patterns';
import type { ClockTime } from './value';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_HALF_DAY = 12;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const PRECISION_STEPS = [60, 30, 15, 5];
const OFFSET_MINUTES: Record<string, number> = { half: 30, quarter: 15 };

// "5 to 10 people" is a range, so an offset with "to" needs the hour to end the phrase.
const OFFSET = `(?:a )?(?<offset>half|quarter|5|10|20|25|\\d+(?= minutes))(?: minutes)? (?<direction>past|after|(?:to|till)(?= ${CLOCK_HOUR}${PHRASE_END}| noon| midnight)) `;
const HOUR = '(?<hour>[01]?\\d|2[0-3]|noon|midday|midnight)(?::(?<minute>[0-5]\\d))?(?!\\d|\\.\\d)';
const MERIDIEM =
  '(?<meridiem> ?[ap](?:\\.m\\.|[. ]?m\\b)|(?: in the| that| this) (?:morning|afternoon|evening)| (?:at|that) night| tonight)';
const TIME_PATTERN = new RegExp(
  `(?<![$£€.:/])\\b(?:${OFFSET})?${HOUR}(?<suffix> o'? ?clock|-?ish)?${MERIDIEM}?(?!\\w)`,
  'g'
);

const TIME_PREPOSITION_PATTERN =
  /\b(?:(?:at|until|till|before|after) (?:about |around |roughly |maybe )?|around )$/;
const PHRASE_END_PATTERN = new RegExp(`^${PHRASE_END}`);

/** With `isTimeExpected`, a bare number such as `about 9` is read as an hour. */
export function findClockTimes(text: string, isTimeExpected: boolean): (ClockTime & TextRange)[] {
  return [...text.matchAll(TIME_PATTERN)]
    .filter(match => !/^\d+$/.test(match[0]) || isBareHour(match, isTimeExpected))
    .map(match => ({ ...parseClockTime(match), ...getMatchRange(match) }));
}

function isBareHour(match: RegExpExecArray, isTimeExpected: boolean): boolean {
  const { start, end } = getMatchRange(match);
  return (
    Number(match[0]) <= HOURS_PER_HALF_DAY &&
    PHRASE_END_PATTERN.test(match.input.slice(end)) &&
    (isTimeExpected || TIME_PREPOSITION_PATTERN.test(match.input.slice(0, start)))
  );
}

function parseClockTime(match: RegExpExecArray): ClockTime {
  const {
    offset = '0',
    direction = '',
    hour = '',
    minute = '0',
    meridiem = '',
  } = match.groups ?? {};
  const statedHour = /\d/.test(hour) ? Number(hour) : HOURS_PER_HALF_DAY;
  const dayPeriod = /\d/.test(hour) ? meridiem : hour;
  const offsetMinutes = OFFSET_MINUTES[offset] ?? Number(offset);
  const minuteCount =
    getHourOfDay(statedHour, dayPeriod) * MINUTES_PER_HOUR +
    Number(minute) +
    (['to', 'till'].includes(direction) ? -offsetMinutes : offsetMinutes);
  return {
    kind: 'time',
    minuteOfDay: (minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY,
    hasMeridiem: dayPeriod !== '' || statedHour > HOURS_PER_HALF_DAY,
    precision: PRECISION_STEPS.find(step => minuteCount % step === 0) ?? 1,
  };
}

function getHourOfDay(statedHour: number, dayPeriod: string): number {
  if (dayPeriod === '' || statedHour > HOURS_PER_HALF_DAY) return statedHour;
  const hour = statedHour % HOURS_PER_HALF_DAY;
  // "11 at night" is p.m., but "2 at night" and "midnight" are a.m.
  const isAfterNoon = dayPeriod.endsWith('night')
    ? hour >= HOURS_PER_HALF_DAY / 2
    : /p[. ]?m|noon|midday|evening/.test(dayPeriod);
  return isAfterNoon ? hour + HOURS_PER_HALF_DAY : hour;
}
