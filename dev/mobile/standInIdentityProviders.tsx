import { Button } from '../../apps/mobile/src/design/Button';
import type {
  IdentityProviders,
  IdentityToken,
} from '../../apps/mobile/src/native/identityProviders';

async function requestToken(): Promise<IdentityToken> {
  return { identityToken: 'stand-in' };
}

/** Opens no provider. Only the server's identity stand-in accepts its token. */
export function createStandInIdentityProviders(): IdentityProviders {
  return {
    AppleButton: ({ onPress }) => (
      <Button variant="outlined" label="Sign in with Apple" onPress={onPress} />
    ),
    GoogleButton: ({ onPress }) => (
      <Button variant="outlined" label="Sign in with Google" onPress={onPress} />
    ),
    requestAppleToken: requestToken,
    requestGoogleToken: requestToken,
    requestOrganizationToken: requestToken,
  };
}
