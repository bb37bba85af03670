import Captions from 'lucide-react-native/icons/captions';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import Type from 'lucide-react-native/icons/type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../design/MenuRow';
import { Notice } from '../design/Notice';
import { useSession } from '../session/useSession';
import { useTranscript } from '../transcript/useTranscript';
import type { ExportRowProps } from './exportRowProps';
import { shareTranscript } from './shareExports';
import { TRANSCRIPT_FORMAT_NAMES } from './transcriptFormats';

const FORMAT_ICONS = { docx: FileText, txt: Type, srt: Captions, vtt: Globe };

interface TranscriptExportRowsProps extends ExportRowProps {
  transcriptId: string;
}

export function TranscriptExportRows({
  file,
  transcriptId,
  isExporting,
  onExport,
}: TranscriptExportRowsProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { data: transcript } = useTranscript(transcriptId);

  if (transcript?.segments.length === 0) return <Notice message={t('export.noTranscript')} />;
  if (transcript === null) return <Notice message={t('export.transcriptNotPulled')} />;
  return TRANSCRIPT_FORMAT_NAMES.map(formatName => (
    <MenuRow
      key={formatName}
      icon={FORMAT_ICONS[formatName]}
      label={t(`export.formats.${formatName}.label`)}
      description={t(`export.formats.${formatName}.description`)}
      isDisabled={isExporting || !transcript}
      onPress={() =>
        transcript && onExport(() => shareTranscript(session, file, transcript, formatName))
      }
    />
  ));
}
