import { closeDependencies } from './openDependencies';
import { openProductionDependencies } from './openProductionDependencies';
import { runProcess } from './runProcess';
import { startApi } from './startApi';

await runProcess(async () => {
  const dependencies = await openProductionDependencies(process.env);
  const api = await startApi(dependencies);
  dependencies.logger.info({ url: api.url }, 'API started');
  return async () => {
    await api.stop();
    await closeDependencies(dependencies);
  };
});
