import { and, arrayContains, eq } from 'drizzle-orm';
import { without } from 'es-toolkit';

import type { OwnerTransaction } from '../db/ownerTransaction';
import { analyses, type AnalysisRow, citations } from '../db/tables/analyses';
import { deleteOwnedRow } from '../http/ownedRows';
import { listCitations, updateAnalysis } from './analysisRows';
import { formatResultText } from './formatResultText';

/** Keeps only the claims that rest wholly on other files. A summary's headings quote the files, so they go too. */
async function removeFileFromResult(
  transaction: OwnerTransaction,
  analysis: AnalysisRow,
  fileId: string
): Promise<void> {
  const citationRows = await listCitations(transaction.database, analysis.id);
  const purgedMarkers = citationRows
    .filter(citation => citation.fileId === fileId)
    .map(citation => citation.marker);
  const sections = analysis.sections
    .map(({ heading, claims }) => ({
      heading: analysis.mode === 'summary' ? null : heading,
      claims: claims.filter(
        ({ markers }) =>
          markers.length > 0 && !markers.some(marker => purgedMarkers.includes(marker))
      ),
    }))
    .filter(section => section.claims.length > 0);

  const keptMarkers = sections.flatMap(section => section.claims).flatMap(claim => claim.markers);
  for (const { id, marker } of citationRows) {
    if (!keptMarkers.includes(marker))
      await deleteOwnedRow(transaction, 'citations', citations, id);
  }
  await updateAnalysis(transaction, analysis.id, {
    fileIds: without(analysis.fileIds, fileId),
    sections,
    resultText: analysis.status === 'done' ? formatResultText({ ...analysis, sections }) : '',
    hasPurgedSource: true,
  });
}

/** Removes every quote and claim that derives from `fileId` from the owner's analyses. */
export async function removeFileFromAnalyses(
  transaction: OwnerTransaction,
  fileId: string
): Promise<void> {
  const affectedAnalyses = await transaction.database
    .select()
    .from(analyses)
    .where(
      and(eq(analyses.ownerId, transaction.owner.id), arrayContains(analyses.fileIds, [fileId]))
    );
  for (const analysis of affectedAnalyses) {
    if (analysis.fileIds.length > 1) await removeFileFromResult(transaction, analysis, fileId);
    else await deleteOwnedRow(transaction, 'analyses', analyses, analysis.id);
  }
}
