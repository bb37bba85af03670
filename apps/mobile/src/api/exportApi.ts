import { z } from 'zod';

import type { HttpClient } from './httpClient';

export function postExport(
  api: HttpClient,
  fileId: string,
  mutationId: string,
  signal: AbortSignal
): Promise<void> {
  return api.sendJson({
    method: 'POST',
    path: `/files/${fileId}/exports`,
    body: { mutationId },
    signal,
    responseSchema: z.void(),
  });
}
