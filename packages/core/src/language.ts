/** Returns the primary subtag of a BCP-47 tag: `pt` for `pt-BR`. */
export function getPrimaryLanguage(languageTag: string): string {
  return languageTag.replace(/-.*/, '').toLowerCase();
}

/** The contents of a regular expression class: the scripts that put no space between words. */
export const UNSPACED_SCRIPTS =
  '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}' +
  // The long vowel marks of kana, which belong to no script.
  '\u30FC\uFF70';
