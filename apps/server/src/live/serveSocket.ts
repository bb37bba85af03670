import { LIVE_HEARTBEAT_INTERVAL_MS, type LiveServerMessage } from '@quotepin/contracts';
import type { WebSocket } from 'ws';

import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { readClientMessages } from './clientMessages';
import { runLiveSession } from './runLiveSession';
import type { SocketRegistry } from './socketRegistry';

const START_TIMEOUT_MS = 10_000;
const PONG_TIMEOUT_MS = 60_000;
const MAX_UNSENT_BYTES = 1024 * 1024;
const CLOSE_CODES = { normal: 1000, policyViolation: 1008, internalError: 1011 };

function sendMessage(socket: WebSocket, message: LiveServerMessage): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(message));
}

/** Ends a socket that never starts, or whose peer is gone. A paused recording keeps its socket. */
function monitorLiveness(socket: WebSocket): void {
  const startTimer = setTimeout(() => socket.terminate(), START_TIMEOUT_MS);
  const pongTimer = setTimeout(() => socket.terminate(), PONG_TIMEOUT_MS);
  const heartbeatTimer = setInterval(() => {
    socket.ping();
    // The WebSocket API hides a ping from the app.
    sendMessage(socket, { type: 'heartbeat' });
  }, LIVE_HEARTBEAT_INTERVAL_MS);
  socket.once('message', () => clearTimeout(startTimer));
  socket.on('pong', () => pongTimer.refresh());
  socket.once('close', () => [startTimer, pongTimer, heartbeatTimer].forEach(clearTimeout));
}

/** Never rejects: a failure closes the socket with an `error` message. */
export async function serveSocket(
  dependencies: Dependencies,
  registry: SocketRegistry,
  socket: WebSocket
): Promise<void> {
  const controller = new AbortController();

  function closeWithError(error: unknown): void {
    if (socket.readyState !== socket.OPEN) return;
    const isRefusal = error instanceof ApiError;
    if (!isRefusal) dependencies.logger.error({ error }, 'Live transcription failed');
    const { code, message } = isRefusal
      ? error
      : new ApiError('internal_error', 'Live transcription failed');
    sendMessage(socket, { type: 'error', error: { code, message } });
    socket.close(isRefusal ? CLOSE_CODES.policyViolation : CLOSE_CODES.internalError, code);
    // A paused socket would never read the peer's close frame.
    socket.resume();
  }

  controller.signal.addEventListener('abort', () => closeWithError(controller.signal.reason));
  // After a protocol error, such as an oversized message, ws has already sent its close code.
  socket.on('error', () => controller.abort());
  socket.on('close', () => controller.abort());
  monitorLiveness(socket);

  try {
    await runLiveSession(dependencies, registry, {
      controller,
      messages: readClientMessages(socket, controller.signal),
      sendMessage: message => sendMessage(socket, message),
    });
    socket.close(CLOSE_CODES.normal);
    controller.abort();
  } catch (error) {
    controller.abort(error);
  }
}
