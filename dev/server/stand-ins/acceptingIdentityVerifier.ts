// SCAFFOLD
import type { IdentityVerifier } from '../../../apps/server/src/adapters/identity/identityVerifier';

export function createAcceptingIdentityVerifier(): IdentityVerifier {
  return {};
}
