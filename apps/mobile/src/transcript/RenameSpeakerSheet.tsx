import { speakerNameSchema } from '@quotepin/contracts';
import { without } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Sheet } from '../design/Sheet';
import { Text } from '../design/Text';
import { SpeakerField } from './SpeakerField';

interface RenameSpeakerSheetProps {
  speaker: string;
  speakers: string[];
  onRename(newName: string): void;
  onClose(): void;
}

export function RenameSpeakerSheet({
  speaker,
  speakers,
  onRename,
  onClose,
}: RenameSpeakerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(speaker);
  const { data: name = '', success: isValid } = speakerNameSchema.safeParse(text);
  const otherSpeakers = without(speakers, speaker);
  return (
    <Sheet title={t('transcript.renameSpeaker', { speaker })} onClose={onClose}>
      <Text color="secondary">{t('transcript.renameSpeakerMessage')}</Text>
      <SpeakerField value={text} speakers={otherSpeakers} isInvalid={!isValid} onChange={setText} />
      <Button
        label={
          otherSpeakers.includes(name)
            ? t('transcript.mergeInto', { name })
            : t('transcript.renameEverywhere')
        }
        isDisabled={!isValid}
        onPress={() => onRename(name)}
      />
    </Sheet>
  );
}
