import { onTestFinished } from 'vitest';

import { seedReadyFile, type Turn } from './seedReadyFile';
import { startTestServer } from './testServer';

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
      const response = await client.runAnalysis({ mode: 'summary', fileIds: [file.id] });
      return { ...response, client, segments };
    },
  };
}
