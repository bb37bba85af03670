import { getTableName } from 'drizzle-orm';
import { Semaphore } from 'es-toolkit';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { DatabasePool } from '../db/database';
import { rateLimits } from '../db/tables/credentials';
import { ApiError } from '../http/apiError';
import { hashToken } from '../http/session';

export const RATE_LIMITS = {
  wrongPassword: { perEmail: 10, perAddress: 300, windowSec: 15 * 60 },
  wrongCode: { perEmail: 5, perAddress: 300, windowSec: 15 * 60 },
  codeRequest: { perEmail: 5, perAddress: 500, windowSec: 60 * 60 },
};

/**
 * A running attempt counts until it succeeds. Running fewer at a time than any limit allows keeps
 * parallel successes from reaching it. Node's thread pool hashes this many passwords at a time.
 */
const MAX_RUNNING_ATTEMPT_COUNT = 4;

interface RateLimitKeys {
  email: string;
  /** The client's network address. */
  address: string;
}

/** Each method throws `rate_limited` when the email or the address is over its limit. */
interface RateLimiter {
  countRequest(keys: RateLimitKeys): Promise<void>;
  /** Counts before `runAttempt` and refunds a success, so parallel requests gain no attempts. */
  countFailure<T>(keys: RateLimitKeys, runAttempt: () => Promise<T>): Promise<T>;
}

function throwRateLimitError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const delaySec = Math.ceil(rejection.msBeforeNext / 1000);
  throw new ApiError('rate_limited', `Too many attempts; retry in ${delaySec} s`);
}

/** The counters are in PostgreSQL, shared by every process. Keys are stored as hashes. */
export function createRateLimiter(
  database: DatabasePool,
  name: keyof typeof RATE_LIMITS
): RateLimiter {
  const { perEmail, perAddress, windowSec } = RATE_LIMITS[name];
  const createCounter = (scope: keyof RateLimitKeys, points: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      tableName: getTableName(rateLimits),
      tableCreated: true,
      keyPrefix: `${name}:${scope}`,
      points,
      duration: windowSec,
    });
  const emailCounter = createCounter('email', perEmail);
  const addressCounter = createCounter('address', perAddress);
  const runningAttempts = new Semaphore(MAX_RUNNING_ATTEMPT_COUNT);

  async function countRequest({ email, address }: RateLimitKeys): Promise<void> {
    // The email comes first, so that retries on one blocked email do not block a shared address.
    await emailCounter.consume(hashToken(email)).catch(throwRateLimitError);
    await addressCounter.consume(hashToken(address)).catch(throwRateLimitError);
  }

  return {
    countRequest,
    async countFailure(keys, runAttempt) {
      await runningAttempts.acquire();
      try {
        await countRequest(keys);
        const result = await runAttempt();
        await Promise.all([
          emailCounter.reward(hashToken(keys.email)),
          addressCounter.reward(hashToken(keys.address)),
        ]);
        return result;
      } finally {
        runningAttempts.release();
      }
    },
  };
}
