import type { Dependencies } from '../dependencies';
import { purgeAccountJob } from '../jobs/accountJobs';
import { createJobHandler, type JobHandler } from '../jobs/jobDefinition';
import { purgeAccount } from './purgeAccount';

export function createAccountPurgeJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    createJobHandler({
      definition: purgeAccountJob,
      runJob: ({ ownerId }) => purgeAccount(dependencies, ownerId),
    }),
  ];
}
