import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '../design/Header';
import { IconButton } from '../design/IconButton';
import { Screen } from '../design/Screen';
import { useAppNavigation } from '../navigation/routes';
import { TemplateList } from '../templates/TemplateList';

export function TemplatesScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Templates')}>
        <IconButton
          icon={Plus}
          color="accent"
          label={t('templates.create')}
          onPress={() => navigation.navigate('TemplateEditor', {})}
        />
      </TabHeader>
      <TemplateList isEditable />
    </Screen>
  );
}
