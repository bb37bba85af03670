import { arrayBuffer } from 'node:stream/consumers';

import { getFilePrefix } from '../adapters/media-store/mediaKeys';
import type { MediaStore } from '../adapters/media-store/mediaStore';
import type { ChunkRow } from '../db/tables/transcriptionRuns';
import type { RunPayload } from '../jobs/transcriptionJobs';

export function getRunPrefix({ ownerId, fileId, runId }: RunPayload): string {
  return `${getFilePrefix({ ownerId, id: fileId })}${runId}/`;
}

/** One object holds the PCM of all the run's chunks, and each job reads its own byte range. */
export function getChunkAudioKey(payload: RunPayload): string {
  return `${getRunPrefix(payload)}chunks.pcm`;
}

export async function readChunkSamples(
  mediaStore: MediaStore,
  payload: RunPayload,
  { offsetBytes, sizeBytes }: ChunkRow
): Promise<Int16Array> {
  const range = { start: offsetBytes, end: offsetBytes + sizeBytes - 1 };
  return new Int16Array(
    await arrayBuffer(await mediaStore.readObject(getChunkAudioKey(payload), range))
  );
}
