import { emailSchema, textSchema } from '@quotepin/contracts';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { ApiError } from '../../http/apiError';

const CLOCK_TOLERANCE_SEC = 30;
const DISCOVERY_TIMEOUT_MS = 5000;
/** The jose errors that describe the provider's key set. Every other one describes the token. */
const KEY_SET_ERROR_CODES = [errors.JOSEError, errors.JWKSInvalid, errors.JWKSTimeout].map(
  errorClass => errorClass.code
);

const discoveryDocumentSchema = z.object({ jwks_uri: z.url() });

const claimsSchema = z.object({
  sub: textSchema.min(1).max(255),
  email: emailSchema.optional(),
  /** Apple sends a boolean or its string form. */
  email_verified: z.union([z.boolean(), z.stringbool()]).optional(),
  name: textSchema.optional(),
  nonce: z.string().optional(),
});
export type IdentityClaims = z.infer<typeof claimsSchema>;

interface TokenRequirements {
  keySet: JWTVerifyGetKey;
  issuer: string | string[];
  audience: string | string[];
  nonce?: string;
}

/** Finds the keys of `issuer` through OpenID Connect Discovery. A failed discovery is not cached. */
export function createDiscoveredKeySet(issuer: string): JWTVerifyGetKey {
  const documentUrl = `${issuer.replace(/\/$/, '')}/.well-known/openid-configuration`;
  let keySet: JWTVerifyGetKey | undefined;

  async function discoverKeySet(): Promise<JWTVerifyGetKey> {
    const response = await fetch(documentUrl, {
      signal: AbortSignal.timeout(DISCOVERY_TIMEOUT_MS),
    });
    const document = discoveryDocumentSchema.parse(await response.json());
    return createRemoteJWKSet(new URL(document.jwks_uri));
  }

  return async (header, token) => {
    keySet ??= await discoverKeySet();
    return keySet(header, token);
  };
}

function throwVerificationError(error: unknown): never {
  if (error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code))
    throw new ApiError('invalid_identity_token', `identityToken is invalid: ${error.message}`);
  throw new ApiError('identity_provider_unavailable', "The provider's keys could not be fetched");
}

/** Checks the signature, issuer, audience and expiry, and the nonce when one is given. */
export async function verifyIdentityToken(
  identityToken: string,
  { keySet, issuer, audience, nonce }: TokenRequirements
): Promise<IdentityClaims> {
  const { payload } = await jwtVerify(identityToken, keySet, {
    issuer,
    audience,
    requiredClaims: ['exp'],
    clockTolerance: CLOCK_TOLERANCE_SEC,
  }).catch(throwVerificationError);
  const claims = claimsSchema.safeParse(payload);
  if (!claims.success) throw new ApiError('invalid_identity_token', z.prettifyError(claims.error));
  if (nonce !== undefined && claims.data.nonce !== nonce)
    throw new ApiError('invalid_identity_token', 'identityToken was issued for another nonce');
  return claims.data;
}
