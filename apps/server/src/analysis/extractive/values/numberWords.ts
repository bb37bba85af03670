const ONES = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = ['twenty', 'thirty', 'forty', 'fifty', 'sixty', 'seventy', 'eighty', 'ninety'];
const ONES_ORDINALS = 'first second third fourth fifth sixth seventh eighth ninth'.split(' ');
const TEENS_ORDINALS = TEENS.map(word => (word === 'twelve' ? 'twelfth' : `${word}th`));
const TENS_ORDINALS = ['twentieth', 'thirtieth'];

const WORD_VALUES = new Map([
  ...['zero', ...ONES, ...TEENS].map((word, index) => [word, index] as const),
  ...[...ONES_ORDINALS, ...TEENS_ORDINALS].map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
  ...TENS_ORDINALS.map((word, index) => [word, (index + 2) * 10] as const),
]);

/** Each multiplies the number before it. */
const MULTIPLIERS = new Map([
  ['dozen', 12],
  ['hundred', 100],
]);
/** Each multiplies the number before it and ends a group of three digits. */
const SCALES = new Map([
  ['thousand', 1e3],
  ['million', 1e6],
  ['billion', 1e9],
  ['trillion', 1e12],
]);

function createAlternation(words: Iterable<string>): string {
  return `(?:${[...words].join('|')})\\b`;
}

const TEN = createAlternation(TENS);
const MULTIPLIER = createAlternation(MULTIPLIERS.keys());
const SCALE = createAlternation(SCALES.keys());
const BELOW_HUNDRED = `(?:${TEN}(?:[ -]${createAlternation(ONES)})?|${createAlternation(['zero', ...ONES, ...TEENS])})`;
const DIGITS = '\\d+(?:\\.\\d+)?';
const REMAINDER = `(?: (?:and )?\\d\\d?\\b(?![.:]\\d))`;
const HUNDREDS = `(?:${DIGITS}|a)[ -]${MULTIPLIER}${REMAINDER}?`;
const GROUP = `(?:${HUNDREDS}|${DIGITS}|a)[ -]${SCALE}`;

/** A day of the month, in words. In `a twenty second delay`, `second` is a unit. */
export const ORDINAL_PATTERN = new RegExp(
  `\\b(?<!\\ba )(?<!\\ba \\w+ty[ -])(?:(?:${TEN}[ -])?${createAlternation(ONES_ORDINALS)}|${createAlternation([...TEENS_ORDINALS, ...TENS_ORDINALS])})`,
  'g'
);

/** A number below 100, in words. `nine thirty` and `twenty twenty` are two matches each. */
export const SMALL_NUMBER_PATTERN = new RegExp(`\\b${BELOW_HUNDRED}`, 'g');

/** A larger number whose parts below 100 are already digits: `a hundred and 80 thousand`. */
export const LARGE_NUMBER_PATTERN = new RegExp(
  `\\b(?:${GROUP}(?: ${GROUP})*(?: ${HUNDREDS}|${REMAINDER}(?! ${SCALE}| ${MULTIPLIER}))?|${HUNDREDS}(?! ${MULTIPLIER}))`,
  'g'
);

/** Evaluates a match of one of this module's patterns. */
export function parseNumberWords(text: string): number {
  let total = 0;
  let group = 0;
  for (const word of text.split(/[ -]/)) {
    const multiplier = MULTIPLIERS.get(word);
    const scale = SCALES.get(word);
    if (multiplier) group *= multiplier;
    else if (scale) {
      total += group * scale;
      group = 0;
    } else if (word === 'a') group = 1;
    else if (word !== 'and') group += WORD_VALUES.get(word) ?? Number(word);
  }
  return Math.round(total + group);
}
