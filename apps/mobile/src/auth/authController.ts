import { type SignInResponse, signInResponseSchema } from '@quotepin/contracts';
import { noop } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { deleteAccount } from '../api/accountApi';
import type { SessionRefusal } from '../api/apiClient';
import { type Credentials, postSignIn, postSignOut, type SignInRoute } from '../api/authApi';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import { AppError } from '../appError';
import type { Device } from '../native/device';
import { createSerialExecutor } from '../serialExecutor';
import { openSession, type Session } from '../session/openSession';

export type AuthState =
  | { status: 'loading'; error?: unknown }
  | { status: 'signedOut' }
  | { status: 'signedIn'; session: Session }
  | { status: 'accountDeleted'; session: Session };

export interface AuthController {
  state: StoreApi<AuthState>;
  device: Device;
  /** For the routes that need no access token. */
  http: HttpClient;
  /** Opens the session that the keychain holds, with no request, so the app starts offline. */
  restoreSession(): Promise<void>;
  signIn<Route extends SignInRoute>(route: Route, credentials: Credentials<Route>): Promise<void>;
  /** Keeps the Profile's data on this device for its next sign-in. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then erases the session. */
  deleteAccount(confirmationEmail: string): Promise<void>;
  /** Signs out, and deletes all of the Profile's data from this device. */
  eraseSession(): Promise<void>;
  /** Closes the session and keeps its tokens. */
  closeSession(): Promise<void>;
}

interface AuthControllerOptions {
  device: Device;
  serverUrl: string;
  t: TFunction;
  showError(error: unknown): void;
}

export function createAuthController({
  device,
  serverUrl,
  t,
  showError,
}: AuthControllerOptions): AuthController {
  const state = createStore<AuthState>(() => ({ status: 'loading' }));
  const http = createHttpClient({ device, serverUrl });
  const runSerially = createSerialExecutor();

  async function startSession({ profile, ...tokens }: SignInResponse): Promise<void> {
    let isRefused = false;
    const session = await openSession({
      device,
      serverUrl,
      t,
      profile,
      tokens,
      saveTokens: newTokens =>
        device.secureStore.writeSecret(JSON.stringify({ ...newTokens, profile })),
      onSessionRefused(refusal) {
        if (!isRefused) handleRefusal(refusal).catch(showError);
        isRefused = true;
      },
    });
    state.setState({ status: 'signedIn', session }, true);
  }

  async function endSession(nextState: AuthState): Promise<void> {
    const currentState = state.getState();
    state.setState(nextState, true);
    if ('session' in currentState) await currentState.session.close();
  }

  async function forgetSession(): Promise<void> {
    await endSession({ status: 'signedOut' });
    await device.secureStore.deleteSecret();
  }

  async function eraseSession(): Promise<void> {
    const currentState = state.getState();
    await endSession({ status: 'signedOut' });
    if ('session' in currentState) await currentState.session.storage.deleteAll();
    // Deleted last: after a kill, the tokens get `account_deleted` again and the erasure resumes.
    await device.secureStore.deleteSecret();
  }

  async function handleRefusal(refusal: SessionRefusal): Promise<void> {
    // Read in turn, because the refusal can arrive while the session is still opening.
    const currentState = await runSerially(async () => state.getState());
    if (currentState.status !== 'signedIn') return;
    if (refusal === 'invalid_token') showError(new AppError(refusal));
    await currentState.session.recorder.waitUntilIdle();
    if (state.getState() !== currentState) return;
    if (refusal === 'invalid_token') await runSerially(forgetSession);
    else state.setState({ status: 'accountDeleted', session: currentState.session }, true);
  }

  return {
    state,
    device,
    http,

    restoreSession: () =>
      runSerially(async () => {
        const secret = await device.secureStore.readSecret();
        if (secret) await startSession(signInResponseSchema.parse(JSON.parse(secret)));
        else state.setState({ status: 'signedOut' }, true);
      }).catch((error: unknown) => state.setState({ status: 'loading', error }, true)),

    signIn: (route, credentials) =>
      runSerially(async () => {
        // A second submission, from the keyboard or another button, must not open a second session.
        if (state.getState().status !== 'signedOut') return;
        const deviceName = await device.deviceInfo.getDeviceName();
        const response = await postSignIn(http, route, credentials, deviceName);
        await device.secureStore.writeSecret(JSON.stringify(response));
        await startSession(response);
      }),

    signOut: () =>
      runSerially(async () => {
        const currentState = state.getState();
        // Signing out works offline. The device then stays in the list until it is removed there.
        if (currentState.status === 'signedIn')
          await postSignOut(currentState.session.api).catch(noop);
        await forgetSession();
      }),

    deleteAccount: confirmationEmail =>
      runSerially(async () => {
        const currentState = state.getState();
        if (currentState.status !== 'signedIn') throw new AppError('invalid_token');
        await deleteAccount(currentState.session.api, confirmationEmail);
        await eraseSession();
      }),

    eraseSession: () => runSerially(eraseSession),

    closeSession: () => runSerially(() => endSession({ status: 'loading' })),
  };
}
