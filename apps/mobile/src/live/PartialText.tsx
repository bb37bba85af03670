import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Text } from '../design/Text';
import type { LiveTranscription } from './liveTranscription';

/** The open utterance. Its ellipsis tells it from final text without relying on colour. */
export function PartialText({ live }: { live: LiveTranscription }): ReactNode {
  const { t } = useTranslation();
  const text = useStore(live.state, state => state.partialText);
  const isStreaming = useStore(live.state, state => state.connection.status === 'streaming');
  if (!text && !isStreaming) return null;
  return (
    <Text variant="reading" color="muted">
      {text ? text.replace(/\.?$/, '…') : t('live.listening')}
    </Text>
  );
}
