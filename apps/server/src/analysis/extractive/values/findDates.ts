import type { TextRange } from '@quotepin/core';
import { casual as chrono, type ParsedResult } from 'chrono-node/en';
import { convert, type Time } from 'convert';

import { getMatchRange } from './mappedText';
import { MONTH, PHRASE_END, WEEKDAY } from './patterns';
import type { CalendarDate } from './value';

type DateMatch = CalendarDate & TextRange;

const DAY = '(?:3[01]|[12]\\d|0?[1-9])';
const ORDINAL_DAY = `${DAY}(?:st|nd|rd|th)`;
const YEAR = '(?:1[6-9]|20)\\d\\d';
const ANY_MONTH = `(?:${MONTH}|(?:jan|feb|apr|aug|sept?|oct|nov|dec)\\b\\.?)`;
const CALENDAR_UNIT = '(?:day|week|month|year)';
/** A correction repeats only the day or the year: `No, sorry, the 17th.` */
const CORRECTION_CUE = '\\b(?:no|sorry|wait|actually|hang on|i mean|make that)[,.]? ';

// chrono-node reads these spans. It is not given whole sentences, in which it takes "sat", "sun"
// and "for 2 weeks" as dates.
const ABSOLUTE_DATE = [
  `(?:${WEEKDAY},? )?${ANY_MONTH} (?:${ORDINAL_DAY}|${DAY})\\b(?:,? (?:of )?${YEAR})?`,
  `(?:${WEEKDAY},? )?(?:the )?(?:${ORDINAL_DAY}(?: of)?|${DAY}(?! may [a-z])) ${MONTH}(?:,? ${YEAR})?`,
  `${MONTH},? (?:of )?${YEAR}`,
  // "may" and "march" are also verbs.
  `(?<=\\b(?:in|of|by|last|next|since|until|early|late|mid|was)[ -])(?:may|march)`,
  `(?!may|march)${MONTH}`,
  `\\d\\d?/\\d\\d?/\\d{2,4}|${YEAR}-\\d\\d-\\d\\d`,
  WEEKDAY,
].join('|');
const RELATIVE_DATE = `(?:the day before )?yesterday|tomorrow|(?:\\d+|a) ${CALENDAR_UNIT}s? ago|(?<!the )(?:last|next) (?:week|month|year)`;

const DATE_PATTERN = new RegExp(
  `\\b(?:(?<absolute>${ABSOLUTE_DATE})(?:,? the (?<trailingDay>${ORDINAL_DAY})${PHRASE_END})?` +
    `|(?<relative>${RELATIVE_DATE})` +
    `|(?<=^|\\b(?:on|by|was|is|until|since|for|before|after) |${CORRECTION_CUE})the (?<day>${ORDINAL_DAY})${PHRASE_END}` +
    `|(?<=^|\\b(?:in|since|until|of|early|late|year) |${CORRECTION_CUE})(?<year>${YEAR})(?! [a-z]+[^a]s\\b))\\b`,
  'g'
);

export function findDates(text: string, referenceDate: Date): DateMatch[] {
  return [...text.matchAll(DATE_PATTERN)].flatMap((match): DateMatch[] => {
    const { absolute, relative, year, trailingDay, day = trailingDay } = match.groups ?? {};
    const reference = { instant: referenceDate, timezone: 'UTC' };
    const dateText = absolute ?? relative;
    const [result] = dateText ? chrono.parse(dateText, reference) : [];
    if (!result && !day && !year) return [];
    return [
      {
        kind: 'date',
        ...(result && getStatedComponents(result)),
        ...(day && { day: parseInt(day) }),
        ...(year && { year: Number(year) }),
        precision: relative ? getPrecisionDays(relative) : 0,
        ...getMatchRange(match),
      },
    ];
  });
}

function getStatedComponents({ start }: ParsedResult): Partial<CalendarDate> {
  const names = (['year', 'month', 'day', 'weekday'] as const).filter(name =>
    start.isCertain(name)
  );
  return Object.fromEntries(names.map(name => [name, start.get(name)]));
}

function getPrecisionDays(relativeDate: string): number {
  const unit = /week|month|year/.exec(relativeDate)?.[0] ?? 'day';
  return convert(1, unit as Time).to('days');
}
