import { MAX_SPEAKER_COUNT } from '@quotepin/contracts';
import { getPrimaryLanguage } from '@quotepin/core';
import { range, sortBy, uniq } from 'es-toolkit';
import languageNames from 'iso-639-1';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../design/SelectField';
import { useSpeechEngine } from './useSpeechEngine';

/** Whisper's codes that ISO 639-1 lacks. */
const OTHER_LANGUAGE_NAMES: Record<string, string> = {
  haw: 'Hawaiian',
  jw: 'Javanese',
  yue: 'Cantonese',
};

interface FieldProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

/** Offers the languages that the server's speech engine has. */
export function LanguageField({ value, onChange }: FieldProps<string>): ReactNode {
  const { t } = useTranslation();
  const selectedCode = getPrimaryLanguage(value);
  const options = uniq([selectedCode, ...(useSpeechEngine()?.languages ?? [])]).map(code => {
    const label = OTHER_LANGUAGE_NAMES[code] ?? (languageNames.getName(code) || code);
    const nativeName = languageNames.getNativeName(code);
    return {
      value: code,
      label,
      description: nativeName && nativeName !== label ? nativeName : undefined,
    };
  });
  return (
    <SelectField
      label={t('library.language')}
      value={selectedCode}
      options={sortBy(options, ['label'])}
      onChange={onChange}
    />
  );
}

export function SpeakerCountField({ value, onChange }: FieldProps<number | null>): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: null, label: t('library.speakersAutomatic') },
    ...range(1, MAX_SPEAKER_COUNT + 1).map(count => ({
      value: count,
      label: t('library.speakerCount', { count }),
    })),
  ];
  return (
    <SelectField
      label={t('library.speakers')}
      value={value}
      options={options}
      onChange={onChange}
    />
  );
}
