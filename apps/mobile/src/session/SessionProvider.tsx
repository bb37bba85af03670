import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';

import { DatabaseProvider } from '../storage/DatabaseProvider';
import { QueryProvider } from './QueryProvider';
import type { Session } from './openSession';
import { SessionContext } from './useSession';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

export function SessionProvider({ session, children }: SessionProviderProps): ReactNode {
  // The system closes the sockets of a suspended app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState !== 'active') return;
      void session.pull.refresh();
      void session.push.retryItems(item => item.state === 'failed');
    });
    return () => subscription.remove();
  }, [session]);

  return (
    <SessionContext value={session}>
      <QueryProvider key={session.profileId}>
        <DatabaseProvider database={session.database}>{children}</DatabaseProvider>
      </QueryProvider>
    </SessionContext>
  );
}
