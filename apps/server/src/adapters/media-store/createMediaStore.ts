import { createDirectoryMediaStore } from './directoryMediaStore';
import type { MediaStore } from './mediaStore';
import { createS3Bucket } from './s3Bucket';
import { createS3MediaStore } from './s3MediaStore';
import type { MediaStoreSettings } from './settings';

export function createMediaStore(settings: MediaStoreSettings): MediaStore {
  return settings.S3_BUCKET
    ? createS3MediaStore(createS3Bucket(settings.S3_BUCKET, settings))
    : createDirectoryMediaStore(settings.MEDIA_DIRECTORY);
}
