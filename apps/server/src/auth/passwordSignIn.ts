import type { PasswordSignInRequest, SignInResponse } from '@quotepin/contracts';
import { eq } from 'drizzle-orm';

import { profiles } from '../db/tables/profiles';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import { signInDevice } from './deviceTokens';

/** The first sign-in with an email creates its Profile. */
export async function signInWithPassword(
  dependencies: Dependencies,
  request: PasswordSignInRequest
): Promise<SignInResponse> {
  const { database, passwordVerifier } = dependencies;
  const { email, password, deviceName } = request;

  const [profile] = await database.select().from(profiles).where(eq(profiles.email, email));
  if (profile) {
    const isValid =
      profile.passwordHash &&
      (await passwordVerifier.verifyPassword(profile.passwordHash, password));
    if (!isValid)
      throw new ApiError('invalid_credentials', 'The password does not match the email');
    return signInDevice(dependencies, profile, deviceName);
  }

  const [createdProfile] = await database
    .insert(profiles)
    .values({
      email,
      displayName: email.replace(/@.*/, ''),
      passwordHash: await passwordVerifier.hashPassword(password),
    })
    .onConflictDoNothing()
    .returning();
  // No row means that a concurrent request created the Profile.
  return createdProfile
    ? signInDevice(dependencies, createdProfile, deviceName)
    : signInWithPassword(dependencies, request);
}
