import type { MediaFile } from '@quotepin/contracts';
import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLocalMedia, saveLocalMedia } from '../storage/fileQueries';
import type { SyncContext } from '../sync/syncContext';

export interface AudioDownloads {
  /** The received fraction of each active download, by file id. */
  progress: StoreApi<Record<string, number>>;
  /** Downloads the playback copy, unless that download is active already. */
  downloadAudio(file: MediaFile): Promise<void>;
  /** Deletes the playback copy, and the original if the server holds the same bytes. */
  removeAudio(file: MediaFile): Promise<void>;
}

export function createAudioDownloads({
  api,
  database,
  device: { fileSystem },
  storage,
}: SyncContext): AudioDownloads {
  const progress = createStore<Record<string, number>>(() => ({}));

  async function deleteAudio(
    fileId: string,
    column: 'localUri' | 'playbackUri',
    uri: string
  ): Promise<void> {
    await database.write(queries => saveLocalMedia(queries, fileId, { [column]: null }));
    await fileSystem.deletePath(storage.resolveUri(uri));
  }

  return {
    progress,

    async downloadAudio({ id, playbackSizeBytes }) {
      if (playbackSizeBytes === null || id in progress.getState()) return;
      progress.setState({ [id]: 0 });
      const playbackUri = `${id}.playback.m4a`;
      try {
        const temporaryPath = await storage.createCachePath(playbackUri);
        await api.downloadFile({
          path: `/files/${id}/playback`,
          localPath: temporaryPath,
          onProgress: receivedBytes =>
            progress.setState({ [id]: receivedBytes / playbackSizeBytes }),
        });
        await fileSystem.moveFile(temporaryPath, storage.resolveUri(playbackUri));
        await database.write(queries => saveLocalMedia(queries, id, { playbackUri }));
      } finally {
        progress.setState(omit(progress.getState(), [id]), true);
      }
    },

    async removeAudio({ id, sha256 }) {
      const { localUri, playbackUri } = await database.read(queries => getLocalMedia(queries, id));
      if (playbackUri) await deleteAudio(id, 'playbackUri', playbackUri);
      if (localUri && sha256 === (await fileSystem.hashFile(storage.resolveUri(localUri)))) {
        await deleteAudio(id, 'localUri', localUri);
      }
    },
  };
}
