import type { TextRange } from '@quotepin/core';

/** `about nine`, `more than nine` and `up to nine`. */
export type Hedge = 'approximate' | 'lower-bound' | 'upper-bound';

/** Holds only the components that the speaker stated, or that a relative date implies. */
export interface CalendarDate {
  kind: 'date';
  year?: number;
  /** From 1. */
  month?: number;
  day?: number;
  /** 0 is Sunday. */
  weekday?: number;
  /** In days: 7 for `three weeks ago`, and 0 for a date that does not depend on the recording's. */
  precision: number;
}

export interface ClockTime {
  kind: 'time';
  minuteOfDay: number;
  /** False when the time can be either a.m. or p.m. */
  hasMeridiem: boolean;
  /** In minutes: 60 for `nine`, 15 for `quarter past nine` and 1 for `9:07`. */
  precision: number;
}

export interface Quantity {
  /** An amount is money or a physical measure. */
  kind: 'amount' | 'count' | 'duration';
  /** In `unit`: 7200 for `two hours`. */
  magnitude: number;
  /** In the speaker's own unit: 2 for `two hours`. */
  statedNumber: number;
  /** A base unit (`dollar`, `meter`, `second`), a counted noun's lemma, or null if unstated. */
  unit: string | null;
  /** `month` for `$900 a month`. */
  ratePeriod: string | null;
  /** The value of the last significant digit, in `unit`: 100 for `three hundred`. */
  precision: number;
}

/** `text` is the range `start` to `end` of the sentence's text, which excludes the hedge. */
export type Value = (CalendarDate | ClockTime | Quantity) &
  TextRange & { text: string; hedge: Hedge | null };

export type ValueKind = Value['kind'];
