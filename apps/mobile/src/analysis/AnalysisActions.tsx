import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../design/Chip';
import { useAppNavigation } from '../navigation/routes';
import { MODE_ICONS } from './modeIcons';

/** File Detail's shortcuts to an analysis of its file. */
export function AnalysisActions({ fileId }: { fileId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const fileIds = [fileId];
  return (
    <ChipRow>
      <Chip
        icon={MODE_ICONS.question}
        label={t('analysis.ask')}
        onPress={() => navigation.navigate('Ask', { fileIds })}
      />
      {(['summary', 'quotes'] as const).map(mode => (
        <Chip
          key={mode}
          icon={MODE_ICONS[mode]}
          label={t(`analysis.mode.${mode}`)}
          onPress={() => navigation.navigate('Ask', { fileIds, mode })}
        />
      ))}
      <Chip
        icon={MODE_ICONS.template}
        label={t('common.tabs.Templates')}
        onPress={() => navigation.navigate('TemplatePicker', { fileIds })}
      />
    </ChipRow>
  );
}
