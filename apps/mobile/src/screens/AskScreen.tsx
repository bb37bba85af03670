import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AskForm } from '../analysis/AskForm';
import { StackHeader } from '../design/Header';
import { QueryFallback } from '../design/QueryFallback';
import { Screen } from '../design/Screen';
import { useLibraryFiles } from '../library/useFiles';
import type { ScreenProps } from '../navigation/routes';
import { useIsOnline } from '../session/useSession';
import { useTemplates } from '../templates/useTemplates';

export function AskScreen({ route }: ScreenProps<'Ask'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const filesQuery = useLibraryFiles();
  const templatesQuery = useTemplates();
  return (
    <Screen>
      <StackHeader
        title={t('analysis.ask')}
        subtitle={isOnline ? undefined : t('analysis.offline')}
      />
      {filesQuery.data && templatesQuery.data ? (
        <AskForm
          initialValues={route.params}
          files={filesQuery.data}
          templates={templatesQuery.data}
        />
      ) : (
        <QueryFallback query={filesQuery.data ? templatesQuery : filesQuery} />
      )}
    </Screen>
  );
}
