import type { Token } from '../text/tokenizer';
import { findSenses } from './wordNet';
import type { Word } from './wordSenses';

const PARTICLES = new Set('up down out off in on over away back after through'.split(' '));

/** Finds verbs such as `pass away` and `look it over`, whose meaning is not that of the verb alone. */
export function findPhrasalVerbs(tokens: Token[]): Word[] {
  return tokens.flatMap((token, index): Word[] => {
    if (token.partOfSpeech !== 'VERB') return [];
    const particle = tokens[index + (tokens[index + 1]?.partOfSpeech === 'PRON' ? 2 : 1)];
    if (!particle || !PARTICLES.has(particle.normal)) return [];
    const lemma = `${token.lemma}_${particle.normal}`;
    return findSenses(lemma).length > 0 ? [{ lemma, stem: lemma, partOfSpeech: 'VERB' }] : [];
  });
}
