import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { ButtonRow } from '../design/ButtonRow';
import { ScreenFooter } from '../design/Screen';
import { useSession } from '../session/useSession';
import { useRecording } from './useRecording';

export function RecordingControls(): ReactNode {
  const { t } = useTranslation();
  const { recorder } = useSession();
  const isRecording = useRecording(recording => recording.status === 'recording');
  const bookmarking = useMutation({ mutationFn: recorder.addBookmark });
  const pausing = useMutation({ mutationFn: recorder.pause });
  const resuming = useMutation({ mutationFn: recorder.resume });
  const stopping = useMutation({ mutationFn: recorder.stop });

  return (
    <ScreenFooter>
      <ButtonRow>
        <Button
          variant="outlined"
          icon={Bookmark}
          label={t('recording.bookmark')}
          onPress={bookmarking.mutate}
        />
        {isRecording ? (
          <Button
            variant="outlined"
            icon={Pause}
            label={t('recording.pause')}
            onPress={pausing.mutate}
          />
        ) : (
          <Button
            variant="outlined"
            icon={Mic}
            label={t('recording.resume')}
            onPress={resuming.mutate}
          />
        )}
      </ButtonRow>
      <Button
        icon={CircleStop}
        label={t('recording.stop')}
        isLoading={stopping.isPending}
        onPress={stopping.mutate}
      />
    </ScreenFooter>
  );
}
