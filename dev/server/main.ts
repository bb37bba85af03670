import { program } from 'commander';
import { z } from 'zod';

import { configSchema } from '../../apps/server/src/config';
import { createLogger } from '../../apps/server/src/logger';
import { closeDependencies, openDependencies } from '../../apps/server/src/openDependencies';
import { parseSettings } from '../../apps/server/src/parseSettings';
import { runProcess } from '../../apps/server/src/runProcess';
import { startApi } from '../../apps/server/src/startApi';
import { startWorker } from '../../apps/server/src/startWorker';
import { seedSamples } from '../samples/seedSamples';
import { TEST_LOGIN } from '../testLogin';
import { checkFfmpeg, checkPortIsFree } from './checkPrerequisites';
import { createDevAdapters, type DevOptions } from './createDevAdapters';
import { createDatabaseIfMissing, getDatabaseUrl } from './databases';
import { registerDevPaymentRoutes } from './paymentRoutes';
import { ENGINE_DESCRIPTIONS } from './selectSpeechRecognizer';
import { startPreview } from './startPreview';
import { createTemporaryEnvironment } from './temporaryEnvironment';

const previewSettingsSchema = z.object({ PREVIEW_PORT: z.coerce.number().int().default(5173) });

const options = program
  .name('npm run dev --')
  .option('--stand-ins', 'use every stand-in, on a temporary database and media directory')
  .option('--fail-on-part <n>', 'make the first upload of part n fail', Number)
  .parse()
  .opts<DevOptions>();

await runProcess(async () => {
  const environment = {
    LOG_LEVEL: 'warn',
    SPEECH_ENGINE: process.env.SPEECH_SERVER_URL ? 'whisper' : 'pocketsphinx',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
    // The stand-ins accept any identity token and grant any plan, so no other host may reach them.
    HOST: '127.0.0.1',
  };
  const { PORT, DATABASE_URL } = parseSettings(configSchema, environment);
  const { PREVIEW_PORT } = parseSettings(previewSettingsSchema, environment);
  checkFfmpeg();
  await checkPortIsFree('PORT', PORT);
  await checkPortIsFree('PREVIEW_PORT', PREVIEW_PORT);
  await createDatabaseIfMissing(DATABASE_URL);

  const temporaryEnvironment = options.standIns ? await createTemporaryEnvironment() : undefined;
  const config = {
    ...parseSettings(configSchema, { ...environment, ...temporaryEnvironment?.variables }),
    PORT,
  };
  const dependencies = await openDependencies(
    config,
    createDevAdapters(config, options),
    createLogger(config.LOG_LEVEL)
  );
  const worker = startWorker(dependencies);
  const api = await startApi(dependencies, registerDevPaymentRoutes);
  const preview = await startPreview(api.url, PREVIEW_PORT);
  await seedSamples(api.url, dependencies.database);

  console.log(`
Quotepin is running.

  Preview     ${preview.url}
  API         ${api.url} (OpenAPI at /openapi.json)
  Test login  ${TEST_LOGIN.email} / ${TEST_LOGIN.password}
  Speech      ${ENGINE_DESCRIPTIONS[dependencies.speechRecognizer.engine]}
  Analysis    ${dependencies.transcriptAnalyzer.name}
`);

  return async () => {
    await preview.stop();
    await Promise.all([api.stop(), worker.stop()]);
    await closeDependencies(dependencies);
    await temporaryEnvironment?.remove();
  };
});
