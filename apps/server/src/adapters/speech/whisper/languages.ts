import { getPrimaryLanguage } from '@quotepin/core';

/** The primary BCP-47 subtags of the languages of a multilingual Whisper model. */
export const WHISPER_LANGUAGES = `
  af am ar as az ba be bg bn bo br bs ca cs cy da de el en es et eu fa fi fo fr gl gu ha haw he hi
  hr ht hu hy id is it ja jv ka kk km kn ko la lb ln lo lt lv mg mi mk ml mn mr ms mt my ne nl nn
  no oc pa pl ps pt ro ru sa sd si sk sl sn so sq sr su sv sw ta te tg th tk tl tr tt uk ur uz vi
  yi yo yue zh`
  .trim()
  .split(/\s+/);

/** Whisper takes no region subtag, and has a code of its own for Javanese. */
export function getWhisperLanguageCode(languageTag: string): string {
  const language = getPrimaryLanguage(languageTag);
  return language === 'jv' ? 'jw' : language;
}
