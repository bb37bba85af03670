import { createMappedText, type MappedText, replaceMatches, type Replacer } from './mappedText';
import {
  LARGE_NUMBER_PATTERN,
  ORDINAL_PATTERN,
  parseNumberWords,
  SMALL_NUMBER_PATTERN,
} from './numberWords';
import { CLOCK_HOUR, MONTH, PHRASE_END } from './patterns';

/** Applied in order. The comment above a rule is an example of its input. */
const REWRITE_RULES: [RegExp, Replacer][] = [
  [/\s{2,}|[^\S ]/g, () => ' '],
  // 25,000
  [/\b\d{1,3}(?:,\d{3})+\b/g, ([digits]) => digits.replaceAll(',', '')],
  [ORDINAL_PATTERN, ([words]) => `${parseNumberWords(words)}th`],
  [SMALL_NUMBER_PATTERN, ([words]) => String(parseNumberWords(words))],
  [/\btwice\b/g, () => '2 times'],
  // Not the conjunction in "once it was done".
  [/\bonce(?= (?:a|per|every|daily|weekly)\b|[.,]|$)|(?<=(?:only|just) )once\b/g, () => '1 times'],
  [/\ba couple(?: of)?\b/g, () => 'about 2'],
  [/\ba single\b/g, () => '1'],
  // 2 point 5
  [
    /\b(\d+) point((?: \d+)+)\b/g,
    ([, whole, digits = '']) => `${whole}.${digits.replaceAll(' ', '')}`,
  ],
  [/\b(\d+) and a half\b/g, ([, whole]) => `${whole}.5`],
  // an hour and a half
  [/\b(?:an?|(\d+)) (\w+) and a half\b/g, ([, whole = '1', unit]) => `${whole}.5 ${unit}`],
  [/\b(?:half an?|a half)[ -](?=\w)/g, () => '0.5 '],
  // British: half 11
  [new RegExp(`\\bhalf (?=${CLOCK_HOUR}${PHRASE_END})`, 'g'), () => 'half past '],
  // 3 quarters of an hour
  [/\b(?:a |(3)[ -])?quarters? of an?\b/g, ([, count = '1']) => String(Number(count) / 4)],
  // 40 grand
  [/(?<=\d|hundred|\ba) grand\b(?! (?:jury|total))/g, () => ' thousand dollars'],
  // 40k
  [/(?<=\d)k\b/g, () => ' thousand'],
  // $3.5m
  [/(?<=[$£€][\d.]{1,6})(?:m|(bn?))\b/g, ([, billion]) => (billion ? ' billion' : ' million')],
  [LARGE_NUMBER_PATTERN, ([words]) => String(parseNumberWords(words))],
  // 30-odd
  [/\b(\d+)-odd\b/g, ([, digits]) => `about ${digits}`],
  // 9 oh 5
  [/(?<=\d)[ -]oh?[ -](\d)\b/g, ([, digit]) => ` 0${digit}`],
  // 20 24
  [/\b(19|20) (\d\d)\b/g, ([, century, year]) => `${century}${year}`],
  // 9 30
  [new RegExp(`\\b(${CLOCK_HOUR}) ([0-5]\\d)\\b`, 'g'), ([, hour, minute]) => `${hour}:${minute}`],
  // 9-30, and Whisper's 9.30 a.m.
  [
    new RegExp(
      `\\b(${CLOCK_HOUR})(?:-(?=\\d[05]${PHRASE_END})|\\.(?=\\d\\d ?[ap]\\.?m\\b)|(?<=\\bat \\d+)\\.(?=\\d\\d${PHRASE_END}))([0-5]\\d)`,
      'g'
    ),
    ([, hour, minute]) => `${hour}:${minute}`,
  ],
  // june the 5th, which chrono-node reads only without the article
  [new RegExp(`\\b(${MONTH}) the (?=\\d)`, 'g'), ([, month]) => `${month} `],
];

/** Returns `text` in lower case, with its spoken numbers, ordinals, years and times in digits. */
export function normalizeNumbers(text: string): MappedText {
  // Only ASCII is lowered: `toLowerCase` changes the length of some other letters.
  const lowerCaseText = text.replace(/[A-Z]+/g, letters => letters.toLowerCase());
  return REWRITE_RULES.reduce(
    (mappedText, [pattern, replacer]) => replaceMatches(mappedText, pattern, replacer),
    createMappedText(lowerCaseText.replaceAll('’', "'"))
  );
}
