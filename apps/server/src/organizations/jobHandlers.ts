import type { Dependencies } from '../dependencies';
import { createJobHandler, type JobHandler } from '../jobs/jobDefinition';
import { enforceRetentionJob } from '../jobs/organizationJobs';
import { enforceRetention } from './enforceRetention';

export function createOrganizationJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    createJobHandler({
      definition: enforceRetentionJob,
      runJob: () => enforceRetention(dependencies),
    }),
  ];
}
