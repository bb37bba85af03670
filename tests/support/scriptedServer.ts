import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { serve } from '@hono/node-server';

export type ScriptedResponder = (
  request: Request,
  requestIndex: number
) => Response | Promise<Response>;

export interface ScriptedServer {
  url: string;
  /** Every request so far, each with an unread body. */
  requests: Request[];
  stop(): Promise<void>;
}

/** A responder that stalls until the client disconnects. */
export function stallResponse(): Promise<Response> {
  return new Promise(() => {});
}

/** Starts an HTTP server on a free loopback port that answers with `createResponse`. */
export async function startScriptedServer(
  createResponse: ScriptedResponder
): Promise<ScriptedServer> {
  const requests: Request[] = [];
  const server = serve({
    hostname: '127.0.0.1',
    port: 0,
    overrideGlobalObjects: false,
    async fetch(request) {
      const { url, method, headers } = request;
      const body = request.body && (await request.arrayBuffer());
      const copyRequest = (): Request => new Request(url, { method, headers, body });
      requests.push(copyRequest());
      return createResponse(copyRequest(), requests.length - 1);
    },
  }) as Server;
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
