import type { MediaFile } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '../design/LoadingState';
import { Notice } from '../design/Notice';
import { Sheet } from '../design/Sheet';
import { MediaExportRow } from './MediaExportRow';
import { TranscriptExportRows } from './TranscriptExportRows';
import type { ExportRowProps } from './exportRowProps';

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
  const rowProps: ExportRowProps = {
    file,
    isExporting: isPending,
    // A callback that is passed to `mutate` does not run once the user has closed this sheet.
    onExport: runExport => mutate(runExport, { onSuccess: () => onClose() }),
  };
  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      {file.transcriptId === null ? (
        <Notice message={t('export.noTranscript')} />
      ) : (
        <TranscriptExportRows {...rowProps} transcriptId={file.transcriptId} />
      )}
      <MediaExportRow {...rowProps} />
      {isPending && <LoadingState />}
    </Sheet>
  );
}
