import { z } from 'zod';

import { dateTimeSchema, idSchema, syncedEntitySchema } from './common';

export const ANALYSIS_ERROR_STATUSES = {} as const;

export const analysisModeSchema = z.enum([
  'question',
  'summary',
  'quotes',
  'contradictions',
  'template',
]);
export type AnalysisMode = z.infer<typeof analysisModeSchema>;

/** How two statements differ. Only a language model reports `other`. */
export const contradictionKindSchema = z.enum([
  'date',
  'time',
  'amount',
  'count',
  'duration',
  'denial',
  'other',
]);
export type ContradictionKind = z.infer<typeof contradictionKindSchema>;

export const analysisSchema = syncedEntitySchema.extend({
  ownerId: idSchema,
  mode: analysisModeSchema,
  createdAt: dateTimeSchema,
});
export type Analysis = z.infer<typeof analysisSchema>;

export const citationSchema = syncedEntitySchema.extend({
  analysisId: idSchema,
  marker: z.int(),
  fileId: idSchema,
  segmentId: idSchema,
  startMs: z.int(),
  quote: z.string(),
});
export type Citation = z.infer<typeof citationSchema>;
