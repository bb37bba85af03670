import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Calls `loadValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<T>(
  loadValue: () => T | Promise<T>,
  timeoutMs = 90_000
): Promise<Exclude<T, false | null | undefined>> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    const value = await loadValue();
    if (value) return value as Exclude<T, false | null | undefined>;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition was not met within ${timeoutMs} ms: ${loadValue.toString()}`);
}
