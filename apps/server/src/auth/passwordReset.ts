import type { ResetPasswordRequest, SignInResponse } from '@quotepin/contracts';

import { listProfilesByEmail, updateProfile } from '../account/profileRows';
import { runOwnerTransaction } from '../db/ownerTransaction';
import type { Dependencies } from '../dependencies';
import { refuseOrganizationEmail } from '../organizations/organizationRows';
import { signInDevice, signOutAllDevices } from './deviceTokens';
import { createInvalidCodeError, redeemEmailCode, sendEmailCode } from './emailCodes';
import { markEmailVerified } from './emailVerification';

/** Succeeds, and sends nothing, for an email without a Profile. */
export async function sendPasswordResetCode(
  dependencies: Dependencies,
  email: string
): Promise<void> {
  await refuseOrganizationEmail(dependencies.database, email);
  const [profile] = await listProfilesByEmail(dependencies.database, email);
  if (profile) await sendEmailCode(dependencies, profile, 'password_reset');
}

/** Sets the password, signs out every device, and signs in the calling one. */
export async function resetPassword(
  dependencies: Dependencies,
  { email, code, password, deviceName }: ResetPasswordRequest
): Promise<SignInResponse> {
  const { database, passwordVerifier } = dependencies;
  await refuseOrganizationEmail(database, email);
  const [profile] = await listProfilesByEmail(database, email);
  if (!profile) throw createInvalidCodeError();

  const passwordHash = await passwordVerifier.hashPassword(password);
  const updatedProfile = await runOwnerTransaction(database, profile.id, async transaction => {
    await redeemEmailCode(transaction, 'password_reset', code);
    await markEmailVerified(transaction);
    await signOutAllDevices(transaction);
    return updateProfile(transaction, { passwordHash });
  });
  return signInDevice(dependencies, updatedProfile, deviceName);
}
