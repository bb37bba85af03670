const ASCII_WORD_PATTERN = /^[A-Za-z0-9]+$/;

/** Marks that people omit when they type. In other scripts a mark is a vowel or changes the word. */
const OPTIONAL_MARKS_PATTERN =
  /([\p{N}\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{Script=Hebrew}\p{Script=Arabic}\p{Script=Han}])\p{M}+/gu;

/** Includes the Arabic tatweel, a letter that only stretches a word. */
const NON_WORD_CHARACTER_PATTERN = /[^\p{L}\p{N}\p{M}]|\u0640/gu;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ς: 'σ',
};

/** Removes case, accents and width from `word`. The result has only letters, digits and marks. */
export function normalizeWord(word: string): string {
  if (ASCII_WORD_PATTERN.test(word)) return word.toLowerCase();
  const unaccentedWord = word
    .normalize('NFKD')
    .toLowerCase()
    .replace(NON_WORD_CHARACTER_PATTERN, '')
    .replace(OPTIONAL_MARKS_PATTERN, '$1')
    .normalize('NFC');
  return Array.from(unaccentedWord, letter => LETTER_REPLACEMENTS[letter] ?? letter).join('');
}
