import { sumBy } from 'es-toolkit';
import { CholeskyDecomposition, inverse, Matrix } from 'ml-matrix';

import { COEFFICIENT_COUNT, type Mfcc } from './mfcc';

/** The weight, in frames, of all speakers' covariance in the covariance of one speaker. */
const PRIOR_FRAME_COUNT = 40;

/** A Gaussian distribution of one speaker's frames, with full covariance. */
export interface SpeakerModel {
  mean: Float64Array;
  /** The inverse of the covariance's Cholesky factor: lower triangular, in row-major order. */
  whiteningMatrix: Float64Array;
  logDeterminant: number;
}

function computeScatterMatrix(frames: Mfcc[]): Matrix {
  const deviations = new Matrix(frames).center('column');
  return deviations.transpose().mmul(deviations);
}

/** Fits one model for each speaker. Each speaker has at least one frame. */
export function fitSpeakerModels(framesBySpeaker: Mfcc[][]): SpeakerModel[] {
  const allFrames = framesBySpeaker.flat();
  // The identity matrix keeps the covariance positive definite when the frames do not vary.
  const priorScatter = computeScatterMatrix(allFrames)
    .div(allFrames.length)
    .add(Matrix.identity(COEFFICIENT_COUNT))
    .mul(PRIOR_FRAME_COUNT);
  return framesBySpeaker.map(frames => {
    const covariance = computeScatterMatrix(frames)
      .add(priorScatter)
      .div(frames.length + PRIOR_FRAME_COUNT);
    const choleskyFactor = new CholeskyDecomposition(covariance).lowerTriangularMatrix;
    return {
      mean: Float64Array.from(new Matrix(frames).mean('column')),
      whiteningMatrix: Float64Array.from(inverse(choleskyFactor).to1DArray()),
      logDeterminant: 2 * sumBy(choleskyFactor.diagonal(), Math.log),
    };
  });
}

function getSquaredMahalanobisDistance(
  { mean, whiteningMatrix }: SpeakerModel,
  frame: Mfcc
): number {
  let total = 0;
  for (let row = 0; row < COEFFICIENT_COUNT; row++) {
    let whitenedValue = 0;
    for (let column = 0; column <= row; column++) {
      const deviation = (frame[column] ?? 0) - (mean[column] ?? 0);
      whitenedValue += (whiteningMatrix[row * COEFFICIENT_COUNT + column] ?? 0) * deviation;
    }
    total += whitenedValue * whitenedValue;
  }
  return total;
}

/** Omits the constant term that all models share. */
export function getLogLikelihood(model: SpeakerModel, frames: Mfcc[]): number {
  return (
    -0.5 *
    sumBy(frames, frame => getSquaredMahalanobisDistance(model, frame) + model.logDeterminant)
  );
}
