import { randomUUID } from 'node:crypto';

import type { AnalysisResponse } from '@quotepin/contracts';
import { onTestFinished } from 'vitest';

import { seedReadyFile, type Turn } from './seedReadyFile';
import { startTestServer } from './testServer';
import { waitUntil } from './waitUntil';

/** Starts a server for the current test, with the analyzer that `environment` selects. */
export async function startAnalysisServer(environment: Record<string, string>) {
  const server = await startTestServer({ environment });
  onTestFinished(server.stop);
  return {
    logLines: server.logLines,
    /** Summarizes a file of `turns` as a new user, and waits for the outcome. */
    async summarizeTurns(turns: Turn[]) {
      const client = await server.signIn();
      const { file, segments } = await seedReadyFile(
        server.dependencies.database,
        client.profile.id,
        turns
      );
      const id = randomUUID();
      await client.fetchJson('POST', '/analyses', { id, mode: 'summary', fileIds: [file.id] });
      return waitUntil(async () => {
        const response = await client.fetchJson<AnalysisResponse>('GET', `/analyses/${id}`);
        return response.analysis.status !== 'pending' && { ...response, client, segments };
      });
    },
  };
}
