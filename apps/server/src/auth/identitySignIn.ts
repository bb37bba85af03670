import type {
  IdentitySignInRequest,
  OrganizationSignInRequest,
  SignInResponse,
} from '@quotepin/contracts';

import { updateProfile } from '../account/profileRows';
import type { Identity } from '../adapters/identity/identityVerifier';
import type { DatabasePool } from '../db/database';
import { runOwnerTransaction } from '../db/ownerTransaction';
import type { ProfileRow } from '../db/tables/profiles';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../http/apiError';
import {
  getEmailDomain,
  getOrganizationByDomain,
  refuseOrganizationEmail,
} from '../organizations/organizationRows';
import { signInDevice, signOutAllDevices } from './deviceTokens';
import { resolveIdentity } from './resolveIdentity';

export async function signInWithPublicProvider(
  dependencies: Dependencies,
  provider: 'apple' | 'google',
  identity: Identity,
  request: IdentitySignInRequest
): Promise<SignInResponse> {
  const { database } = dependencies;
  if (identity.email) await refuseOrganizationEmail(database, identity.email);
  const displayName = identity.displayName ?? request.displayName;
  const profile = await resolveIdentity(database, provider, { ...identity, displayName });
  // The email at the provider can have changed since the identity was linked.
  if (profile.email) await refuseOrganizationEmail(database, profile.email);
  return signInDevice(dependencies, profile, request.deviceName);
}

/** Removes the password and the sessions that the organization's provider did not authenticate. */
function joinOrganization(
  database: DatabasePool,
  ownerId: string,
  orgId: string
): Promise<ProfileRow> {
  return runOwnerTransaction(database, ownerId, async transaction => {
    if (transaction.owner.orgId === orgId) return transaction.owner;
    await signOutAllDevices(transaction);
    return updateProfile(transaction, { orgId, passwordHash: null });
  });
}

export async function signInWithOrganization(
  dependencies: Dependencies,
  request: OrganizationSignInRequest
): Promise<SignInResponse> {
  const { database, identityVerifier } = dependencies;
  const organization = await getOrganizationByDomain(database, getEmailDomain(request.email));
  const identity = await identityVerifier.verifyOrganizationToken(request, organization);
  if (!identity.email || getEmailDomain(identity.email) !== organization.domain) {
    throw new ApiError(
      'invalid_identity_token',
      `identityToken has no verified email of the domain ${organization.domain}`
    );
  }
  const profile = await resolveIdentity(database, organization.id, identity);
  const member = await joinOrganization(database, profile.id, organization.id);
  return signInDevice(dependencies, member, request.deviceName);
}
