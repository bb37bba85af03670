// SCAFFOLD
import type { IdentityProviders } from '../../apps/mobile/src/native/identityProviders';

export function createStandInIdentityProviders(): IdentityProviders {
  return {
    AppleButton: null,
    GoogleButton: null,
    requestAppleToken: async () => null,
    requestGoogleToken: async () => null,
    requestOrganizationToken: async () => null,
  };
}
