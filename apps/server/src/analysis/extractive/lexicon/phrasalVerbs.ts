import type { Token } from '../text/tokenizer';
import { findSenses } from './wordNet';

const PARTICLES = new Set(['up', 'down', 'out', 'off', 'back', 'away', 'around']);
/** Further from the verb, these are prepositions: `put the keys on the desk`. */
const ADJACENT_PARTICLES = new Set(['in', 'on', 'over', 'after', 'through']);
/** An object can stand between a verb and its particle: `give the keys back`. */
const MAX_PARTICLE_DISTANCE = 3;

/** Returns the phrasal verb that starts at `index` as one token, with a lemma such as `pass_away`. */
export function readPhrasalVerb(tokens: Token[], index: number): Token | undefined {
  const verb = tokens[index];
  if (verb?.partOfSpeech !== 'VERB') return undefined;
  const particle = tokens
    .slice(index + 1, index + 1 + MAX_PARTICLE_DISTANCE)
    .find(
      ({ normal }, distance) =>
        PARTICLES.has(normal) || (distance === 0 && ADJACENT_PARTICLES.has(normal))
    );
  if (!particle) return undefined;
  const lemma = `${verb.lemma}_${particle.normal}`;
  return findSenses(lemma).length > 0 ? { ...verb, lemma, stem: lemma } : undefined;
}
