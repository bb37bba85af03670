import { setTimeout as delay } from 'node:timers/promises';

import { noop } from 'es-toolkit';
import pg from 'pg';

import type { RecognitionStream, SpeechRecognizer } from '../speechRecognizer';

/** The schema lock has key 1. */
const UTTERANCE_LOCK_KEY = 2;
const LOCK_POLL_INTERVAL_MS = 100;
/** Keeps continuous live speech from starving files. */
const MAX_CHUNK_DELAY_MS = 30_000;

const LOCK_QUERY = `
  select from pg_locks
  where locktype = 'advisory' and objid = $1
    and database = (select oid from pg_database where datname = current_database())`;

async function waitForOpenUtterances(pool: pg.Pool, signal: AbortSignal): Promise<void> {
  const deadline = performance.now() + MAX_CHUNK_DELAY_MS;
  while (performance.now() < deadline) {
    const { rowCount } = await pool.query(LOCK_QUERY, [UTTERANCE_LOCK_KEY]);
    if (rowCount === 0) return;
    await delay(LOCK_POLL_INTERVAL_MS, undefined, { signal });
  }
}

function lockDuringUtterances(
  stream: RecognitionStream,
  pool: pg.Pool,
  signal: AbortSignal
): RecognitionStream {
  let isLocked = false;

  async function acquireLock(): Promise<void> {
    signal.throwIfAborted();
    if (isLocked) return;
    isLocked = true;
    await pool.query('select pg_advisory_lock_shared($1)', [UTTERANCE_LOCK_KEY]);
  }

  async function releaseLock(): Promise<void> {
    if (!isLocked) return;
    isLocked = false;
    // A lost connection has released its locks already.
    await pool.query('select pg_advisory_unlock_shared($1)', [UTTERANCE_LOCK_KEY]).catch(noop);
  }

  signal.addEventListener('abort', releaseLock);
  return {
    async continueUtterance(samples) {
      await acquireLock();
      return stream.continueUtterance(samples);
    },
    async finishUtterance(samples) {
      await acquireLock();
      return stream.finishUtterance(samples).finally(releaseLock);
    },
  };
}

/**
 * Holds file chunks back from a serial speech server while any process has an open live utterance.
 * An open utterance is a shared advisory lock, which PostgreSQL releases if its process dies.
 */
export function prioritizeLiveStreams(
  recognizer: SpeechRecognizer,
  databaseUrl: string
): SpeechRecognizer {
  // One permanent connection, because a lock belongs to the session that took it.
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: 1,
    idleTimeoutMillis: 0,
    keepAlive: true,
  });
  // The pool replaces a lost connection at the next query.
  pool.on('error', noop);

  return {
    ...recognizer,
    async recognizeChunk(samples, options) {
      await waitForOpenUtterances(pool, options.signal);
      return recognizer.recognizeChunk(samples, options);
    },
    createRecognitionStream: options =>
      lockDuringUtterances(recognizer.createRecognitionStream(options), pool, options.signal),
    async close() {
      await recognizer.close();
      await pool.end();
    },
  };
}
