import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../design/Header';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { TemplateList } from '../templates/TemplateList';

export function TemplatePickerScreen({ route }: ScreenProps<'TemplatePicker'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('templates.choose')} />
      <TemplateList fileIds={route.params.fileIds} />
    </Screen>
  );
}
