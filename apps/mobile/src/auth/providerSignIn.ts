import { fetchOrganizationProvider } from '../api/organizationApi';
import type { AuthController } from './authController';

// Each function resolves without a sign-in when the user cancels at the provider.

export async function signInWithApple(auth: AuthController): Promise<void> {
  const token = await auth.device.identityProviders.requestAppleToken();
  if (token) await auth.signIn('apple', token);
}

export async function signInWithGoogle(auth: AuthController, webClientId: string): Promise<void> {
  const token = await auth.device.identityProviders.requestGoogleToken({ webClientId });
  if (token) await auth.signIn('google', token);
}

export async function signInWithOrganization(auth: AuthController, email: string): Promise<void> {
  const provider = await fetchOrganizationProvider(auth.http, email);
  const token = await auth.device.identityProviders.requestOrganizationToken({
    ...provider,
    email,
  });
  if (token) await auth.signIn('organization', { ...token, email });
}
