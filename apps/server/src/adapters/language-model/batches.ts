import { sumBy } from 'es-toolkit';

import { SYSTEM_MESSAGE } from './instructions';
import type { Passage } from './passages';
import { ContextOverflowError, type LanguageModelServer } from './requestCompletion';
import { formatUserMessage, getPassageSizeBytes, type Query } from './userMessage';

/** A low estimate: English takes about 4 bytes a token, and Chinese about 3. */
const BYTES_PER_TOKEN = 3;

interface BatchStrategy<Result> {
  splitPassages(passages: Passage[], maxBatchBytes: number): Passage[][];
  requestBatch(batch: Passage[]): Promise<Result>;
}

/** Returns how many bytes of passages fit in one request beside `query`. */
export function getMaxBatchBytes(server: LanguageModelServer, query: Query): number {
  const fixedBytes = Buffer.byteLength(SYSTEM_MESSAGE + formatUserMessage(query, []));
  return server.maxInputTokens * BYTES_PER_TOKEN - fixedBytes;
}

/** Splits `passages` into consecutive batches. A batch has at least one passage. */
export function splitConsecutively(passages: Passage[], maxBatchBytes: number): Passage[][] {
  const batches: Passage[][] = [];
  let batchBytes = 0;
  for (const passage of passages) {
    const passageBytes = getPassageSizeBytes(passage);
    const batch = batches.at(-1);
    if (batch && batchBytes + passageBytes <= maxBatchBytes) {
      batch.push(passage);
      batchBytes += passageBytes;
    } else {
      batches.push([passage]);
      batchBytes = passageBytes;
    }
  }
  return batches;
}

/** Splits `passages` into overlapping batches, so that every two passages share a batch. */
export function splitPairwise(passages: Passage[], maxBatchBytes: number): Passage[][] {
  const batches = splitConsecutively(passages, maxBatchBytes);
  if (batches.length <= 1) return batches;
  const halves = splitConsecutively(passages, maxBatchBytes / 2);
  return halves.flatMap((firstHalf, index) =>
    halves.slice(index + 1).map(secondHalf => [...firstHalf, ...secondHalf])
  );
}

/** Returns one result for each batch. A batch that overflows the context is split again. */
export async function requestInBatches<Result>(
  passages: Passage[],
  maxBatchBytes: number,
  strategy: BatchStrategy<Result>
): Promise<Result[]> {
  const results: Result[] = [];
  for (const batch of strategy.splitPassages(passages, maxBatchBytes)) {
    try {
      results.push(await strategy.requestBatch(batch));
    } catch (error) {
      const halfBatchBytes = sumBy(batch, getPassageSizeBytes) / 2;
      const isSplittable = strategy.splitPassages(batch, halfBatchBytes).length > 1;
      if (!(error instanceof ContextOverflowError && isSplittable)) throw error;
      results.push(...(await requestInBatches(batch, halfBatchBytes, strategy)));
    }
  }
  return results;
}
