import { availableParallelism } from 'node:os';

import { ApiError } from '../http/apiError';

export const MAX_SOCKETS_PER_USER = 3;
/** Each socket has an ffmpeg process, and with PocketSphinx a decoder process. */
const MAX_SOCKETS_PER_CORE = 8;

interface RegisteredSocket {
  ownerId: string;
  fileId: string;
  /** Aborting it closes the socket, and removes it from the registry. */
  controller: AbortController;
}

/** Bounds the authenticated sockets of one API process. */
export interface SocketRegistry {
  /** Throws `rate_limited` at a limit. */
  registerSocket(socket: RegisteredSocket): void;
}

export function createSocketRegistry(): SocketRegistry {
  const maxSocketCount = MAX_SOCKETS_PER_CORE * availableParallelism();
  const sockets = new Set<RegisteredSocket>();
  const listOwnerSockets = (ownerId: string): RegisteredSocket[] =>
    [...sockets].filter(socket => socket.ownerId === ownerId);

  return {
    registerSocket(socket) {
      const { ownerId, fileId, controller } = socket;
      controller.signal.throwIfAborted();
      // After a lost signal, the phone reconnects before the server notices the old socket's end.
      listOwnerSockets(ownerId)
        .find(other => other.fileId === fileId)
        ?.controller.abort(
          new ApiError('invalid_file_status', `A newer socket has file ${fileId}`)
        );
      if (listOwnerSockets(ownerId).length >= MAX_SOCKETS_PER_USER)
        throw new ApiError(
          'rate_limited',
          `The user already has ${MAX_SOCKETS_PER_USER} live sockets`
        );
      if (sockets.size >= maxSocketCount)
        throw new ApiError('rate_limited', `The server already has ${maxSocketCount} live sockets`);
      sockets.add(socket);
      controller.signal.addEventListener('abort', () => sockets.delete(socket));
    },
  };
}
