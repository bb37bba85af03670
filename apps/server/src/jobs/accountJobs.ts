import type { JobDefinition } from './jobDefinition';
import { type OwnerPayload, ownerPayloadSchema } from './payloads';

export const purgeAccountJob: JobDefinition<OwnerPayload> = {
  name: 'purge-account',
  payloadSchema: ownerPayloadSchema,
  retryLimit: 18,
  timeoutSec: 1800,
};
