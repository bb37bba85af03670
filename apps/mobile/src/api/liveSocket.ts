import {
  LIVE_HEARTBEAT_INTERVAL_MS,
  LIVE_PATH,
  type LiveClientMessage,
  type LiveServerMessage,
  liveServerMessageSchema,
  type LiveStart,
} from '@quotepin/contracts';
import { attempt, debounce } from 'es-toolkit';

import { AppError } from '../appError';
import type { Device } from '../native/device';
import type { ApiClient } from './apiClient';

/** A lost signal often closes nothing, so a socket without messages counts as closed. */
const MESSAGE_TIMEOUT_MS = 4 * LIVE_HEARTBEAT_INTERVAL_MS;

export interface LiveSocket {
  /** Resolves when the socket closes, with the server's error or else `network_unavailable`. */
  closed: Promise<AppError>;
  isOpen(): boolean;
  sendAudio(bytes: Uint8Array): void;
  /** Asks the server to send its last words and close the socket. */
  finish(): void;
}

interface LiveSocketOptions extends Pick<LiveStart, 'file' | 'startMs'> {
  onMessage(message: LiveServerMessage): void;
}

function connectSocket(
  socket: WebSocket,
  accessToken: string,
  { onMessage, ...start }: LiveSocketOptions
): Promise<LiveSocket> {
  let isClosed = false;

  function sendData(data: string | Uint8Array): void {
    if (!isClosed) socket.send(data);
  }
  const sendMessage = (message: LiveClientMessage): void => sendData(JSON.stringify(message));

  return new Promise((resolveReady, rejectReady) => {
    const closed = new Promise<AppError>(resolveClosed => {
      const restartTimeout = debounce(() => closeSocket(), MESSAGE_TIMEOUT_MS);

      function closeSocket(error = new AppError('network_unavailable')): void {
        isClosed = true;
        restartTimeout.cancel();
        socket.close();
        resolveClosed(error);
      }

      function handleMessage(text: string): void {
        if (isClosed) return;
        restartTimeout();
        // A message type from a newer server is ignored.
        const [, message] = attempt(() => liveServerMessageSchema.parse(JSON.parse(text)));
        if (message?.type === 'error')
          closeSocket(new AppError(message.error.code, message.error.message));
        else if (message?.type === 'ready') resolveReady(liveSocket);
        else if (message) onMessage(message);
      }

      socket.onopen = () => sendMessage({ type: 'start', accessToken, ...start });
      socket.onmessage = event => handleMessage(String(event.data));
      socket.onclose = () => closeSocket();
      restartTimeout();
    });
    const liveSocket: LiveSocket = {
      closed,
      isOpen: () => !isClosed,
      sendAudio: sendData,
      finish: () => sendMessage({ type: 'finish' }),
    };
    void closed.then(rejectReady);
  });
}

/** Resolves once the server is ready for audio. Rejects with an AppError. */
export function openLiveSocket(
  api: ApiClient,
  device: Device,
  options: LiveSocketOptions
): Promise<LiveSocket> {
  const url = api.serverUrl.replace(/^http/, 'ws') + LIVE_PATH;
  return api.runAuthorized(accessToken =>
    connectSocket(device.createWebSocket(url), accessToken, options)
  );
}
