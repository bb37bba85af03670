import { readFile } from 'node:fs/promises';

import { expect, onTestFinished, test } from 'vitest';

import {
  createPocketSphinxRecognizer,
  isPocketSphinxInstalled,
} from '../../apps/server/src/adapters/speech/pocketsphinx/pocketSphinxRecognizer';
import { pocketSphinxSettingsSchema } from '../../apps/server/src/adapters/speech/pocketsphinx/settings';
import { startTestServer } from '../support/testServer';

const settings = pocketSphinxSettingsSchema.parse(process.env);
/** Where the contractor's answer lies in the sample's script. */
const ANSWER_TIME_MS = 11_000;

test('real speech is transcribed, and a question cites the passage that answers it', async ({
  skip,
}) => {
  skip(!isPocketSphinxInstalled(settings), 'PocketSphinx is not installed');
  const server = await startTestServer({
    adapters: { speechRecognizer: createPocketSphinxRecognizer(settings) },
  });
  onTestFinished(server.stop);
  const client = await server.signIn();
  const file = await client.uploadFile(await readFile('dev/samples/roofing-contractor.opus'));
  await client.waitForTranscription(file.id);

  const { citations } = await client.runAnalysis({
    mode: 'question',
    fileIds: [file.id],
    prompt: 'When was the contract signed?',
  });

  expect(citations[0].quote).toContain('march');
  expect(citations[0].startMs).toBeLessThan(ANSWER_TIME_MS);
  expect(citations[0].endMs).toBeGreaterThan(ANSWER_TIME_MS);
});
