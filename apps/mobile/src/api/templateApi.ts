import {
  type SaveTemplateRequest,
  type Template,
  templateResponseSchema,
} from '@quotepin/contracts';

import type { HttpClient } from './httpClient';

export async function putTemplate(
  api: HttpClient,
  templateId: string,
  body: SaveTemplateRequest
): Promise<Template> {
  const { template } = await api.sendJson({
    method: 'PUT',
    path: `/templates/${templateId}`,
    body,
    responseSchema: templateResponseSchema,
  });
  return template;
}
