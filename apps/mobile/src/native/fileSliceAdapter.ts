import { noop } from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

interface FileRange {
  path: string;
  offsetBytes: number;
  sizeBytes: number;
}

/**
 * Copies a byte range to a temporary file that exists while `consumeSlice` runs. The ranged read of
 * react-native-fs is no alternative: it throws on iOS, and its offsets end at 2 GiB.
 */
export async function withFileSlice<Result>(
  { path, offsetBytes, sizeBytes }: FileRange,
  consumeSlice: (slicePath: string) => Promise<Result>
): Promise<Result> {
  const slicePath = `${BlobUtil.fs.dirs.CacheDir}/slice-${createUuid()}`;
  try {
    await BlobUtil.fs.slice(path, slicePath, offsetBytes, offsetBytes + sizeBytes);
    return await consumeSlice(slicePath);
  } finally {
    // A failed cleanup must not replace the result or the original error.
    await BlobUtil.fs.unlink(slicePath).catch(noop);
  }
}
