import { clamp, mean, range } from 'es-toolkit';
import FFT from 'fft.js';

import { SAMPLE_RATE_HZ } from '../../adapters/speech/speechRecognizer';
import { FRAME_SAMPLE_COUNT } from '../../adapters/speech/voicing';

export const COEFFICIENT_COUNT = 16;

const BIN_COUNT = FRAME_SAMPLE_COUNT / 2;
const MEL_FILTER_COUNT = 40;
const MIN_FREQUENCY_HZ = 60;
const MAX_FREQUENCY_HZ = 7600;
const PRE_EMPHASIS_FACTOR = 0.97;
/** Relative to the frame's mean band energy. Hides the noise in the empty bands of a phone call. */
const BAND_ENERGY_FLOOR = 1e-5;
/** Scales a coefficient to the range of a signed byte. */
const QUANTIZATION_SCALE = 3;
const MAX_QUANTIZED_VALUE = 127;

/** Mel-frequency cepstral coefficients 1 to `COEFFICIENT_COUNT`. They do not depend on the gain. */
export type Mfcc = Int8Array;

interface MelFilter {
  firstBin: number;
  weights: Float64Array;
}

const fft = new FFT(FRAME_SAMPLE_COUNT);
const HANN_WINDOW = Float64Array.from(
  range(FRAME_SAMPLE_COUNT),
  index => Math.sin((Math.PI * index) / FRAME_SAMPLE_COUNT) ** 2
);
const MEL_FILTERS = range(MEL_FILTER_COUNT).map(createMelFilter);
const DCT_BASIS = range(1, COEFFICIENT_COUNT + 1).map(createDctBasisVector);

function convertToMel(frequencyHz: number): number {
  return 1127 * Math.log1p(frequencyHz / 700);
}

function getPreEmphasisGain(bin: number): number {
  const angle = (Math.PI * bin) / BIN_COUNT;
  return 1 + PRE_EMPHASIS_FACTOR ** 2 - 2 * PRE_EMPHASIS_FACTOR * Math.cos(angle);
}

/** Returns a triangular filter whose weights include the pre-emphasis. */
function createMelFilter(filterIndex: number): MelFilter {
  const minMel = convertToMel(MIN_FREQUENCY_HZ);
  const spacingMel = (convertToMel(MAX_FREQUENCY_HZ) - minMel) / (MEL_FILTER_COUNT + 1);
  const centerMel = minMel + (filterIndex + 1) * spacingMel;
  const weights = Float64Array.from(range(BIN_COUNT), bin => {
    const binMel = convertToMel((bin * SAMPLE_RATE_HZ) / FRAME_SAMPLE_COUNT);
    return (1 - Math.abs(binMel - centerMel) / spacingMel) * getPreEmphasisGain(bin);
  });
  return {
    firstBin: weights.findIndex(weight => weight > 0),
    weights: weights.filter(weight => weight > 0),
  };
}

function createDctBasisVector(order: number): Float64Array {
  const scale = Math.sqrt(2 / MEL_FILTER_COUNT);
  return Float64Array.from(
    range(MEL_FILTER_COUNT),
    index => scale * Math.cos((Math.PI * order * (index + 0.5)) / MEL_FILTER_COUNT)
  );
}

function getWeightedSum(weights: Float64Array, values: number[], firstIndex = 0): number {
  let total = 0;
  for (let index = 0; index < weights.length; index++)
    total += (weights[index] ?? 0) * (values[firstIndex + index] ?? 0);
  return total;
}

function computePowerSpectrum(frame: Int16Array): number[] {
  const input = new Array<number>(FRAME_SAMPLE_COUNT);
  for (let index = 0; index < FRAME_SAMPLE_COUNT; index++)
    input[index] = (frame[index] ?? 0) * (HANN_WINDOW[index] ?? 0);
  const spectrum: number[] = fft.createComplexArray();
  fft.realTransform(spectrum, input);
  const powers = new Array<number>(BIN_COUNT);
  for (let bin = 0; bin < BIN_COUNT; bin++)
    powers[bin] = (spectrum[2 * bin] ?? 0) ** 2 + (spectrum[2 * bin + 1] ?? 0) ** 2;
  return powers;
}

/** `frame` has `FRAME_SAMPLE_COUNT` samples. */
export function computeMfcc(frame: Int16Array): Mfcc {
  const powers = computePowerSpectrum(frame);
  const energies = MEL_FILTERS.map(filter =>
    getWeightedSum(filter.weights, powers, filter.firstBin)
  );
  const floor = BAND_ENERGY_FLOOR * mean(energies);
  const logEnergies = energies.map(energy => Math.log(energy + floor));
  const coefficients = DCT_BASIS.map(basisVector => getWeightedSum(basisVector, logEnergies));
  return new Int8Array(coefficients.map(quantizeCoefficient));
}

function quantizeCoefficient(coefficient: number): number {
  return clamp(
    Math.round(coefficient * QUANTIZATION_SCALE),
    -MAX_QUANTIZED_VALUE,
    MAX_QUANTIZED_VALUE
  );
}

export function getSquaredDistance(first: Mfcc, second: Mfcc): number {
  let total = 0;
  for (let index = 0; index < COEFFICIENT_COUNT; index++) {
    const difference = (first[index] ?? 0) - (second[index] ?? 0);
    total += difference * difference;
  }
  return total;
}
