import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { exportJWK, generateKeyPair, type JWTPayload, SignJWT } from 'jose';

const ALGORITHM = 'RS256';
const TOKEN_LIFETIME_SEC = 3600;

export interface TestIdentityProvider {
  issuer: string;
  keySetUrl: string;
  /** `claims` override this issuer, a new subject and an expiry in one hour. */
  signToken(claims: JWTPayload): Promise<string>;
  stop(): Promise<void>;
}

/** Serves an OpenID Connect discovery document and a key set on loopback. */
export async function startTestIdentityProvider(): Promise<TestIdentityProvider> {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const keySetUrl = `${issuer}/keys`;
  const documentsByPath: Record<string, object> = {
    '/.well-known/openid-configuration': { issuer, jwks_uri: keySetUrl },
    '/keys': { keys: [await exportJWK(publicKey)] },
  };
  server.on('request', ({ url = '' }, response) =>
    response.end(JSON.stringify(documentsByPath[url]))
  );

  return {
    issuer,
    keySetUrl,
    signToken: claims =>
      new SignJWT({
        iss: issuer,
        sub: randomUUID(),
        exp: Date.now() / 1000 + TOKEN_LIFETIME_SEC,
        ...claims,
      })
        .setProtectedHeader({ alg: ALGORITHM })
        .sign(privateKey),
    async stop() {
      await once(server.close(), 'close');
    },
  };
}
