import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '../design/Header';
import { QueryFallback } from '../design/QueryFallback';
import { Screen } from '../design/Screen';
import type { ScreenProps } from '../navigation/routes';
import { TemplateForm } from '../templates/TemplateForm';
import { useTemplates } from '../templates/useTemplates';

export function TemplateEditorScreen({ route }: ScreenProps<'TemplateEditor'>): ReactNode {
  const { templateId } = route.params;
  const { t } = useTranslation();
  const templatesQuery = useTemplates();
  return (
    <Screen>
      <StackHeader title={t(templateId ? 'templates.edit' : 'templates.create')} />
      {templatesQuery.data ? (
        <TemplateForm template={templatesQuery.data.find(({ id }) => id === templateId)} />
      ) : (
        <QueryFallback query={templatesQuery} />
      )}
    </Screen>
  );
}
