import { MAX_SPEAKER_NAME_LENGTH } from '@quotepin/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../design/Chip';
import { TextField } from '../design/TextField';

interface SpeakerFieldProps {
  value: string;
  /** The existing speakers, offered as chips. */
  speakers: string[];
  isInvalid: boolean;
  onChange(name: string): void;
}

export function SpeakerField({
  value,
  speakers,
  isInvalid,
  onChange,
}: SpeakerFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      <TextField
        label={t('transcript.speaker')}
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
        maxLength={MAX_SPEAKER_NAME_LENGTH}
        error={isInvalid ? t('transcript.speakerInvalid') : undefined}
        value={value}
        onChangeText={onChange}
      />
      <ChipGroup>
        {speakers.map(speaker => (
          <Chip
            key={speaker}
            label={speaker}
            isSelected={speaker === value.trim()}
            onPress={() => onChange(speaker)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
