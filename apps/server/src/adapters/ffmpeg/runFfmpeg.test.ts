import { expect, test } from 'vitest';

import { CONTRACT_CLIP_PATH } from '../../../../../tests/support/mediaFixtures';
import { FfmpegInputError, runFfmpeg } from './runFfmpeg';

const outputArguments = ['-f', 'null', '-'];

test('a timeout ends an endless command', async () => {
  const result = runFfmpeg({
    inputPath: CONTRACT_CLIP_PATH,
    inputArguments: ['-re', '-stream_loop', '-1'],
    outputArguments,
    signal: AbortSignal.timeout(200),
  });
  await expect(result).rejects.toMatchObject({ name: 'TimeoutError' });
});

test('a missing file is not reported as a defect of the input', async () => {
  const { signal } = new AbortController();
  const result = runFfmpeg({ inputPath: `${CONTRACT_CLIP_PATH}.missing`, outputArguments, signal });
  await expect(result).rejects.not.toBeInstanceOf(FfmpegInputError);
});
