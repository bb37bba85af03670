import type { Server } from 'node:http';

import { LIVE_PATH, MAX_LIVE_MESSAGE_BYTES } from '@quotepin/contracts';
import { WebSocketServer } from 'ws';

import type { Dependencies } from '../dependencies';
import { serveSocket } from './serveSocket';
import { createSocketRegistry } from './socketRegistry';

export interface LiveServer {
  /** Drops every socket, whose phone then reconnects, and waits for its last write. */
  stop(): Promise<void>;
}

export function attachLiveServer(server: Server, dependencies: Dependencies): LiveServer {
  const socketServer = new WebSocketServer({
    noServer: true,
    path: LIVE_PATH,
    maxPayload: MAX_LIVE_MESSAGE_BYTES,
  });
  const registry = createSocketRegistry();
  const activeSessions = new Set<Promise<void>>();

  server.on('upgrade', (request, connection, head) =>
    socketServer.handleUpgrade(request, connection, head, socket => {
      const session = serveSocket(dependencies, registry, socket);
      activeSessions.add(session);
      void session.then(() => activeSessions.delete(session));
    })
  );

  return {
    async stop() {
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await Promise.all(activeSessions);
    },
  };
}
