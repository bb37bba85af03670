import type { JobDefinition } from './jobDefinition';
import { emptyPayloadSchema } from './payloads';

export const enforceRetentionJob: JobDefinition = {
  name: 'enforce-retention',
  payloadSchema: emptyPayloadSchema,
  retryLimit: 0,
  timeoutSec: 1800,
  schedule: '0 * * * *',
};
