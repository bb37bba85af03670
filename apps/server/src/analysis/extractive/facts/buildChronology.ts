import { groupBy, sortBy } from 'es-toolkit';

import type { Excerpt } from '../excerpts/excerpt';
import type { Sentence } from '../text/sentences';
import type { CalendarDate } from '../values/value';
import { getAssertedValues } from './getAssertedValues';

interface DatedEvent {
  excerpt: Excerpt;
  date: CalendarDate;
  year: number;
  isYearInferred: boolean;
}

/** "Thanks for coming today" dates no event. */
const PRESENT_PATTERN = /\b(?:today|tonight|this (?:morning|afternoon|evening|week|month|year))\b/i;
const FUTURE_PATTERN = /\b(?:will|shall|going to|gonna|due|deadline|next)\b/;
const PAST_PATTERN = /\b(?:was|were|did|had|been)\b/;
const HALF_YEAR_MS = 183 * 24 * 60 * 60 * 1000;

/** Returns the excerpts that state a date, earliest date first. */
export function buildChronology(excerpts: Excerpt[]): Excerpt[] {
  const documents = Object.values(groupBy(excerpts, excerpt => excerpt.sentence.document.fileId));
  const events = documents.map(findEvents).flatMap(applyNarrativeOrder);
  return sortBy(events, [({ date, year }) => getTimeMs(date, year)]).map(event => event.excerpt);
}

function findEvents(excerpts: Excerpt[]): DatedEvent[] {
  // After "March 3rd, 2021", a speaker's "June 9th" is in 2021 too.
  let lastStatedYear: number | undefined;
  return excerpts.flatMap(excerpt => {
    const date = findDate(excerpt);
    if (!date) return [];
    if (date.year && date.month && date.precision === 0) lastStatedYear = date.year;
    const statedYear = date.year ?? (getTense(excerpt) === 'future' ? undefined : lastStatedYear);
    return [
      { excerpt, date, year: statedYear ?? inferYear(date, excerpt), isYearInferred: !statedYear },
    ];
  });
}

function findDate(excerpt: Excerpt): CalendarDate | undefined {
  return getAssertedValues(excerpt)
    .filter(value => value.kind === 'date')
    .find(date => (date.month ?? date.year) !== undefined && !PRESENT_PATTERN.test(date.text));
}

/** Chooses by tense: the last such date before the recording, the first after it, or the nearest. */
function inferYear(date: CalendarDate, excerpt: Excerpt): number {
  const recordedAt = new Date(excerpt.sentence.document.recordedAt);
  const [year, day] = [recordedAt.getUTCFullYear(), recordedAt.getUTCDate()];
  const offsetMs =
    getTimeMs({ day, ...date }, year) - Date.UTC(year, recordedAt.getUTCMonth(), day);
  const tense = getTense(excerpt);
  if (tense === 'past') return offsetMs > 0 ? year - 1 : year;
  if (tense === 'future') return offsetMs < 0 ? year + 1 : year;
  return Math.abs(offsetMs) > HALF_YEAR_MS ? year - Math.sign(offsetMs) : year;
}

/** In May, "We signed in March. It arrived in June." means the March before that June. */
function applyNarrativeOrder(events: DatedEvent[]): DatedEvent[] {
  const orderedEvents: DatedEvent[] = [];
  for (const event of events.toReversed()) {
    const [nextEvent] = orderedEvents;
    const gapMs = nextEvent
      ? getTimeMs(nextEvent.date, nextEvent.year) - getTimeMs(event.date, event.year - 1)
      : Infinity;
    const isYearEarlier =
      event.isYearInferred &&
      getTense(event.excerpt) === 'past' &&
      gapMs >= 0 &&
      gapMs < HALF_YEAR_MS;
    orderedEvents.unshift(isYearEarlier ? { ...event, year: event.year - 1 } : event);
  }
  return orderedEvents;
}

function getTense({ sentence, questionSentences }: Excerpt): 'past' | 'future' | undefined {
  const sentences = [...questionSentences, sentence];
  if (sentences.some(({ normalText }) => PAST_PATTERN.test(normalText))) return 'past';
  if (sentences.some(({ normalText }) => FUTURE_PATTERN.test(normalText))) return 'future';
  return sentences.some(hasPastVerbForm) ? 'past' : undefined;
}

function hasPastVerbForm({ tokens }: Sentence): boolean {
  return tokens.some(
    ({ partOfSpeech, normal, lemma }) =>
      partOfSpeech === 'VERB' && normal !== lemma && !/(?:s|ing)$/.test(normal)
  );
}

function getTimeMs({ month = 1, day = 1 }: CalendarDate, year: number): number {
  return Date.UTC(year, month - 1, day);
}
