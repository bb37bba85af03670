import { memoize } from 'es-toolkit';

import { getStem } from '../text/tokenizer';

import { readSynset, type Synset } from './wordNet';
import { getLikelySenses, getRarity, type Word } from './wordSenses';

type Weights = Map<string, number>;

interface WordProfile {
  rarity: number;
  /** The word's own synsets, by synset id. */
  senses: Weights;
  /** `senses` and the synsets with nearly the same meaning: `heart` for `cardiac`. */
  nearSynonyms: Weights;
  /** `senses` and their broader synsets: `vehicle` for `van`. */
  hypernyms: Weights;
  /** The stems in the definitions of `senses`. */
  definitionStems: Weights;
}

/** Derived form, pertainym, similar adjective, verb group and attribute. */
const NEAR_SYNONYM_POINTERS = ['+', '\\', '&', '$', '='];
const HYPERNYM_POINTERS = ['@'];
const NEAR_SYNONYM_FACTOR = 0.85;
const NOUN_HYPERNYM_FACTOR = 0.9;
/** A verb's hypernym is much vaguer than a noun's: `move` for `drive`. */
const VERB_HYPERNYM_FACTOR = 0.7;
const MAX_HYPERNYM_DEPTH = 5;
const DEFINITION_FACTOR = 0.7;

/** Returns from 0 to 1 how well `spokenWord` stands for `queryWord`. */
export type SimilarityMeasure = (queryWord: Word, spokenWord: Word) => number;

/** The measure caches what it reads from WordNet, so create one for each analysis. */
export function createSimilarityMeasure(): SimilarityMeasure {
  const getSynset = memoize(readSynset);
  const getProfile = memoize((word: Word) => createProfile(word, getSynset));
  return (queryWord, spokenWord) => {
    const [query, spoken] = [getProfile(queryWord), getProfile(spokenWord)];
    return Math.max(
      getBestOverlap(query.senses, spoken.nearSynonyms),
      getBestOverlap(spoken.senses, query.nearSynonyms),
      getBestOverlap(query.senses, spoken.hypernyms),
      (spoken.definitionStems.get(queryWord.stem) ?? 0) * DEFINITION_FACTOR * query.rarity
    );
  };
}

function createProfile(word: Word, getSynset: (synsetId: string) => Synset): WordProfile {
  function followPointers(source: Weights, symbols: string[], factor: number): Weights {
    const result = new Map(source);
    for (const [synsetId, weight] of source) {
      for (const pointer of getSynset(synsetId).pointers) {
        if (symbols.includes(pointer.symbol))
          raiseWeight(result, pointer.synsetId, weight * factor);
      }
    }
    return result;
  }

  const senses = new Map(getLikelySenses(word).map(sense => [sense.synsetId, sense.weight]));
  const nearSynonyms = followPointers(senses, NEAR_SYNONYM_POINTERS, NEAR_SYNONYM_FACTOR);
  const hypernymFactor = word.partOfSpeech === 'VERB' ? VERB_HYPERNYM_FACTOR : NOUN_HYPERNYM_FACTOR;
  let hypernyms = senses;
  for (let depth = 0; depth < MAX_HYPERNYM_DEPTH; depth++) {
    hypernyms = followPointers(hypernyms, HYPERNYM_POINTERS, hypernymFactor);
  }

  const definitionStems: Weights = new Map();
  for (const [synsetId, weight] of senses) {
    for (const definitionWord of getSynset(synsetId).definition.split(/\W+/)) {
      raiseWeight(definitionStems, getStem(definitionWord), weight);
    }
  }
  return { rarity: getRarity(word.lemma), senses, nearSynonyms, hypernyms, definitionStems };
}

function raiseWeight(weights: Weights, key: string, weight: number): void {
  if (weight > (weights.get(key) ?? 0)) weights.set(key, weight);
}

function getBestOverlap(first: Weights, second: Weights): number {
  let bestOverlap = 0;
  for (const [key, weight] of first)
    bestOverlap = Math.max(bestOverlap, weight * (second.get(key) ?? 0));
  return bestOverlap;
}
