import { getStem } from '../text/tokenizer';
import { memoizeBounded } from './memoizeBounded';
import { readSynset, type Synset } from './wordNet';
import { getLikelySenses, getRarity, getWordKey, type Word } from './wordSenses';

type Weights = Map<string, number>;

interface WordProfile {
  /** The word's own synsets, by synset id. */
  senses: Weights;
  /** `senses` and the synsets with nearly the same meaning: `heart` for `cardiac`. */
  nearSynonyms: Weights;
  /** `senses` and their broader synsets: `vehicle` for `van`. */
  hypernyms: Weights;
  definitions: { text: string; weight: number }[];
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

const getProfile = memoizeBounded(createProfile, getWordKey);

/** Returns from 0 to 1 how well `spokenWord` stands for `queryWord`: `van` for `vehicle`. */
export function measureSimilarity(queryWord: Word, spokenWord: Word): number {
  const [query, spoken] = [getProfile(queryWord), getProfile(spokenWord)];
  return Math.max(
    getBestOverlap(query.senses, spoken.nearSynonyms),
    getBestOverlap(spoken.senses, query.nearSynonyms),
    getBestOverlap(query.senses, spoken.hypernyms),
    getDefinitionWeight(spoken, queryWord) * DEFINITION_FACTOR * getRarity(queryWord.lemma)
  );
}

function createProfile(word: Word): WordProfile {
  const senses = new Map(getLikelySenses(word).map(sense => [sense.synsetId, sense.weight]));
  const nearSynonyms = new Map(senses);
  const hypernyms: Weights = new Map();
  const hypernymFactor = word.partOfSpeech === 'VERB' ? VERB_HYPERNYM_FACTOR : NOUN_HYPERNYM_FACTOR;

  function addHypernyms(synsetId: string, weight: number, depth: number): void {
    raiseWeight(hypernyms, synsetId, weight);
    if (depth === MAX_HYPERNYM_DEPTH) return;
    for (const id of findTargets(readSynset(synsetId), HYPERNYM_POINTERS)) {
      addHypernyms(id, weight * hypernymFactor, depth + 1);
    }
  }

  for (const [synsetId, weight] of senses) {
    addHypernyms(synsetId, weight, 0);
    for (const id of findTargets(readSynset(synsetId), NEAR_SYNONYM_POINTERS)) {
      raiseWeight(nearSynonyms, id, weight * NEAR_SYNONYM_FACTOR);
    }
  }
  const definitions = [...senses].map(([id, weight]) => ({
    text: readSynset(id).definition,
    weight,
  }));
  return { senses, nearSynonyms, hypernyms, definitions };
}

/** Returns the weight of the likeliest sense in `profile` whose definition uses `word`. */
function getDefinitionWeight({ definitions }: WordProfile, { stem }: Word): number {
  // Stemming every definition is slow. A stem's last letter can differ from the word's: `injuri`.
  const prefix = stem.slice(0, -1);
  const weights = definitions
    .filter(({ text }) => text.includes(prefix) && text.split(/\W+/).map(getStem).includes(stem))
    .map(definition => definition.weight);
  return Math.max(0, ...weights);
}

function findTargets({ pointers }: Synset, symbols: string[]): string[] {
  return pointers.filter(({ symbol }) => symbols.includes(symbol)).map(({ synsetId }) => synsetId);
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
