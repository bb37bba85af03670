import type { CreateAnalysisRequest } from '@quotepin/contracts';
import {
  countCharacters,
  findScopeError,
  MAX_SCOPE_CHARACTER_COUNT,
  MAX_SCOPE_FILE_COUNT,
  type ScopeError,
} from '@quotepin/core';
import { uniq } from 'es-toolkit';

import { runOwnerTransaction } from '../db/ownerTransaction';
import { analyses, type AnalysisRow } from '../db/tables/analyses';
import type { Dependencies } from '../dependencies';
import { getFile } from '../files/fileRows';
import { ApiError } from '../http/apiError';
import { refuseDeletedId, requireRow } from '../http/ownedRows';
import { runAnalysisJob } from '../jobs/analysisJobs';
import { getTemplate } from '../templates/templateRows';
import { reserveAnalysisRun } from '../usage/usageLedger';
import { findAnalysis } from './analysisRows';
import { loadScope } from './loadScope';

type Scope = Pick<AnalysisRow, 'ownerId' | 'mode' | 'fileIds' | 'topic'>;

const SCOPE_ERROR_MESSAGES: Record<ScopeError, string> = {
  too_few_files: 'Select at least 2 files',
  too_many_files: `fileIds exceeds the limit of ${MAX_SCOPE_FILE_COUNT} files`,
  scope_too_large: `The scope exceeds ${MAX_SCOPE_CHARACTER_COUNT} characters; remove files or set topic`,
};

/** A language model reads a long scope in many slow requests. */
const LANGUAGE_MODEL_TIMEOUT_SEC = 3600;

function checkScopeLimits({ mode, fileIds }: Scope, characterCount: number): void {
  const scopeError = findScopeError(mode, fileIds.length, characterCount);
  if (scopeError) throw new ApiError(scopeError, SCOPE_ERROR_MESSAGES[scopeError]);
}

async function checkScope(
  { database, transcriptAnalyzer }: Dependencies,
  scope: Scope
): Promise<void> {
  checkScopeLimits(scope, 0);
  const files = await Promise.all(
    scope.fileIds.map(fileId => getFile(database, scope.ownerId, fileId))
  );
  for (const { id, deletedAt, transcriptId, language } of files) {
    if (deletedAt) throw new ApiError('not_found', `File ${id} is in the trash`);
    if (!transcriptId) throw new ApiError('transcript_not_ready', `File ${id} has no transcript`);
    if (!transcriptAnalyzer.supportsLanguage(language)) {
      throw new ApiError(
        'unsupported_analysis_language',
        `The ${transcriptAnalyzer.name} analyzer does not support the language ${language}`
      );
    }
  }
  if (files.length === 1) return;
  const documents = await loadScope(database, files, scope.topic);
  checkScopeLimits(scope, countCharacters(documents.flatMap(document => document.segments)));
}

/** Charges one run and enqueues the analysis. A repeated request returns the existing analysis. */
export async function createAnalysis(
  dependencies: Dependencies,
  ownerId: string,
  request: CreateAnalysisRequest
): Promise<AnalysisRow> {
  const { config, database, jobQueue } = dependencies;
  const { id, mode, templateId } = request;
  const existingAnalysis = await findAnalysis(database, ownerId, id);
  if (existingAnalysis) return existingAnalysis;

  const scope = { ownerId, mode, fileIds: uniq(request.fileIds), topic: request.topic ?? '' };
  await checkScope(dependencies, scope);
  const template =
    mode === 'template' && templateId
      ? await getTemplate(database, ownerId, templateId)
      : undefined;

  return runOwnerTransaction(database, ownerId, async transaction => {
    await refuseDeletedId(transaction, id);
    const [analysis] = await transaction.database
      .insert(analyses)
      .values({
        ...scope,
        id,
        changeSequence: transaction.changeSequence,
        prompt: request.prompt || (template?.prompt ?? ''),
        templateId: template?.id,
        templateName: template?.name,
        templateSections: template?.sections,
      })
      .onConflictDoNothing()
      .returning();
    // The id belongs to a concurrent request, or to another user.
    if (!analysis)
      return requireRow(await findAnalysis(transaction.database, ownerId, id), 'analyses', id);

    if (!(await reserveAnalysisRun(transaction, id)))
      throw new ApiError(
        'analysis_runs_exhausted',
        'The plan has no analysis runs left this month'
      );
    const timeoutSec = config.LLM_SERVER_URL ? LANGUAGE_MODEL_TIMEOUT_SEC : undefined;
    await jobQueue.enqueueJob(
      transaction,
      runAnalysisJob,
      { ownerId, analysisId: id },
      { timeoutSec }
    );
    return analysis;
  });
}
