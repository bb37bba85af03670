import { type AnalysisResponse, analysisResponseSchema } from '@quotepin/contracts';
import { and, eq } from 'drizzle-orm';

import type { Database } from '../db/database';
import type { OwnerTransaction } from '../db/ownerTransaction';
import { analyses, type AnalysisRow, type CitationRow, citations } from '../db/tables/analyses';

export async function findAnalysis(
  database: Database,
  ownerId: string,
  analysisId: string
): Promise<AnalysisRow | undefined> {
  const [analysis] = await database
    .select()
    .from(analyses)
    .where(and(eq(analyses.id, analysisId), eq(analyses.ownerId, ownerId)));
  return analysis;
}

export async function updateAnalysis(
  { database, changeSequence }: OwnerTransaction,
  analysisId: string,
  changes: Partial<AnalysisRow>
): Promise<void> {
  await database
    .update(analyses)
    .set({ ...changes, changeSequence })
    .where(eq(analyses.id, analysisId));
}

export function listCitations(database: Database, analysisId: string): Promise<CitationRow[]> {
  return database
    .select()
    .from(citations)
    .where(eq(citations.analysisId, analysisId))
    .orderBy(citations.marker);
}

export async function createAnalysisResponse(
  database: Database,
  analysis: AnalysisRow
): Promise<AnalysisResponse> {
  return analysisResponseSchema.parse({
    analysis,
    citations: await listCitations(database, analysis.id),
  });
}
