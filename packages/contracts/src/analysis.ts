import { z } from 'zod';

import { dateTimeSchema, idSchema, syncedEntitySchema, textSchema } from './common';

export const ANALYSIS_ERROR_STATUSES = {
  too_few_files: 400,
  too_many_files: 400,
  scope_too_large: 400,
  unsupported_analysis_language: 400,
} as const;

export const MAX_PROMPT_LENGTH = 2000;
export const MAX_TOPIC_LENGTH = 200;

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

const resultClaimSchema = z.object({
  text: z.string(),
  /** The markers of its citations. A claim without one is unsupported. */
  markers: z.array(z.int()),
  contradiction: z
    .object({ kind: contradictionKindSchema, hasLowConfidence: z.boolean() })
    .optional(),
});
export type ResultClaim = z.infer<typeof resultClaimSchema>;

const resultSectionSchema = z.object({
  heading: z.string().nullable(),
  claims: z.array(resultClaimSchema),
});
export type ResultSection = z.infer<typeof resultSectionSchema>;

const analysisCoverageSchema = z.object({
  analyzer: z.string(),
  /** The kinds that a `contradictions` analysis checked for. */
  contradictionKinds: z.array(contradictionKindSchema),
  /** Below `totalSegmentCount` when a topic narrowed the scope. */
  segmentCount: z.int(),
  totalSegmentCount: z.int(),
});

export const analysisSchema = syncedEntitySchema.extend({
  ownerId: idSchema,
  mode: analysisModeSchema,
  templateId: z.string().nullable(),
  templateName: z.string().nullable(),
  prompt: z.string(),
  topic: z.string(),
  fileIds: z.array(idSchema),
  status: z.enum(['pending', 'done', 'failed']),
  /** `sections` as text: one claim a line, with `[n]` markers. */
  resultText: z.string(),
  sections: z.array(resultSectionSchema),
  /** Null until the analysis is done. */
  coverage: analysisCoverageSchema.nullable(),
  /** A file of the scope was purged, and what derived from it was removed from the result. */
  hasPurgedSource: z.boolean(),
  createdAt: dateTimeSchema,
});
export type Analysis = z.infer<typeof analysisSchema>;

export const citationSchema = syncedEntitySchema.extend({
  analysisId: idSchema,
  marker: z.int(),
  fileId: idSchema,
  segmentId: idSchema,
  transcriptVersion: z.int(),
  speaker: z.string(),
  startMs: z.int(),
  endMs: z.int(),
  quote: z.string(),
});
export type Citation = z.infer<typeof citationSchema>;

export const createAnalysisRequestSchema = z
  .object({
    id: idSchema,
    mode: analysisModeSchema,
    fileIds: z.array(idSchema).min(1),
    prompt: textSchema.trim().max(MAX_PROMPT_LENGTH).nullish(),
    templateId: textSchema.max(80).nullish(),
    /** Comma-separated search queries. Only the passages that match one of them are analysed. */
    topic: textSchema.trim().max(MAX_TOPIC_LENGTH).nullish(),
  })
  .refine(request => request.mode !== 'question' || Boolean(request.prompt), {
    path: ['prompt'],
    message: 'Required in question mode',
  })
  .refine(request => request.mode !== 'template' || Boolean(request.templateId), {
    path: ['templateId'],
    message: 'Required in template mode',
  });
export type CreateAnalysisRequest = z.infer<typeof createAnalysisRequestSchema>;

export const analysisResponseSchema = z.object({
  analysis: analysisSchema,
  citations: z.array(citationSchema),
});
export type AnalysisResponse = z.infer<typeof analysisResponseSchema>;
