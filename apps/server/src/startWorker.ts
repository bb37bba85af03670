import { createAnalysisJobHandlers } from './analysis/jobHandlers';
import type { Dependencies } from './dependencies';
import { type JobRunner, startJobRunner } from './jobs/jobRunner';
import { createOrganizationJobHandlers } from './organizations/jobHandlers';
import { createAccountPurgeJobHandlers } from './purge/accountJobHandlers';
import { createFilePurgeJobHandlers } from './purge/fileJobHandlers';
import { createTranscriptionJobHandlers } from './transcription/jobHandlers';

export function startWorker(dependencies: Dependencies): JobRunner {
  return startJobRunner(dependencies, [
    ...createTranscriptionJobHandlers(dependencies),
    ...createAnalysisJobHandlers(dependencies),
    ...createOrganizationJobHandlers(dependencies),
    ...createFilePurgeJobHandlers(dependencies),
    ...createAccountPurgeJobHandlers(dependencies),
  ]);
}
