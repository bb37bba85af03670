import type { ComponentType } from 'react';

export interface IdentityToken {
  identityToken: string;
  /** The raw nonce of the request. Apple's token holds its SHA-256; Google's library sends none. */
  nonce?: string;
  /** Apple reports the name on the first sign-in only, and outside the token. */
  displayName?: string;
}

export interface ProviderButtonProps {
  isDarkTheme: boolean;
  onPress(): void;
}

/** Each request resolves to null when the user cancels. */
export interface IdentityProviders {
  /** Null where the device or the build does not support the provider. */
  AppleButton: ComponentType<ProviderButtonProps> | null;
  GoogleButton: ComponentType<ProviderButtonProps> | null;
  requestAppleToken(): Promise<IdentityToken | null>;
  requestGoogleToken(options: { webClientId: string }): Promise<IdentityToken | null>;
  requestOrganizationToken(options: {
    issuer: string;
    clientId: string;
    email: string;
  }): Promise<IdentityToken | null>;
}
