import type { MediaFile } from '@quotepin/contracts';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Sheet } from '../design/Sheet';
import { Text } from '../design/Text';
import { useEnqueue } from '../session/useEnqueue';
import { LanguageField, SpeakerCountField } from './TranscriptionFields';
import { transcribeAgainOperation } from './operations';

interface TranscribeAgainSheetProps {
  file: MediaFile;
  onClose(): void;
}

export function TranscribeAgainSheet({ file, onClose }: TranscribeAgainSheetProps): ReactNode {
  const { t } = useTranslation();
  const transcribeAgain = useEnqueue(transcribeAgainOperation, onClose);
  const [language, setLanguage] = useState(file.language);
  const [speakerCount, setSpeakerCount] = useState(file.speakerCount);
  return (
    <Sheet title={t('library.transcribeAgain')} onClose={onClose}>
      <Text color="secondary">{t('library.transcribeAgainMessage')}</Text>
      <LanguageField value={language} onChange={setLanguage} />
      <SpeakerCountField value={speakerCount} onChange={setSpeakerCount} />
      <Button
        label={t('library.startTranscription')}
        onPress={() => transcribeAgain({ fileId: file.id, language, speakerCount })}
      />
    </Sheet>
  );
}
