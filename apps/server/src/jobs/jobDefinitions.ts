import * as accountJobs from './accountJobs';
import * as analysisJobs from './analysisJobs';
import * as fileJobs from './fileJobs';
import type { JobDefinition } from './jobDefinition';
import * as organizationJobs from './organizationJobs';
import * as transcriptionJobs from './transcriptionJobs';

/** Each `*Jobs.ts` module exports job definitions only. */
export const JOB_DEFINITIONS: JobDefinition[] = Object.values({
  ...accountJobs,
  ...analysisJobs,
  ...fileJobs,
  ...organizationJobs,
  ...transcriptionJobs,
});
