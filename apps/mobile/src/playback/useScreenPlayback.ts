import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useErrorToast } from '../design/Toast';
import { useSession } from '../session/useSession';

/** Plays from `startMs` when the screen opens, reports player errors, and stops when the screen is left. */
export function useScreenPlayback(fileId: string, startMs?: number): void {
  const { player } = useSession();
  const showError = useErrorToast();

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = player.state.subscribe(({ error }, previous) => {
        if (error !== previous.error) showError(error);
      });
      return () => {
        unsubscribe();
        void player.stop();
      };
    }, [player, showError])
  );

  useEffect(() => {
    if (startMs !== undefined) void player.play(fileId, startMs);
  }, [fileId, player, startMs]);
}
