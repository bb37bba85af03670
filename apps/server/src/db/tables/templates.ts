import type { TemplateField, TemplateSection } from '@quotepin/contracts';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { syncColumns } from './profiles';

/** Users' own templates. The built-in ones are in `packages/core`. */
export const templates = pgTable(
  'templates',
  {
    id: uuid().primaryKey(),
    ...syncColumns,
    field: text().$type<TemplateField>().notNull(),
    name: text().notNull(),
    description: text().notNull(),
    prompt: text().notNull(),
    sections: jsonb().$type<TemplateSection[]>().notNull(),
  },
  table => [index().on(table.ownerId, table.changeSequence, table.id)]
);
