import { on } from 'node:events';

import { type LiveClientMessage, liveClientMessageSchema } from '@quotepin/contracts';
import type { WebSocket } from 'ws';

import { parseJson } from '../adapters/serviceRequest';
import { ApiError } from '../http/apiError';

export type ClientMessages = AsyncGenerator<
  LiveClientMessage | { type: 'audio'; bytes: Buffer },
  void
>;

/** Yields the socket's validated messages. Throws for an invalid one, and when `signal` aborts. */
export async function* readClientMessages(socket: WebSocket, signal: AbortSignal): ClientMessages {
  // The high-water mark pauses the socket, so unread messages do not accumulate.
  const events = on(socket, 'message', { signal, highWaterMark: 1 }) as AsyncIterable<
    [Buffer, boolean]
  >;
  for await (const [bytes, isBinary] of events) {
    const message = isBinary
      ? ({ type: 'audio', bytes } as const)
      : parseJson(liveClientMessageSchema, bytes.toString());
    if (!message)
      throw new ApiError(
        'invalid_request',
        'A text message is not a valid start or finish message'
      );
    yield message;
  }
}
