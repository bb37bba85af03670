import type {
  FileSearchRequest,
  SearchHitPage,
  SearchRequest,
  SearchResponse,
} from '@quotepin/contracts';
import { union } from 'es-toolkit';

import { fetchFileHits, fetchSearchResults } from '../api/searchApi';
import type { Session } from '../session/openSession';
import { isOnline } from '../sync/startSync';
import { searchLocalFile, searchLocalLibrary } from './localSearch';
import { mergeSearchResponses } from './mergeSearchResponses';

export interface SearchPage extends SearchResponse {
  /** The server did not answer, so the page covers only what this device has pulled. */
  isLocalOnly: boolean;
}

function listUnsentFileIds({ queue }: Session): string[] {
  return queue.items.getState().map(item => item.orderingKey);
}

/** Returns null when the device is offline or the request fails. */
async function fetchIfOnline<T>(
  { status }: Session,
  fetchPage: () => Promise<T>
): Promise<T | null> {
  return isOnline(status.getState()) ? fetchPage().catch(() => null) : null;
}

/** Searches on the server, and locally in the files of which this device has a newer state. */
export async function searchLibrary(session: Session, request: SearchRequest): Promise<SearchPage> {
  const { api, database } = session;
  const earlierUnsentFileIds = listUnsentFileIds(session);
  const serverResponse = await fetchIfOnline(session, () => fetchSearchResults(api, request));
  if (!serverResponse) {
    const response = await database.read(queries => searchLocalLibrary(queries, request));
    return { ...response, isLocalOnly: true };
  }

  // The response can also lack a change that was sent while the request was active.
  const fileIds = union(earlierUnsentFileIds, listUnsentFileIds(session));
  const localResponse = await database.read(queries =>
    searchLocalLibrary(queries, request, fileIds)
  );
  const results = serverResponse.results.filter(result => !fileIds.includes(result.fileId));
  return {
    ...mergeSearchResponses([{ ...serverResponse, results }, localResponse]),
    isLocalOnly: false,
  };
}

export async function searchFile(
  session: Session,
  fileId: string,
  request: FileSearchRequest
): Promise<SearchHitPage> {
  const serverPage = listUnsentFileIds(session).includes(fileId)
    ? null
    : await fetchIfOnline(session, () => fetchFileHits(session.api, fileId, request));
  return serverPage ?? session.database.read(queries => searchLocalFile(queries, fileId, request));
}
