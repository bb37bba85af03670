import { contradictionKindSchema } from '@quotepin/contracts';
import { findLowConfidenceRanges } from '@quotepin/core';
import { isEqual, uniqBy, uniqWith, words } from 'es-toolkit';
import { z } from 'zod';

import type { AnalysisSegment, Claim, ClaimReference } from '../analyzer/transcriptAnalyzer';
import { getMaxBatchBytes, requestInBatches, splitPairwise } from './batches';
import {
  COMPARABLE_STATEMENT_INSTRUCTION,
  CONTRADICTION_INSTRUCTION,
  SYSTEM_MESSAGE,
} from './instructions';
import { convertModelClaim, createModelClaimSchema } from './modelClaims';
import { type Passage, selectCitedPassages } from './passages';
import { requestAllClaims } from './requestClaims';
import { type LanguageModelServer, requestCompletion } from './requestCompletion';
import { formatUserMessage } from './userMessage';

const STATEMENT_COUNT = 2;

/** Pairwise batches grow with the square of the input. Past this count it is filtered first. */
const MAX_UNFILTERED_BATCH_COUNT = 28;

const QUERY = { instruction: CONTRADICTION_INSTRUCTION };

function findSegment(batch: Passage[], segmentId: string): AnalysisSegment | undefined {
  return batch.find(passage => passage.segment.id === segmentId)?.segment;
}

/** Checked before duplicates are removed, so that a misquoted report cannot displace a valid one. */
function hasTwoStatements({ references }: Claim, batch: Passage[]): boolean {
  const validReferences = references.filter(({ segmentId, quote }) =>
    findSegment(batch, segmentId)?.text.includes(quote)
  );
  return uniqWith(validReferences, isEqual).length === STATEMENT_COUNT;
}

function listLowConfidenceWords({ segmentId, quote }: ClaimReference, batch: Passage[]): string[] {
  const segment = findSegment(batch, segmentId);
  if (!segment) return [];
  const quoteStart = segment.text.indexOf(quote);
  return findLowConfidenceRanges(segment)
    .filter(({ start, end }) => end > quoteStart && start < quoteStart + quote.length)
    .flatMap(({ start, end }) => words(segment.text.slice(start, end)));
}

/** Tests whether a word that only one of the quotes contains has low recognition confidence. */
function hasLowConfidenceDifference({ references }: Claim, batch: Passage[]): boolean {
  return references
    .flatMap(reference => listLowConfidenceWords(reference, batch))
    .some(word => references.some(({ quote }) => !words(quote).includes(word)));
}

async function requestBatchContradictions(
  server: LanguageModelServer,
  batch: Passage[],
  signal: AbortSignal
): Promise<Claim[]> {
  const userMessage = formatUserMessage(QUERY, batch);
  const claimSchema = createModelClaimSchema(batch);
  const contradictionSchema = claimSchema.extend({
    references: claimSchema.shape.references.length(STATEMENT_COUNT),
    kind: contradictionKindSchema,
  });
  const outputSchema = z.object({ claims: z.array(contradictionSchema) });
  const request = { systemMessage: SYSTEM_MESSAGE, userMessage, outputSchema };
  const { claims } = await requestCompletion(server, request, signal);
  return claims.flatMap(modelClaim => {
    const claim = convertModelClaim(modelClaim, batch);
    if (!hasTwoStatements(claim, batch)) return [];
    const hasLowConfidence = hasLowConfidenceDifference(claim, batch);
    return { ...claim, contradiction: { kind: modelClaim.kind, hasLowConfidence } };
  });
}

async function selectComparablePassages(
  server: LanguageModelServer,
  passages: Passage[],
  signal: AbortSignal
): Promise<Passage[]> {
  const query = { instruction: COMPARABLE_STATEMENT_INSTRUCTION };
  return selectCitedPassages(passages, await requestAllClaims(server, query, passages, signal));
}

function getContradictionKey({ contradiction, references }: Claim): string {
  return [contradiction?.kind, ...references.map(reference => reference.segmentId).sort()].join();
}

export async function requestContradictions(
  server: LanguageModelServer,
  passages: Passage[],
  signal: AbortSignal
): Promise<Claim[]> {
  const maxBatchBytes = getMaxBatchBytes(server, QUERY);
  const comparedPassages =
    splitPairwise(passages, maxBatchBytes).length > MAX_UNFILTERED_BATCH_COUNT
      ? await selectComparablePassages(server, passages, signal)
      : passages;
  const claimsByBatch = await requestInBatches(comparedPassages, maxBatchBytes, {
    splitPassages: splitPairwise,
    requestBatch: batch => requestBatchContradictions(server, batch, signal),
  });
  // The batches overlap, so several can report the same contradiction.
  return uniqBy(claimsByBatch.flat(), getContradictionKey);
}
