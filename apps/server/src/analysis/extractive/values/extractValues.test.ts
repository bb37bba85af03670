import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createAnalysisDocument } from '../../../../../../tests/support/createAnalysisDocument';
import { splitSentences } from '../text/sentences';
import { extractValues } from './extractValues';
import type { ValueKind } from './value';

function extractFromText(text: string, expectedKind?: ValueKind) {
  const document = createAnalysisDocument([['Ana', text]], { recordedAt: '2026-05-12T12:00:00Z' });
  return splitSentences(document).flatMap(sentence => extractValues(sentence, expectedKind));
}

describe('extractValues', () => {
  test.each([
    ['It cost $5,000.', 5000, 'dollar'],
    ['it cost five thousand dollars', 5000, 'dollar'],
    ['A hundred and eighty grand, all in.', 180_000, 'dollar'],
    ['It was twenty-five hundred euros.', 2500, 'euro'],
    ['They raised $1.2 million.', 1_200_000, 'dollar'],
    ['they raised one point two million dollars', 1_200_000, 'dollar'],
    ['Half a million pounds.', 500_000, 'pound'],
    ['A million and a half dollars.', 1_500_000, 'dollar'],
    ['two million three hundred thousand four hundred and six dollars', 2_300_406, 'dollar'],
    ['They raised $3.5M.', 3_500_000, 'dollar'],
    ['Nineteen dollars and fifty cents.', 19.5, 'dollar'],
    ['We paid £40k.', 40_000, 'pound'],
    ['Sales fell twelve percent.', 12, 'percent'],
    ['It is two kilometers away.', 2000, 'meter'],
    ['I take 500 mg.', 0.5, 'gram'],
  ])('reads the amount in "%s"', (text, magnitude, unit) => {
    expect(extractFromText(text)).toMatchObject([{ kind: 'amount', magnitude, unit }]);
  });

  test.each([
    ['It took half an hour.', 30],
    ['It took an hour and a half.', 90],
    ['it took two and a half hours', 150],
    ['Three quarters of an hour.', 45],
    ['It was a forty-five-minute call.', 45],
    ['It took an hour and twenty minutes.', 80],
    ['Three full days.', 4320],
  ])('reads the duration in "%s"', (text, minuteCount) => {
    expect(extractFromText(text)).toMatchObject([
      { kind: 'duration', magnitude: minuteCount * 60 },
    ]);
  });

  test.each([
    ['We left at 9:05.', 9, 5],
    ['we left at nine oh five', 9, 5],
    ['we left at nine thirty p m', 21, 30],
    ['We left at nine-thirty.', 9, 30],
    ['We left at 9.30 p.m.', 21, 30],
    ['It was a quarter to nine.', 8, 45],
    ['It was half past six in the evening.', 18, 30],
    ["It was eleven o'clock at night.", 23, 0],
    ['We left at nine.', 9, 0],
    ['We left at noon.', 12, 0],
    ['It was ten to midnight.', 23, 50],
  ])('reads the clock time in "%s"', (text, hour, minute) => {
    expect(extractFromText(text)).toMatchObject([
      { kind: 'time', minuteOfDay: hour * 60 + minute },
    ]);
  });

  test.each([
    ['March third, I think.', { month: 3, day: 3 }],
    ['That was the 17th of March.', { month: 3, day: 17 }],
    ['on june the twenty first twenty twenty four', { year: 2024, month: 6, day: 21 }],
    ['we moved in nineteen ninety nine', { year: 1999 }],
    ['we moved in two thousand and five', { year: 2005 }],
    ['It was Tuesday the 4th.', { weekday: 2, day: 4 }],
    ['She called on the ninth.', { day: 9 }],
    ['It opened in May.', { month: 5 }],
    ['She called yesterday.', { year: 2026, month: 5, day: 11 }],
  ])('reads the date in "%s"', (text, components) => {
    expect(extractFromText(text)).toMatchObject([{ kind: 'date', ...components }]);
  });

  test.each([
    ['I saw a dozen delivery trucks.', 12, 'truck'],
    ['I called twice.', 2, 'time'],
    ['Five of them.', 5, null],
  ])('reads the count in "%s"', (text, magnitude, unit) => {
    expect(extractFromText(text)).toMatchObject([{ kind: 'count', magnitude, unit }]);
  });

  test.each([
    ['Roughly three hundred bins.', 'approximate'],
    ['Ten minutes or so.', 'approximate'],
    ['Five or six people.', 'approximate'],
    ['More than $500.', 'lower-bound'],
    ['No more than $500.', 'upper-bound'],
    ['We left before 9:30.', 'upper-bound'],
    ['It failed after three days.', null],
  ])('reads the hedge in "%s"', (text, hedge) => {
    expect(extractFromText(text)).toMatchObject([{ hedge }]);
  });

  test.each([
    'No one saw the blue one.',
    'This is Exhibit 4.',
    'You may march on.',
    'We sat in the sun.',
    'That was the first time.',
    'Wait a second.',
  ])('finds no value in "%s"', text => {
    expect(extractFromText(text)).toEqual([]);
  });

  test('reads a bare number as an hour when a time is expected', () => {
    expect(extractFromText('About nine.', 'time')).toMatchObject([{ minuteOfDay: 540 }]);
  });

  test('reads the period of a rate as part of its amount', () => {
    expect(extractFromText('Rent is $900 a month.')).toMatchObject([{ ratePeriod: 'month' }]);
  });

  test('does not read the period of a counted rate as a duration', () => {
    expect(extractFromText('Fourteen beers a week.')).toMatchObject([
      { unit: 'beer', ratePeriod: 'week' },
    ]);
  });

  test('takes the precision from the last significant digit', () => {
    const values = extractFromText('We ordered three hundred bins and got 304 bins.');

    expect(values.map(value => value.precision)).toEqual([100, 1]);
  });

  test('returns the range of the words as they were spoken', () => {
    expect(extractFromText('İpek paid two hundred dollars on March third.')).toMatchObject([
      { start: 10, end: 29, text: 'two hundred dollars' },
      { text: 'March third' },
    ]);
  });

  test('returns finite numbers for any sequence of value words', () => {
    const words =
      'a and half quarter point oh one twenty third hundred thousand grand $ 0 12 3.5 to of past the may june noon pm hours kilos ml feet square nights ago';
    const wordArbitrary = fc.constantFrom(...words.split(' '));

    fc.assert(
      fc.property(fc.array(wordArbitrary, { maxLength: 8 }), sequence => {
        const fields = extractFromText(sequence.join(' ')).flatMap(value => Object.values(value));
        expect(fields.filter(field => typeof field === 'number' && !isFinite(field))).toEqual([]);
      }),
      { seed: 1, numRuns: 1000 }
    );
  });
});
