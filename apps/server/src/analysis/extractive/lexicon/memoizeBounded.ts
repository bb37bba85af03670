const MAX_CACHE_SIZE = 20_000;

/**
 * Caches `compute` across analyses, which mostly use the same words. The cache is emptied when it
 * is full, so that its memory is bounded.
 */
export function memoizeBounded<Input, Result>(
  compute: (input: Input) => Result,
  getKey: (input: Input) => string = String
): (input: Input) => Result {
  const cache = new Map<string, Result>();
  return input => {
    const key = getKey(input);
    const cachedResult = cache.get(key);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= MAX_CACHE_SIZE) cache.clear();
    const result = compute(input);
    cache.set(key, result);
    return result;
  };
}
