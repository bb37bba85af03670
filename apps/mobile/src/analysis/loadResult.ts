import type { Analysis, Citation, MediaFile } from '@quotepin/contracts';
import { locateCitation } from '@quotepin/core';
import { and, eq, gte, inArray, lte } from 'drizzle-orm';

import type { PassageTarget } from '../navigation/routes';
import type { Queries } from '../storage/localDatabase';
import { analyses, citations, files, segments } from '../storage/schema';

/** A citation as it stands in the file's current transcript. */
export interface Source extends Pick<Citation, 'marker' | 'fileId' | 'quote' | 'speaker'> {
  title: string;
  /** Has no `highlight` when the passage has changed. The audio still plays from `startMs`. */
  target: PassageTarget;
}

export interface AnalysisResult {
  analysis: Analysis;
  files: MediaFile[];
  sources: Source[];
}

async function loadSource(queries: Queries, citation: Citation, file: MediaFile): Promise<Source> {
  const nearbySegments = await queries
    .select()
    .from(segments)
    .where(
      and(
        eq(segments.transcriptId, file.transcriptId ?? ''),
        lte(segments.startMs, citation.endMs),
        gte(segments.endMs, citation.startMs)
      )
    );
  const location = locateCitation(citation, nearbySegments);
  const { speaker, startMs } = location?.segment ?? citation;
  const highlight = location && { segmentId: location.segment.id, ranges: [location.range] };
  return {
    marker: citation.marker,
    quote: citation.quote,
    fileId: file.id,
    title: file.title,
    speaker,
    target: { startMs, highlight },
  };
}

export async function loadResult(
  queries: Queries,
  analysisId: string
): Promise<AnalysisResult | null> {
  const analysis = await queries.select().from(analyses).where(eq(analyses.id, analysisId)).get();
  if (!analysis) return null;
  const scopeFiles = await queries
    .select()
    .from(files)
    .where(inArray(files.id, analysis.fileIds))
    .orderBy(files.createdAt);
  const citationRows = await queries
    .select()
    .from(citations)
    .where(eq(citations.analysisId, analysisId))
    .orderBy(citations.marker);

  const sources: Source[] = [];
  for (const citation of citationRows) {
    const file = scopeFiles.find(({ id }) => id === citation.fileId);
    if (file) sources.push(await loadSource(queries, citation, file));
  }
  return { analysis, files: scopeFiles, sources };
}
