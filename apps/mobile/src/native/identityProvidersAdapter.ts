import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  GoogleSigninButton,
  isErrorWithCode,
} from '@react-native-google-signin/google-signin';
import { createElement, type ReactElement } from 'react';
import { Platform, Settings, StyleSheet } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { v4 as createUuid } from 'uuid';

import type { IdentityProviders, IdentityToken, ProviderButtonProps } from './identityProviders';

const ORGANIZATION_REDIRECT_URL = 'app.quotepin://oauth/callback';
// app-auth has no error code for a cancellation. These are AppAuth's Android and iOS messages.
const APP_AUTH_CANCELLATION_PATTERN = /User cancelled flow|org\.openid\.appauth\.general\D+-3\b/;

function AppleProviderButton({ isDarkTheme, onPress }: ProviderButtonProps): ReactElement {
  return createElement(AppleButton, {
    buttonStyle: isDarkTheme ? AppleButton.Style.WHITE : AppleButton.Style.BLACK,
    buttonType: AppleButton.Type.SIGN_IN,
    style: styles.button,
    onPress: () => onPress(),
  });
}

function GoogleProviderButton({ isDarkTheme, onPress }: ProviderButtonProps): ReactElement {
  return createElement(GoogleSigninButton, {
    color: isDarkTheme ? 'dark' : 'light',
    size: GoogleSigninButton.Size.Wide,
    style: styles.button,
    onPress,
  });
}

async function requestAppleToken(): Promise<IdentityToken | null> {
  try {
    // The library generates the nonce, sends its SHA-256 and returns the raw value.
    const { identityToken, nonce, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!identityToken) throw new Error('The Apple credential has no identityToken');
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken, nonce, displayName: displayName || undefined };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === appleAuth.Error.CANCELED) return null;
    throw error;
  }
}

export function createIdentityProviders(): IdentityProviders {
  // AppDelegate.swift registers this setting when the build has a Google client.
  const iosClientId: string | undefined =
    Platform.OS === 'ios' ? Settings.get('googleClientId') : undefined;

  return {
    AppleButton: appleAuth.isSupported ? AppleProviderButton : null,
    GoogleButton: Platform.OS === 'android' || iosClientId ? GoogleProviderButton : null,
    requestAppleToken,

    async requestGoogleToken({ webClientId }) {
      GoogleSignin.configure({ webClientId, iosClientId });
      await GoogleSignin.hasPlayServices();
      const { type, data } = await GoogleSignin.signIn();
      if (type === 'cancelled') return null;
      // With a stored Google session, the next sign-in would skip the account chooser.
      await GoogleSignin.signOut();
      if (!data.idToken) throw new Error('The Google response has no idToken');
      return { identityToken: data.idToken };
    },

    async requestOrganizationToken({ issuer, clientId, email }) {
      const nonce = createUuid();
      try {
        const { idToken } = await authorize({
          issuer,
          clientId,
          redirectUrl: ORGANIZATION_REDIRECT_URL,
          scopes: ['openid', 'email', 'profile'],
          additionalParameters: { login_hint: email, nonce },
        });
        return { identityToken: idToken, nonce };
      } catch (error) {
        if (isErrorWithCode(error) && APP_AUTH_CANCELLATION_PATTERN.test(error.message))
          return null;
        throw error;
      }
    },
  };
}

const styles = StyleSheet.create({
  button: { width: '100%', height: 48 },
});
