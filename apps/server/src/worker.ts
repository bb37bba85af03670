import { configSchema } from './config';
import { createAdapters } from './createAdapters';
import { createLogger } from './logger';
import { closeDependencies, openDependencies } from './openDependencies';
import { parseSettings } from './parseSettings';
import { runProcess } from './runProcess';
import { startWorker } from './startWorker';

await runProcess(async () => {
  const config = parseSettings(configSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const dependencies = await openDependencies(config, createAdapters(config), logger);
  const worker = startWorker(dependencies);
  logger.info('Worker started');
  return async () => {
    await worker.stop();
    await closeDependencies(dependencies);
  };
});
