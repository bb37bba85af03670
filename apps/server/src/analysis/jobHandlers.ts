import type { Dependencies } from '../dependencies';
import { runAnalysisJob } from '../jobs/analysisJobs';
import { createJobHandler, type JobHandler } from '../jobs/jobDefinition';
import { failAnalysis, runAnalysis } from './runAnalysis';

/** A short analysis need not wait for a long one that a language model is still reading. */
const ANALYSIS_CONCURRENCY = 3;

export function createAnalysisJobHandlers(dependencies: Dependencies): JobHandler[] {
  return [
    createJobHandler({
      definition: runAnalysisJob,
      concurrency: ANALYSIS_CONCURRENCY,
      runJob: (payload, signal) => runAnalysis(dependencies, payload, signal),
      handleFailure: payload => failAnalysis(dependencies, payload),
    }),
  ];
}
