import type { MediaFile } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { ProgressBar } from '../design/ProgressBar';
import { Text } from '../design/Text';
import { describeErrorCode } from '../i18n/describeError';
import { useAppNavigation } from '../navigation/routes';
import { useQueueItem, useSession } from '../session/useSession';
import { uploadOperation } from '../sync/uploadOperation';
import { FileStatusLabel } from './FileStatusLabel';
import type { FileState } from './fileState';
import { retryTranscriptionOperation } from './operations';
import { useFileState } from './useFiles';

function describeFileState(t: TFunction, state: FileState): string {
  if (state.kind === 'failed') return t(`library.failure.${state.failureCode}`);
  if (state.kind === 'uploadFailed')
    return t('library.uploadFailure', { reason: describeErrorCode(t, state.errorCode) });
  return state.kind === 'ready' ? '' : t(`library.statusDetail.${state.kind}`);
}

/** Explains the state of a file that is not ready, with the action that moves it on. */
export function FileStatusPanel({ file }: { file: MediaFile }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { push, queue } = useSession();
  const state = useFileState(file);
  const uploadItem = useQueueItem(uploadOperation, file.id);
  const hasRefusedSubtitles = uploadItem?.errorCode === 'invalid_subtitles';

  const retry = useMutation({
    async mutationFn() {
      if (state.kind === 'failed')
        await queue.enqueue(retryTranscriptionOperation, { fileId: file.id });
      if (hasRefusedSubtitles)
        await queue.updateItem(uploadItem.id, {
          payload: { ...uploadItem.payload, subtitles: undefined },
        });
      await push.retryItems(item => item.orderingKey === file.id);
    },
  });

  if (state.kind === 'ready') return null;
  return (
    <Panel>
      <FileStatusLabel state={state} />
      {'fraction' in state && <ProgressBar label={file.title} fraction={state.fraction} />}
      <Text color="secondary">{describeFileState(t, state)}</Text>
      {(state.kind === 'failed' || state.kind === 'uploadFailed') && (
        <Button
          variant="outlined"
          label={t(hasRefusedSubtitles ? 'library.transcribeInstead' : 'common.retry')}
          onPress={retry.mutate}
        />
      )}
      {state.kind === 'outOfMinutes' && (
        <Button
          variant="outlined"
          label={t('library.seePlans')}
          onPress={() => navigation.navigate('Paywall', { exhaustedLimit: 'minutes' })}
        />
      )}
    </Panel>
  );
}
