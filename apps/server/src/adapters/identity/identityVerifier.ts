import { hash } from 'node:crypto';

import type { IdentitySignInRequest } from '@quotepin/contracts';
import { compact, memoize } from 'es-toolkit';
import { createRemoteJWKSet } from 'jose';

import type { OrganizationRow } from '../../db/tables/organizations';
import { ApiError } from '../../http/apiError';
import { createDiscoveredKeySet, type IdentityClaims, verifyIdentityToken } from './identityTokens';
import type { IdentitySettings } from './settings';

const APPLE_ISSUER = 'https://appleid.apple.com';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const KEY_SET_URLS = {
  apple: 'https://appleid.apple.com/auth/keys',
  google: 'https://www.googleapis.com/oauth2/v3/certs',
};

type PresentedToken = Pick<IdentitySignInRequest, 'identityToken' | 'nonce'>;

export interface Identity {
  /** The provider's permanent id of the user. */
  subject: string;
  /** Absent unless the provider has verified it. */
  email?: string;
  displayName?: string;
}

/** Each method throws an ApiError unless the token is valid. */
export interface IdentityVerifier {
  hasApple: boolean;
  googleWebClientId: string | null;
  verifyAppleToken(token: PresentedToken): Promise<Identity>;
  verifyGoogleToken(token: PresentedToken): Promise<Identity>;
  verifyOrganizationToken(token: PresentedToken, organization: OrganizationRow): Promise<Identity>;
}

function convertToIdentity(claims: IdentityClaims): Identity {
  return {
    subject: claims.sub,
    email: claims.email_verified ? claims.email : undefined,
    displayName: claims.name,
  };
}

export function createIdentityVerifier(
  { APPLE_CLIENT_ID, GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID }: IdentitySettings,
  keySetUrls = KEY_SET_URLS
): IdentityVerifier {
  const appleKeySet = createRemoteJWKSet(new URL(keySetUrls.apple));
  const googleKeySet = createRemoteJWKSet(new URL(keySetUrls.google));
  const getOrganizationKeySet = memoize(createDiscoveredKeySet);

  return {
    hasApple: APPLE_CLIENT_ID !== undefined,
    googleWebClientId: GOOGLE_WEB_CLIENT_ID ?? null,

    async verifyAppleToken({ identityToken, nonce }) {
      if (!APPLE_CLIENT_ID)
        throw new ApiError('method_not_configured', 'APPLE_CLIENT_ID is not set');
      if (!nonce) throw new ApiError('invalid_request', 'nonce is required for Apple');
      const claims = await verifyIdentityToken(identityToken, {
        keySet: appleKeySet,
        issuer: APPLE_ISSUER,
        audience: APPLE_CLIENT_ID,
        nonce: hash('sha256', nonce),
      });
      return convertToIdentity(claims);
    },

    async verifyGoogleToken({ identityToken }) {
      if (!GOOGLE_WEB_CLIENT_ID)
        throw new ApiError('method_not_configured', 'GOOGLE_WEB_CLIENT_ID is not set');
      const claims = await verifyIdentityToken(identityToken, {
        keySet: googleKeySet,
        issuer: GOOGLE_ISSUERS,
        audience: compact([GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID]),
      });
      return convertToIdentity(claims);
    },

    async verifyOrganizationToken({ identityToken, nonce }, { issuer, clientId }) {
      const claims = await verifyIdentityToken(identityToken, {
        keySet: getOrganizationKeySet(issuer),
        issuer,
        audience: clientId,
        nonce,
      });
      // A directory that assigns its users' addresses may omit `email_verified`.
      return convertToIdentity({ email_verified: true, ...claims });
    },
  };
}
