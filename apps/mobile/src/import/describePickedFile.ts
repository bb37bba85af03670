import { MAX_TITLE_LENGTH, type MediaFile } from '@quotepin/contracts';

import { AppError } from '../appError';
import type { PickedFile } from '../native/filePicker';

const AUDIO_EXTENSIONS =
  '3ga aac ac3 aif aiff amr caf ds2 dss flac m4a m4b mka mp2 mp3 oga ogg opus qta wav wma'.split(
    ' '
  );
const VIDEO_EXTENSIONS = '3gp asf avi flv m2ts m4v mkv mov mp4 mpeg mpg mts mxf ts webm wmv'.split(
  ' '
);
const EXTENSION_PATTERN = /\.([a-z0-9]{2,4})$/i;

interface MediaDescription {
  /** Empty when the file has no name. */
  title: string;
  mediaType: MediaFile['mediaType'];
  extension: string;
}

export function getExtension(fileName: string | null): string {
  return EXTENSION_PATTERN.exec(fileName ?? '')?.[1]?.toLowerCase() ?? '';
}

/** Cuts at MAX_TITLE_LENGTH, and drops the half of a surrogate pair that the cut leaves. */
function createTitle(text: string): string {
  return text
    .normalize('NFC')
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, '')
    .trim();
}

/** Classifies a file by its MIME type and extension. The server decides from its content. */
export function describePickedFile({
  name,
  mimeType,
}: Pick<PickedFile, 'name' | 'mimeType'>): MediaDescription {
  const extension = getExtension(name);
  const hasMediaExtension = [...AUDIO_EXTENSIONS, ...VIDEO_EXTENSIONS].includes(extension);
  const mimeCategory = mimeType?.match(/^(audio|video)\//)?.[1];
  const isUnidentified = mimeType === null && extension === '';
  if (!mimeCategory && !hasMediaExtension && !isUnidentified) throw new AppError('not_media');

  const isVideo = mimeCategory ? mimeCategory === 'video' : VIDEO_EXTENSIONS.includes(extension);
  return {
    title: createTitle((hasMediaExtension ? name?.replace(EXTENSION_PATTERN, '') : name) ?? ''),
    mediaType: isVideo ? 'video' : 'audio',
    extension: hasMediaExtension ? extension : 'media',
  };
}
