import { once, setMaxListeners } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';

import { createApp } from './app';
import type { Dependencies } from './dependencies';
import type { App } from './http/openApi';
import { attachLiveServer } from './live/liveServer';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_SWEEP_MS = 50;
/** Longer than the idle timeout of common reverse proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** Long enough for the largest upload part on a weak signal. */
const REQUEST_TIMEOUT_MS = 20 * 60_000;

export interface RunningApi {
  url: string;
  /** Stops accepting connections and waits up to SHUTDOWN_TIMEOUT_MS for active requests. */
  stop(): Promise<void>;
}

/** `registerExtraRoutes` adds routes of the entry point's own, which require an access token. */
export async function startApi(
  dependencies: Dependencies,
  registerExtraRoutes?: (app: App, dependencies: Dependencies) => void
): Promise<RunningApi> {
  const { HOST, PORT } = dependencies.config;
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const app = createApp(dependencies, shutdown.signal);
  registerExtraRoutes?.(app, dependencies);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    getRequestListener(app.fetch)
  );
  const liveServer = attachLiveServer(server, dependencies);
  await once(server.listen(PORT, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const closed = once(server.close(), 'close');
      shutdown.abort();
      const sweepTimer = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
      const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([liveServer.stop(), closed]);
      clearInterval(sweepTimer);
      clearTimeout(timeoutTimer);
    },
  };
}
