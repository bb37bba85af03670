import { closeDependencies } from './openDependencies';
import { openProductionDependencies } from './openProductionDependencies';
import { runProcess } from './runProcess';
import { startWorker } from './startWorker';

await runProcess(async () => {
  const dependencies = await openProductionDependencies(process.env);
  const worker = startWorker(dependencies);
  dependencies.logger.info('Worker started');
  return async () => {
    await worker.stop();
    await closeDependencies(dependencies);
  };
});
