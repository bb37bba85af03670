import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { StackHeader } from '../design/Header';
import { Screen } from '../design/Screen';
import { useToast } from '../design/Toast';
import type { ScreenProps } from '../navigation/routes';
import { RecorderFallback } from '../recording/RecorderFallback';
import { RecordingView } from '../recording/RecordingView';
import { isActive } from '../recording/recorderState';
import { useSession } from '../session/useSession';

export function RecordScreen({ navigation }: ScreenProps<'Record'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { recorder } = useSession();
  const inactiveState = useStore(recorder.state, state => (isActive(state) ? null : state));

  useEffect(() => {
    void recorder.start();
    return () => void recorder.close();
  }, [recorder]);

  useEffect(() => {
    if (inactiveState?.status === 'discarded') navigation.goBack();
    if (inactiveState?.status !== 'stopped') return;
    const { draft, reason } = inactiveState;
    if (reason !== 'user')
      showToast({ tone: 'warning', message: t(`recording.stopped.${reason}`) });
    navigation.replace('NameAndSave', { draft });
  }, [inactiveState, navigation, showToast, t]);

  return (
    <Screen>
      {inactiveState ? (
        <>
          <StackHeader title={t('recording.title')} />
          <RecorderFallback state={inactiveState} />
        </>
      ) : (
        <RecordingView />
      )}
    </Screen>
  );
}
