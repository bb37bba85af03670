import { copyFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import type { FilePicker, PickedFile } from '../../apps/mobile/src/native/filePicker';

export interface SimulatedFilePicker extends FilePicker {
  /** Sets the file that the next picker returns. Without one, the picker is cancelled. */
  selectFile(path: string, fields?: Partial<PickedFile>): Promise<void>;
}

export function createSimulatedFilePicker(): SimulatedFilePicker {
  const selectedFiles: PickedFile[] = [];
  const takeSelectedFile = async (): Promise<PickedFile | null> => selectedFiles.shift() ?? null;
  return {
    pickMediaDocument: takeSelectedFile,
    pickLibraryVideo: takeSelectedFile,
    pickSubtitleDocument: takeSelectedFile,
    async selectFile(path, fields) {
      const { size: sizeBytes } = await stat(path);
      selectedFiles.push({
        name: basename(path),
        mimeType: null,
        sizeBytes,
        durationSec: null,
        copyTo: destinationPath => copyFile(path, destinationPath),
        ...fields,
      });
    },
  };
}
