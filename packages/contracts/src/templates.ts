import { z } from 'zod';

import { MAX_PROMPT_LENGTH } from './analysis';
import { idSchema, syncedEntitySchema, textSchema } from './common';

export const templateFieldSchema = z.enum([
  'Legal',
  'Journalism',
  'Research',
  'Education',
  'Meetings',
]);
export type TemplateField = z.infer<typeof templateFieldSchema>;

/** The kinds of fact that every analyzer can collect for a template section. */
export const factKindSchema = z.enum([
  'summary',
  'topics',
  'quotes',
  'chronology',
  'figures',
  'people',
  'documents',
  'decisions',
  'actionItems',
  'questions',
  'definitions',
  'examples',
  'opinions',
  'problems',
  'denials',
  'uncertainties',
  'checkableClaims',
]);
export type FactKind = z.infer<typeof factKindSchema>;

const headingSchema = textSchema.trim().min(1).max(80);

const templateSectionSchema = z.union([
  z.object({ heading: headingSchema, question: textSchema.trim().min(1).max(500) }),
  z.object({ heading: headingSchema, factKind: factKindSchema }),
]);
export type TemplateSection = z.infer<typeof templateSectionSchema>;

export const MAX_TEMPLATE_SECTION_COUNT = 10;

/** The fields that a user enters for a template. */
export const templateContentSchema = z.object({
  field: templateFieldSchema,
  name: textSchema.trim().min(1).max(80),
  description: textSchema.trim().max(200),
  prompt: textSchema.trim().max(MAX_PROMPT_LENGTH),
  sections: z.array(templateSectionSchema).min(1).max(MAX_TEMPLATE_SECTION_COUNT),
});
export type TemplateContent = z.infer<typeof templateContentSchema>;

export const templateSchema = syncedEntitySchema.extend({
  ...templateContentSchema.shape,
  /** A slug for a built-in template, a UUID for a user's own. */
  id: z.string(),
  builtIn: z.boolean().default(false),
});
export type Template = z.infer<typeof templateSchema>;

export const saveTemplateRequestSchema = templateContentSchema.extend({ mutationId: idSchema });
export type SaveTemplateRequest = z.infer<typeof saveTemplateRequestSchema>;

export const templateResponseSchema = z.object({ template: templateSchema });

export const templateListResponseSchema = z.object({ templates: z.array(templateSchema) });
