import { afterAll, expect, test } from 'vitest';

import { replaceDatabaseName } from '../../../dev/server/databases';
import { createTemporaryEnvironment } from '../../../dev/server/temporaryEnvironment';
import { openProductionDependencies } from './openProductionDependencies';
import { ConfigError } from './parseSettings';

const { variables, remove } = await createTemporaryEnvironment();
afterAll(remove);

const validEnvironment = {
  ...variables,
  SPEECH_ENGINE: 'whisper',
  SPEECH_SERVER_URL: 'https://speech.example',
};

test.for([
  [
    'cannot connect to PostgreSQL',
    { DATABASE_URL: replaceDatabaseName(variables.DATABASE_URL, 'quotepin_missing') },
  ],
  ['SPEECH_ENGINE: must be set', { SPEECH_ENGINE: '' }],
  ['SPEECH_SERVER_URL: must be set', { SPEECH_SERVER_URL: '' }],
  ['SPEECH_SERVER_URL: must be an http', { SPEECH_SERVER_URL: 'speech.example:8080' }],
  ['is not encrypted', { SPEECH_SERVER_URL: 'http://speech.example' }],
  ['must be a language that Whisper has', { SPEECH_LANGUAGES: 'en,english' }],
  ['LLM_MODEL: must be set', { LLM_SERVER_URL: 'https://model.example' }],
  ['must be set when S3_BUCKET is set', { S3_BUCKET: 'media' }],
  [
    'install libpocketsphinx3',
    { SPEECH_ENGINE: 'pocketsphinx', POCKETSPHINX_MODEL_DIRECTORY: variables.MEDIA_DIRECTORY },
  ],
])('the start is refused with "%s"', async ([expectedMessage, environment]) => {
  const opening = openProductionDependencies({ ...validEnvironment, ...environment });
  await expect(opening).rejects.toThrow(ConfigError);
  await expect(opening).rejects.toThrow(expectedMessage);
});
