import { getRemainingMinutes } from '@quotepin/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { StackHeader } from '../design/Header';
import { Notice } from '../design/Notice';
import { RetryBoundary } from '../design/RetryBoundary';
import { gap, padding } from '../design/tokens';
import { LiveLineList } from '../live/LiveLineList';
import { LiveToggle } from '../live/LiveToggle';
import { createLiveTranscription } from '../live/liveTranscription';
import { useAccount, useSession } from '../session/useSession';
import { DiscardRecordingButton } from './DiscardRecordingButton';
import { LeaveRecordingGuard } from './LeaveRecordingGuard';
import { RecordingControls } from './RecordingControls';
import { RecordingNotices } from './RecordingNotices';
import { TimerPanel } from './TimerPanel';
import { useRecording } from './useRecording';

const MS_PER_MINUTE = 60_000;

/** Counts down from the usage at the start, because later usage includes this recording's live minutes. */
function useRemainingMinutes(): number {
  const { profile, usage } = useAccount();
  const [initialUsage] = useState(usage);
  const elapsedMinutes =
    useRecording(({ durationMs }) => Math.floor(durationMs / MS_PER_MINUTE)) ?? 0;
  return Math.max(0, getRemainingMinutes(profile.plan, initialUsage) - elapsedMinutes);
}

/** The Record screen while a recording is active. */
export function RecordingView(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const remainingMinutes = useRemainingMinutes();
  const [live] = useState(() => createLiveTranscription(session, session.recorder.state));
  const isLive = useStore(live.state, state => state.connection.status !== 'off');
  useEffect(() => () => void live.stop(), [live]);

  return (
    <>
      <StackHeader
        title={t('recording.title')}
        subtitle={t('recording.minutesLeft', { count: remainingMinutes })}
      >
        <DiscardRecordingButton />
      </StackHeader>
      <ScrollView
        style={isLive && styles.compactBody}
        contentContainerStyle={styles.content}
        alwaysBounceVertical={false}
      >
        <RecordingNotices />
        {remainingMinutes === 0 && !isLive && <Notice message={t('recording.overMinutes')} />}
        <TimerPanel isCompact={isLive} />
        <LiveToggle live={live} />
      </ScrollView>
      {/* Unmounting this screen stops the recording, so live text has its own boundary. */}
      {isLive && (
        <RetryBoundary>
          <LiveLineList live={live} />
        </RetryBoundary>
      )}
      <RecordingControls />
      <LeaveRecordingGuard />
    </>
  );
}

const styles = StyleSheet.create({
  compactBody: { flexGrow: 0 },
  content: {
    flexGrow: 1,
    gap: gap.small,
    paddingHorizontal: padding.page,
    paddingVertical: gap.small,
  },
});
