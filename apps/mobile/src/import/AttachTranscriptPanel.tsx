import { useMutation } from '@tanstack/react-query';
import Captions from 'lucide-react-native/icons/captions';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../design/MenuRow';
import { Panel } from '../design/Panel';
import { useSession } from '../session/useSession';
import { type AttachedSubtitles, readSubtitles } from './readSubtitles';

interface AttachTranscriptPanelProps {
  subtitles: AttachedSubtitles | undefined;
  onChange(subtitles: AttachedSubtitles | undefined): void;
}

export function AttachTranscriptPanel({
  subtitles,
  onChange,
}: AttachTranscriptPanelProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const attachment = useMutation({
    async mutationFn() {
      const pickedFile = await session.device.filePicker.pickSubtitleDocument();
      if (pickedFile) onChange(await readSubtitles(session, pickedFile));
    },
  });
  return (
    <Panel>
      {subtitles ? (
        <MenuRow
          icon={Captions}
          trailingIcon={X}
          label={subtitles.fileName}
          description={t('import.removeTranscript')}
          onPress={() => onChange(undefined)}
        />
      ) : (
        <MenuRow
          icon={Captions}
          label={t('import.attachTranscript')}
          description={t('import.attachDescription')}
          isDisabled={attachment.isPending}
          onPress={attachment.mutate}
        />
      )}
    </Panel>
  );
}
