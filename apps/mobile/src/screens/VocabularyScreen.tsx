import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VocabularyEditor } from '../account/VocabularyEditor';
import { StackHeader } from '../design/Header';
import { Notice } from '../design/Notice';
import { Screen, ScreenBody } from '../design/Screen';
import { Text } from '../design/Text';
import { useSpeechEngine } from '../library/useSpeechEngine';
import { useIsOnline } from '../session/useSession';

export function VocabularyScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isIgnoredByEngine = useSpeechEngine()?.engine === 'pocketsphinx';
  return (
    <Screen>
      <StackHeader title={t('account.vocabulary.title')} />
      <ScreenBody>
        <Text color="secondary">{t('account.vocabulary.intro')}</Text>
        {isIgnoredByEngine && (
          <Notice tone="warning" message={t('account.vocabulary.unsupported')} />
        )}
        {!isOnline && <Notice tone="warning" message={t('account.vocabulary.offline')} />}
        <VocabularyEditor />
      </ScreenBody>
    </Screen>
  );
}
