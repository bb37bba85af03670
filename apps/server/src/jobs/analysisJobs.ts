import type { JobDefinition } from './jobDefinition';
import { type AnalysisPayload, analysisPayloadSchema } from './payloads';

export const runAnalysisJob: JobDefinition<AnalysisPayload> = {
  name: 'run-analysis',
  payloadSchema: analysisPayloadSchema,
  retryLimit: 1,
  timeoutSec: 120,
};
