import { createDirectoryMediaStore } from './directoryMediaStore';
import type { MediaStore } from './mediaStore';
import type { MediaStoreSettings } from './settings';

export function createMediaStore(settings: MediaStoreSettings): MediaStore {
  return createDirectoryMediaStore(settings.MEDIA_DIRECTORY);
}
