import { z } from 'zod';

import type { Claim } from '../analyzer/transcriptAnalyzer';
import { getMaxBatchBytes, requestInBatches, splitConsecutively } from './batches';
import { SYSTEM_MESSAGE } from './instructions';
import { convertModelClaim, createModelClaimSchema } from './modelClaims';
import { type Passage, selectCitedPassages } from './passages';
import { type LanguageModelServer, requestCompletion } from './requestCompletion';
import { formatUserMessage, type Query } from './userMessage';

/** A merge round runs only on this share of the previous input or less, which bounds the rounds. */
const MAX_MERGE_INPUT_SHARE = 0.75;

function requestClaimsByBatch(
  server: LanguageModelServer,
  query: Query,
  passages: Passage[],
  signal: AbortSignal
): Promise<Claim[][]> {
  return requestInBatches(passages, getMaxBatchBytes(server, query), {
    splitPassages: splitConsecutively,
    async requestBatch(batch) {
      const userMessage = formatUserMessage(query, batch);
      const outputSchema = z.object({ claims: z.array(createModelClaimSchema(batch)) });
      const request = { systemMessage: SYSTEM_MESSAGE, userMessage, outputSchema };
      const { claims } = await requestCompletion(server, request, signal);
      return claims.map(claim => convertModelClaim(claim, batch));
    },
  });
}

/** For a query that lists every match: concatenates the claims of all batches. */
export async function requestAllClaims(
  server: LanguageModelServer,
  query: Query,
  passages: Passage[],
  signal: AbortSignal
): Promise<Claim[]> {
  return (await requestClaimsByBatch(server, query, passages, signal)).flat();
}

/** For a query that selects a few claims: merges batches by repeating it on what they cite. */
export async function requestBestClaims(
  server: LanguageModelServer,
  query: Query,
  passages: Passage[],
  signal: AbortSignal
): Promise<Claim[]> {
  const claimsByBatch = await requestClaimsByBatch(server, query, passages, signal);
  const claims = claimsByBatch.flat();
  const citedPassages = selectCitedPassages(passages, claims);
  const needsMerge = claimsByBatch.filter(batchClaims => batchClaims.length > 0).length > 1;
  if (!needsMerge || citedPassages.length > passages.length * MAX_MERGE_INPUT_SHARE) return claims;
  return requestBestClaims(server, query, citedPassages, signal);
}
