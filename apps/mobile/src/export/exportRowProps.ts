import type { MediaFile } from '@quotepin/contracts';

export interface ExportRowProps {
  file: MediaFile;
  /** The system shows one share sheet at a time. */
  isExporting: boolean;
  onExport(runExport: () => Promise<void>): void;
}
