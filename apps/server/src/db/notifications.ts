import { EventEmitter } from 'node:events';

import pg from 'pg';

import type { Logger } from '../logger';

export const NOTIFICATION_CHANNEL = 'quotepin';

const RECONNECT_DELAY_MS = 1000;

interface WaitOptions {
  timeoutMs: number;
  signal: AbortSignal;
}

export interface NotificationListener {
  /**
   * Calls `loadValue` now and after each notification on `topic`, until it returns a value.
   * Returns undefined after `timeoutMs` or when `signal` aborts.
   */
  waitForValue<T>(
    topic: string,
    loadValue: () => Promise<T | undefined>,
    options: WaitOptions
  ): Promise<T | undefined>;
  stop(): Promise<void>;
}

/** Wakes the waiters on `topic` in every server process, once the caller's transaction commits. */
export async function publishNotification(
  client: pg.Pool | pg.PoolClient,
  topic: string
): Promise<void> {
  await client.query('select pg_notify($1, $2)', [NOTIFICATION_CHANNEL, topic]);
}

export async function startNotificationListener(
  databaseUrl: string,
  logger: Logger
): Promise<NotificationListener> {
  const topics = new EventEmitter().setMaxListeners(0);
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  async function connectClient(): Promise<void> {
    client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    client.on('notification', ({ payload = '' }) => topics.emit(payload));
    client.on('error', error => logger.warn({ error }, 'Notification connection lost'));
    client.once('end', scheduleReconnect);
    await client.connect();
    await client.query(`listen ${NOTIFICATION_CHANNEL}`);
    // PostgreSQL does not replay the notifications that were published while disconnected.
    for (const topic of topics.eventNames()) topics.emit(topic);
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => {
      connectClient().catch(async (error: unknown) => {
        logger.warn({ error }, 'Notification reconnect failed');
        await client.end();
      });
    }, RECONNECT_DELAY_MS).unref();
  }

  await connectClient();

  return {
    async waitForValue(topic, loadValue, { timeoutMs, signal }) {
      let isExpired = signal.aborted;
      let resolveWait: (() => void) | undefined;
      const endWait = (): void => resolveWait?.();
      const expireWait = (): void => {
        isExpired = true;
        endWait();
      };
      const timer = setTimeout(expireWait, timeoutMs);
      signal.addEventListener('abort', expireWait);
      topics.on(topic, endWait);
      try {
        do {
          // Created before the load, so that a notification during the load is not missed.
          const notified = new Promise<void>(resolve => (resolveWait = resolve));
          const value = await loadValue();
          if (value !== undefined || isExpired) return value;
          await notified;
        } while (!isExpired);
        return undefined;
      } finally {
        clearTimeout(timer);
        signal.removeEventListener('abort', expireWait);
        topics.off(topic, endWait);
      }
    },
    async stop() {
      clearTimeout(reconnectTimer);
      await client.off('end', scheduleReconnect).end();
    },
  };
}
