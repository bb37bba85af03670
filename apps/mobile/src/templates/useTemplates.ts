import type { Template } from '@quotepin/contracts';
import { BUILT_IN_TEMPLATES } from '@quotepin/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { templates } from '../storage/schema';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

/** Returns the user's own templates, then the built-in ones. */
export function useTemplates(): UseQueryResult<Template[]> {
  return useDatabaseQuery({
    key: ['templates'],
    tables: [templates],
    load: async queries => [
      ...(await queries.select().from(templates).orderBy(templates.name)),
      ...BUILT_IN_TEMPLATES,
    ],
  });
}
