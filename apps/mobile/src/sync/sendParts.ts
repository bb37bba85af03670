const MAX_BATCH_SIZE = 4;
const MAX_FAST_BATCH_MS = 4000;

/**
 * Sends several parts at a time on a fast link, where round trips dominate. A weak signal gets one
 * at a time, so that a part can finish between two drops. No request outlives the returned promise.
 */
export async function sendParts<Part>(
  parts: Part[],
  sendPart: (part: Part) => Promise<void>
): Promise<void> {
  const unsentParts = [...parts];
  let batchSize = 1;
  while (unsentParts.length > 0) {
    const startTimeMs = Date.now();
    const results = await Promise.allSettled(unsentParts.splice(0, batchSize).map(sendPart));
    const failure = results.find(result => result.status === 'rejected');
    if (failure) throw failure.reason;
    batchSize = Date.now() - startTimeMs < MAX_FAST_BATCH_MS ? MAX_BATCH_SIZE : 1;
  }
}
