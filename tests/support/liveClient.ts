import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import {
  LIVE_PATH,
  type LiveSegment,
  type LiveServerMessage,
  type LiveStart,
} from '@quotepin/contracts';
import WebSocket from 'ws';

import { waitUntil } from './waitUntil';

export interface LiveClient {
  socket: WebSocket;
  messages: LiveServerMessage[];
  /** `errorCode` is that of the server's `error` message, if it sent one. */
  closed: Promise<{ closeCode: number; errorCode: string | undefined }>;
  /** Sends `finish`, waits for the socket to close, and returns all its final segments. */
  finish(): Promise<LiveSegment[]>;
}

export async function connectLiveClient(serverUrl: string): Promise<LiveClient> {
  const socket = new WebSocket(serverUrl.replace('http', 'ws') + LIVE_PATH);
  const messages: LiveServerMessage[] = [];
  socket.on('message', data => messages.push(JSON.parse(String(data))));
  const closed = once(socket, 'close').then(([closeCode]) => ({
    closeCode,
    errorCode: messages.find(message => message.type === 'error')?.error.code,
  }));
  await once(socket, 'open');
  return {
    socket,
    messages,
    closed,
    async finish() {
      socket.send(JSON.stringify({ type: 'finish' }));
      await closed;
      return messages.flatMap(message => (message.type === 'final' ? message.segments : []));
    },
  };
}

export function createStartMessage(
  accessToken: string,
  { fileId = randomUUID() as string, language = 'en', startMs = 0 } = {}
): LiveStart {
  return {
    type: 'start',
    accessToken,
    file: { id: fileId, title: 'Interview', language },
    startMs,
  };
}

/** Sends `start`, and waits for the server's answer. */
export async function startLiveClient(
  serverUrl: string,
  start: LiveStart
): Promise<LiveClient & { fileId: string }> {
  const client = await connectLiveClient(serverUrl);
  client.socket.send(JSON.stringify(start));
  await waitUntil(() => client.messages.some(message => message.type !== 'heartbeat'));
  return { ...client, fileId: start.file.id };
}
