// SCAFFOLD
import type { MediaFile } from '@quotepin/contracts';
import type { ReactNode } from 'react';

interface ExportSheetProps {
  /** Its `transcriptId` names the transcript to export. */
  file: MediaFile;
  onClose(): void;
}

export function ExportSheet(props: ExportSheetProps): ReactNode {
  return null;
}
