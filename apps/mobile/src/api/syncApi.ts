import { type SyncPage, syncPageSchema } from '@quotepin/contracts';

import type { HttpClient } from './httpClient';

const PAGE_TRANSFER_TIMEOUT_MS = 60_000;

export function fetchSyncPage(
  api: HttpClient,
  cursor: string,
  waitSec: number,
  signal: AbortSignal
): Promise<SyncPage> {
  return api.sendJson({
    method: 'GET',
    path: `/sync?cursor=${encodeURIComponent(cursor)}&waitSec=${waitSec}`,
    signal,
    timeoutMs: waitSec * 1000 + PAGE_TRANSFER_TIMEOUT_MS,
    responseSchema: syncPageSchema,
  });
}
