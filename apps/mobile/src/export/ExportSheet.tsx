import type { MediaFile } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../design/LoadingState';
import { Sheet } from '../design/Sheet';
import { MediaExportRow } from './MediaExportRow';
import { TranscriptExportRows } from './TranscriptExportRows';

interface ExportSheetProps {
  /** Its `transcriptId` names the transcript to export. */
  file: MediaFile;
  onClose(): void;
}

export function ExportSheet({ file, onClose }: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: (runExport: () => Promise<void>) => runExport(),
  });
  // A callback that is passed to `mutate` does not run once the user has closed this sheet.
  const startExport = (runExport: () => Promise<void>): void =>
    mutate(runExport, { onSuccess: () => onClose() });
  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <TranscriptExportRows file={file} isExporting={isPending} onExport={startExport} />
      <MediaExportRow file={file} isExporting={isPending} onExport={startExport} />
      {isPending && <LoadingState />}
    </Sheet>
  );
}
