import type { TemplateContent } from '@quotepin/contracts';

import { putTemplate } from '../api/templateApi';
import { templates } from '../storage/schema';
import { createDeleteOperation } from '../sync/createDeleteOperation';
import type { QueueOperation } from '../sync/queueOperation';

export const saveTemplateOperation: QueueOperation<{ id: string; content: TemplateContent }> = {
  entity: 'templates',
  op: 'upsert',
  getTarget: ({ id }) => ({ entityId: id, orderingKey: id }),
  async applyLocally(queries, { id, content }) {
    await queries
      .insert(templates)
      .values({ ...content, id, builtIn: false, changeSequence: 0 })
      .onConflictDoUpdate({ target: templates.id, set: content });
  },
  send: async ({ api, mutationId }, { id, content }) => ({
    templates: [await putTemplate(api, id, { ...content, mutationId })],
  }),
};

export const deleteTemplateOperation = createDeleteOperation('templates');
