import type { FilePicker, PickedFile } from '../../apps/mobile/src/native/filePicker';
import { writeBlob } from './browserFileSystem';

async function pickFile(accept: string): Promise<PickedFile | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  if (!file) return null;
  return {
    name: file.name,
    mimeType: file.type || null,
    sizeBytes: file.size,
    durationSec: null,
    copyTo: path => writeBlob(path, file),
  };
}

export const browserFilePicker: FilePicker = {
  pickMediaDocument: () => pickFile('audio/*,video/*'),
  pickLibraryVideo: () => pickFile('video/*'),
  pickSubtitleDocument: () => pickFile('.vtt,.srt'),
};
