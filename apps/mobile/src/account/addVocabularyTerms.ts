import { compact, uniqBy } from 'es-toolkit';

const TERM_SEPARATOR_PATTERN = /[,;\n、，،]/;

/** Puts the terms of `text` first. A term that differs only in case takes its new spelling. */
export function addVocabularyTerms(vocabulary: string[], text: string): string[] {
  const newTerms = compact(text.split(TERM_SEPARATOR_PATTERN).map(term => term.trim()));
  return uniqBy([...newTerms, ...vocabulary], term => term.toLowerCase());
}
