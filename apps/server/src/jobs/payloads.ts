import { idSchema } from '@quotepin/contracts';
import { z } from 'zod';

export const emptyPayloadSchema = z.object({});

export const ownerPayloadSchema = z.object({ ownerId: idSchema });
export type OwnerPayload = z.infer<typeof ownerPayloadSchema>;

export const filePayloadSchema = ownerPayloadSchema.extend({ fileId: idSchema });
export type FilePayload = z.infer<typeof filePayloadSchema>;

export const analysisPayloadSchema = ownerPayloadSchema.extend({ analysisId: idSchema });
export type AnalysisPayload = z.infer<typeof analysisPayloadSchema>;
