import type {
  Identity,
  IdentityVerifier,
} from '../../../apps/server/src/adapters/identity/identityVerifier';

function createFixedIdentity(domain: string): Identity {
  return { subject: 'stand-in', email: `stand-in@${domain}`, displayName: 'Stand-in user' };
}

/** Accepts any token. Apple and Google return the same user; an organization, one of its domain. */
export function createAcceptingIdentityVerifier(): IdentityVerifier {
  return {
    hasApple: true,
    googleWebClientId: 'stand-in',
    verifyAppleToken: async () => createFixedIdentity('example.com'),
    verifyGoogleToken: async () => createFixedIdentity('example.com'),
    verifyOrganizationToken: async (_token, { domain }) => createFixedIdentity(domain),
  };
}
