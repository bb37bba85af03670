import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import RNFS from 'react-native-fs';

import { withFileSlice } from './fileSliceAdapter';
import type { FileSystem } from './fileSystem';
import { encodePath } from './fileUri';

/** On Android, `readFile`, `writeFile` and `copyFile` parse a path as a URI. Other calls do not. */
function getStreamPath(path: string): string {
  return Platform.OS === 'android' ? encodePath(path) : path;
}

async function deletePath(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    // Android's error for a missing path has no code.
    if (await RNFS.exists(path)) throw error;
  }
}

/** iOS refuses to overwrite a file. A missing source rejects before anything is deleted. */
async function clearDestination(sourcePath: string, destinationPath: string): Promise<void> {
  await RNFS.stat(sourcePath);
  await deletePath(destinationPath);
}

export function createFileSystem(): FileSystem {
  return {
    documentDirectory: RNFS.DocumentDirectoryPath,
    cacheDirectory: RNFS.CachesDirectoryPath,
    createDirectory: path => RNFS.mkdir(path),
    getFileSize: async path => ((await RNFS.exists(path)) ? (await RNFS.stat(path)).size : null),
    getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
    // On iOS, react-native-fs loads the whole file to hash it.
    hashFile: path => BlobUtil.fs.hash(path, 'sha256'),
    readRange: (path, offsetBytes, sizeBytes) =>
      withFileSlice({ path, offsetBytes, sizeBytes }, async slicePath =>
        toByteArray(await RNFS.readFile(getStreamPath(slicePath), 'base64'))
      ),
    readText: path => RNFS.readFile(getStreamPath(path), 'utf8'),
    writeFile: (path, content, encoding) => RNFS.writeFile(getStreamPath(path), content, encoding),
    async copyFile(sourcePath, destinationPath) {
      await clearDestination(sourcePath, destinationPath);
      await RNFS.copyFile(getStreamPath(sourcePath), getStreamPath(destinationPath));
    },
    async moveFile(sourcePath, destinationPath) {
      await clearDestination(sourcePath, destinationPath);
      await RNFS.moveFile(sourcePath, destinationPath);
    },
    deletePath,
  };
}
