import { LIVE_PATH, type LiveServerMessage, type LiveStart } from '@quotepin/contracts';
import { getPrimaryLanguage } from '@quotepin/core';

import { runOwnerTransaction } from '../db/ownerTransaction';
import type { ProfileRow } from '../db/tables/profiles';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { authenticateRequest, type Session } from '../http/session';
import { recordAuditEvent } from '../organizations/auditLog';
import { type AdtsDecoder, startAdtsDecoder } from './adtsDecoder';
import { createAudioBacklog } from './audioBacklog';
import type { ClientMessages } from './clientMessages';
import { openLiveFile } from './liveDraft';
import type { SocketRegistry } from './socketRegistry';
import { transcribeLiveAudio } from './transcribeLiveAudio';
import { watchSession } from './watchSession';

export interface LiveConnection {
  messages: ClientMessages;
  /** Aborting it closes the socket with the reason as its error, and ends the socket's processes. */
  controller: AbortController;
  sendMessage(message: LiveServerMessage): void;
}

/** Returns the owner. */
function acceptFile(
  { database, speechRecognizer }: Dependencies,
  session: Session,
  file: LiveStart['file']
): Promise<ProfileRow> {
  if (!speechRecognizer.languages.includes(getPrimaryLanguage(file.language)))
    throw new ApiError(
      'invalid_request',
      `The speech engine does not have language ${file.language}`
    );
  return runOwnerTransaction(database, session.ownerId, async transaction => {
    await openLiveFile(transaction, file);
    await recordAuditEvent(transaction.database, session, {
      action: 'edit',
      operation: `GET ${LIVE_PATH}`,
      resourceIds: [file.id],
    });
    return transaction.owner;
  });
}

async function forwardAudio(messages: ClientMessages, decoder: AdtsDecoder): Promise<void> {
  for await (const message of messages) {
    if (message.type === 'start')
      throw new ApiError('invalid_request', 'The socket already had a start message');
    if (message.type === 'finish') return decoder.end();
    decoder.writeBytes(message.bytes);
  }
}

/** Serves one socket from its `start` message until the last words after its `finish` message. */
export async function runLiveSession(
  dependencies: Dependencies,
  registry: SocketRegistry,
  { messages, controller, sendMessage }: LiveConnection
): Promise<void> {
  const { signal } = controller;
  const abortSession = (error: unknown): void => controller.abort(error);

  const { value: start } = await messages.next();
  if (start?.type !== 'start')
    throw new ApiError('invalid_request', 'The first message must have type start');
  const { accessToken, file, startMs } = start;
  const session = await authenticateRequest(dependencies.database, `Bearer ${accessToken}`);
  const { ownerId } = session;
  registry.registerSocket({ ownerId, fileId: file.id, controller });
  const { vocabulary } = await acceptFile(dependencies, session, file);
  signal.throwIfAborted();

  const decoder = startAdtsDecoder(signal);
  const backlog = createAudioBacklog(decoder.readPcm(), startMs);
  const stream = dependencies.speechRecognizer.createRecognitionStream({
    language: file.language,
    vocabulary,
    signal,
  });
  watchSession(dependencies, session, signal).catch(abortSession);
  forwardAudio(messages, decoder).catch(abortSession);
  sendMessage({ type: 'ready' });
  await transcribeLiveAudio(dependencies, { ownerId, file, startMs, backlog, stream, sendMessage });
}
