import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { createAuthController } from '../auth/authController';
import { AuthContext } from '../auth/useAuth';
import { BillingProvider } from '../billing/BillingProvider';
import type { CreateBilling } from '../billing/billing';
import { QueryFallback } from '../design/QueryFallback';
import { useErrorToast } from '../design/Toast';
import type { Device } from '../native/device';
import { QueryProvider } from '../session/QueryProvider';
import { SessionProvider } from '../session/SessionProvider';
import { RootNavigator } from './RootNavigator';

export interface AuthGateProps {
  device: Device;
  /** The API's base URL, without a trailing slash. */
  serverUrl: string;
  createBilling: CreateBilling;
}

/** Shows the screens, and supplies the contexts, of the current sign-in state. */
export function AuthGate({ device, serverUrl, createBilling }: AuthGateProps): ReactNode {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [auth] = useState(() => createAuthController({ device, serverUrl, t, showError }));
  const state = useStore(auth.state);

  useEffect(() => {
    void auth.restoreSession();
    return () => void auth.closeSession();
  }, [auth]);

  if (state.status === 'loading')
    return <QueryFallback query={{ error: state.error, refetch: auth.restoreSession }} />;

  const navigator = <RootNavigator authStatus={state.status} />;
  return (
    <AuthContext value={auth}>
      {state.status === 'signedOut' ? (
        <QueryProvider>{navigator}</QueryProvider>
      ) : (
        <SessionProvider session={state.session}>
          <BillingProvider createBilling={createBilling}>{navigator}</BillingProvider>
        </SessionProvider>
      )}
    </AuthContext>
  );
}
