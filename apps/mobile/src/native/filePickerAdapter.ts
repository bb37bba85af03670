import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';

import type { FilePicker, PickedFile } from './filePicker';
import type { FileSystem } from './fileSystem';
import { parseFileUri } from './fileUri';

const IMAGE_PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

async function copyDocument(
  fileSystem: FileSystem,
  uri: string,
  destinationPath: string
): Promise<void> {
  // A failed copy leaves a partial file at an unreported path, which the system can clear only
  // from the cache directory.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);

  const copyPath = parseFileUri(copy.localUri);
  try {
    await fileSystem.moveFile(copyPath, destinationPath);
  } finally {
    // The library creates one directory for each call.
    await fileSystem.deletePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}

async function pickDocument(fileSystem: FileSystem, type: string[]): Promise<PickedFile | null> {
  try {
    const [file] = await pick({ type });
    return {
      name: file.name,
      mimeType: file.type,
      sizeBytes: file.size,
      durationSec: null,
      copyTo: destinationPath => copyDocument(fileSystem, file.uri, destinationPath),
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** On Android, image-picker copies a video to the cache three times and reports one copy. */
async function deleteDuplicateVideos(fileSystem: FileSystem, videoPath: string): Promise<void> {
  for (const { name, path } of await RNFS.readDir(fileSystem.cacheDirectory)) {
    if (name.startsWith(IMAGE_PICKER_FILE_PREFIX) && !videoPath.endsWith(name)) {
      await fileSystem.deletePath(path);
    }
  }
}

async function pickLibraryVideo(fileSystem: FileSystem): Promise<PickedFile | null> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'video',
    // The default mode lets iOS transcode the video.
    assetRepresentationMode: 'current',
  });
  if (didCancel) return null;
  const video = assets?.[0];
  if (!video?.uri) throw new Error(`launchImageLibrary failed with errorCode ${errorCode}`);

  const videoPath = parseFileUri(video.uri);
  await deleteDuplicateVideos(fileSystem, videoPath);
  return {
    name: video.fileName ?? null,
    mimeType: video.type ?? null,
    // Android reports 0 for a size or duration that it cannot read.
    sizeBytes: video.fileSize || null,
    durationSec: video.duration || null,
    copyTo: destinationPath => fileSystem.moveFile(videoPath, destinationPath),
  };
}

export function createFilePicker(fileSystem: FileSystem): FilePicker {
  return {
    pickMediaDocument: () => pickDocument(fileSystem, [types.audio, types.video]),
    pickLibraryVideo: () => pickLibraryVideo(fileSystem),
    // Providers report no consistent type for SRT and VTT files.
    pickSubtitleDocument: () => pickDocument(fileSystem, [types.allFiles]),
  };
}
