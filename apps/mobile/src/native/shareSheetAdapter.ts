import Share from 'react-native-share';

import { formatFileUri } from './fileUri';
import type { ShareSheet } from './shareSheet';

export function createShareSheet(): ShareSheet {
  return {
    async shareFile(path, mimeType) {
      await Share.open({ url: formatFileUri(path), type: mimeType, failOnCancel: false });
    },
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
