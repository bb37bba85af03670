import { chunk, sumBy } from 'es-toolkit';

import type { AnalysisTask } from '../adapters/analyzer/transcriptAnalyzer';
import { runOwnerTransaction } from '../db/ownerTransaction';
import { INSERT_BATCH_SIZE } from '../db/syncRecords';
import { type AnalysisRow, citations } from '../db/tables/analyses';
import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import type { AnalysisPayload } from '../jobs/payloads';
import { LoggableError } from '../logger';
import { refundAnalysisRun } from '../usage/usageLedger';
import { findAnalysis, updateAnalysis } from './analysisRows';
import { formatResultText } from './formatResultText';
import { loadScope } from './loadScope';
import { validateCitations } from './validateCitations';

function createTask({ mode, prompt, templateSections }: AnalysisRow): AnalysisTask {
  if (mode === 'template') return { mode, prompt, sections: templateSections };
  return mode === 'question' ? { mode, prompt } : { mode };
}

export async function runAnalysis(
  { database, transcriptAnalyzer }: Dependencies,
  { ownerId, analysisId }: AnalysisPayload,
  signal: AbortSignal
): Promise<void> {
  const analysis = await findAnalysis(database, ownerId, analysisId);
  if (analysis?.status !== 'pending') return;

  const files = await Promise.all(
    analysis.fileIds.map(fileId => getFile(database, ownerId, fileId))
  );
  const documents = await loadScope(database, files, analysis.topic);
  const claimSections = await transcriptAnalyzer.analyzeDocuments(
    createTask(analysis),
    documents,
    signal
  );
  const { sections, citations: newCitations } = validateCitations(claimSections, documents);
  const coverage = {
    analyzer: transcriptAnalyzer.name,
    contradictionKinds:
      analysis.mode === 'contradictions' ? transcriptAnalyzer.contradictionKinds : [],
    segmentCount: sumBy(documents, document => document.segments.length),
    totalSegmentCount: sumBy(documents, document => document.totalSegmentCount),
  };

  await runOwnerTransaction(database, ownerId, async transaction => {
    const currentAnalysis = await findAnalysis(transaction.database, ownerId, analysisId);
    if (currentAnalysis?.status !== 'pending') return;
    // The retry analyses the remaining files, so no text of the purged one is stored.
    if (currentAnalysis.fileIds.length < files.length)
      throw new LoggableError('A file was purged during the analysis');

    const { changeSequence } = transaction;
    for (const batch of chunk(newCitations, INSERT_BATCH_SIZE)) {
      await transaction.database
        .insert(citations)
        .values(batch.map(citation => ({ ...citation, analysisId, ownerId, changeSequence })));
    }
    const resultText = formatResultText({ mode: analysis.mode, sections, coverage });
    await updateAnalysis(transaction, analysisId, {
      status: 'done',
      sections,
      coverage,
      resultText,
    });
  });
}

/** A failed analysis uses no run. */
export async function failAnalysis(
  { database }: Dependencies,
  { ownerId, analysisId }: AnalysisPayload
): Promise<void> {
  await runOwnerTransaction(database, ownerId, async transaction => {
    const analysis = await findAnalysis(transaction.database, ownerId, analysisId);
    if (analysis?.status !== 'pending') return;
    await updateAnalysis(transaction, analysisId, { status: 'failed' });
    await refundAnalysisRun(transaction, analysisId);
  });
}
