import type { PasswordSignInRequest, SignInResponse } from '@quotepin/contracts';

import { insertProfile, listProfilesByEmail } from '../account/profileRows';
import type { ProfileRow } from '../db/tables/profiles';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { refuseOrganizationEmail } from '../organizations/organizationRows';
import { signInDevice } from './deviceTokens';

type LimitAttempt = (runAttempt: () => Promise<ProfileRow>) => Promise<ProfileRow>;

/** Returns undefined when the email already has a Profile. */
async function createProfileIfMissing(
  { database, passwordVerifier }: Dependencies,
  { email, password, canCreateAccount = true }: PasswordSignInRequest
): Promise<ProfileRow | undefined> {
  if ((await listProfilesByEmail(database, email)).length > 0) return undefined;
  await refuseOrganizationEmail(database, email);
  if (!canCreateAccount) throw new ApiError('account_not_found', 'No account has this email');
  const passwordHash = await passwordVerifier.hashPassword(password);
  return insertProfile(database, { email, passwordHash });
}

async function findProfileByPassword(
  { database, passwordVerifier }: Dependencies,
  { email, password }: PasswordSignInRequest
): Promise<ProfileRow | undefined> {
  // When one password opens both, the unverified Profile wins: it has no other way to sign in.
  for (const profile of (await listProfilesByEmail(database, email)).toReversed()) {
    const { passwordHash } = profile;
    if (passwordHash && (await passwordVerifier.verifyPassword(passwordHash, password)))
      return profile;
  }
  return undefined;
}

async function authenticatePassword(
  dependencies: Dependencies,
  request: PasswordSignInRequest
): Promise<ProfileRow> {
  const profile = await findProfileByPassword(dependencies, request);
  // An unverified Profile is never a member, so it keeps its password in an organization's domain.
  if (profile && !profile.emailVerifiedAt) return profile;
  await refuseOrganizationEmail(dependencies.database, request.email);
  if (!profile) throw new ApiError('invalid_credentials', 'The password does not match the email');
  return profile;
}

/** The first sign-in with an email creates its Profile. `limitAttempt` wraps every later one. */
export async function signInWithPassword(
  dependencies: Dependencies,
  request: PasswordSignInRequest,
  limitAttempt: LimitAttempt
): Promise<SignInResponse> {
  const profile =
    (await createProfileIfMissing(dependencies, request)) ??
    (await limitAttempt(() => authenticatePassword(dependencies, request)));
  return signInDevice(dependencies, profile, request.deviceName);
}
