import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '../design/Notice';
import { gap, padding } from '../design/tokens';
import { useIsOnline, useSession } from '../session/useSession';
import type { QueueItem } from '../sync/queueOperation';

function hasFailed(item: QueueItem): boolean {
  return item.state === 'failed';
}

/** Says that the app is offline, or that changes failed to send. Renders nothing while sync works. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { push, queue, status } = useSession();
  const isOnline = useIsOnline();
  const isConnected = useStore(status, state => state.isConnected);
  const failedCount = useStore(queue.items, items => items.filter(hasFailed).length);

  if (!isOnline) {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        message={t(isConnected ? 'library.unreachable' : 'library.offline')}
        style={styles.banner}
      />
    );
  }
  if (failedCount === 0) return null;
  return (
    <Notice
      tone="danger"
      message={t('library.failedChanges', { count: failedCount })}
      action={{ label: t('library.retryAll'), onPress: () => push.retryItems(hasFailed) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: gap.small, marginHorizontal: padding.page },
});
