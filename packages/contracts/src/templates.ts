import { z } from 'zod';

import { syncedEntitySchema, textSchema } from './common';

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

export const templateSectionSchema = z.union([
  z.object({ heading: headingSchema, question: textSchema.trim().min(1).max(500) }),
  z.object({ heading: headingSchema, factKind: factKindSchema }),
]);
export type TemplateSection = z.infer<typeof templateSectionSchema>;

export const templateSchema = syncedEntitySchema.extend({
  /** A slug for a built-in template, a UUID for a user's own. */
  id: z.string(),
  field: templateFieldSchema,
  name: z.string(),
  description: z.string(),
  prompt: z.string(),
  sections: z.array(templateSectionSchema),
  builtIn: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;
