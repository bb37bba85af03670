import { configSchema } from './config';
import { createAdapters } from './createAdapters';
import { createLogger } from './logger';
import { closeDependencies, openDependencies } from './openDependencies';
import { parseSettings } from './parseSettings';
import { runProcess } from './runProcess';
import { startApi } from './startApi';

await runProcess(async () => {
  const config = parseSettings(configSchema, process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const dependencies = await openDependencies(config, createAdapters(config), logger);
  const api = await startApi(dependencies);
  logger.info({ url: api.url }, 'API started');
  return async () => {
    await api.stop();
    await closeDependencies(dependencies);
  };
});
