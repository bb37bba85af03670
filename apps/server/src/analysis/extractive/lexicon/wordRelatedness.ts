import { countBy, once, uniq } from 'es-toolkit';

import { getStem } from '../text/tokenizer';
import { memoizeBounded } from './memoizeBounded';
import { readSynset, sampleSynsets, type Synset } from './wordNet';
import { getLikelySenses, getWordKey, type Word } from './wordSenses';

/** A unit vector over the stems that WordNet uses to define a word and its neighbours. */
type GlossVector = Map<string, number>;

const HYPERNYM_POINTER = '@';
const DEFINITION_FACTOR = 0.65;
const NEIGHBOUR_FACTOR = 0.5;
/** Keeps a stem that many senses repeat from dominating the vector. */
const FREQUENCY_EXPONENT = 0.7;
/** Samples about 3,000 synsets, which is enough to count the stems that are common in them. */
const SAMPLE_STEP_BYTES = 7000;
/** A stem in this many sampled definitions, such as `or`, has no weight. */
const STOP_WORD_COUNT = 130;

const getDefinitionCounts = once(() => {
  const stems = (['noun', 'verb', 'adj'] as const)
    .flatMap(wordClass => sampleSynsets(wordClass, SAMPLE_STEP_BYTES))
    .flatMap(({ definition }) => splitStems(definition));
  const counts = new Map<string, number>();
  for (const stem of stems) counts.set(stem, (counts.get(stem) ?? 0) + 1);
  return counts;
});

const getQueryVector = memoizeBounded(word => createGlossVector(word, () => true), getWordKey);
/** A spoken word also stands for its broader words, but not for its parts or narrower words. */
const getSpokenVector = memoizeBounded(
  word => createGlossVector(word, symbol => symbol === HYPERNYM_POINTER),
  getWordKey
);

/**
 * Returns from 0 to 1 how much two words have to do with each other, even when neither stands for
 * the other: `footage` and `camera`. It is the square root of the cosine of their gloss vectors.
 */
export function measureRelatedness(queryWord: Word, spokenWord: Word): number {
  const queryVector = getQueryVector(queryWord);
  let cosine = 0;
  for (const [stem, weight] of getSpokenVector(spokenWord))
    cosine += weight * (queryVector.get(stem) ?? 0);
  return Math.sqrt(cosine);
}

function createGlossVector(word: Word, followsPointer: (symbol: string) => boolean): GlossVector {
  const frequencies = new Map([[word.stem, 1]]);

  function addText(text: string, weight: number): void {
    for (const stem of splitStems(text))
      frequencies.set(stem, (frequencies.get(stem) ?? 0) + weight);
  }

  function addSynset({ words, definition }: Synset, weight: number): void {
    addText(words, weight);
    addText(definition, weight * DEFINITION_FACTOR);
  }

  for (const { synsetId, weight } of getLikelySenses(word)) {
    const synset = readSynset(synsetId);
    addSynset(synset, weight ** 2);
    const pointers = synset.pointers.filter(({ symbol }) => followsPointer(symbol));
    const pointerCounts = countBy(pointers, pointer => pointer.symbol);
    for (const pointer of pointers) {
      const share = NEIGHBOUR_FACTOR / Math.sqrt(pointerCounts[pointer.symbol] ?? 1);
      addSynset(readSynset(pointer.synsetId), weight ** 2 * share);
    }
  }
  return createUnitVector(frequencies);
}

function createUnitVector(frequencies: Map<string, number>): GlossVector {
  const vector: GlossVector = new Map();
  for (const [stem, frequency] of frequencies) {
    const inverseFrequency = Math.log(
      STOP_WORD_COUNT / ((getDefinitionCounts().get(stem) ?? 0) + 1)
    );
    if (inverseFrequency > 0) vector.set(stem, frequency ** FREQUENCY_EXPONENT * inverseFrequency);
  }
  const length = Math.hypot(...vector.values());
  for (const [stem, weight] of vector) vector.set(stem, weight / length);
  return vector;
}

function splitStems(text: string): string[] {
  return uniq((text.toLowerCase().match(/[a-z]+/g) ?? []).map(getStem));
}
