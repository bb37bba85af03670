import { useMutation } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../design/Button';
import { LoadingState } from '../design/LoadingState';
import { Notice } from '../design/Notice';
import { Text } from '../design/Text';
import { useThemeName } from '../design/theme';
import { describeError } from '../i18n/describeError';
import { signInWithApple, signInWithGoogle } from './providerSignIn';
import { useAuth } from './useAuth';
import { useSignInMethods } from './useSignInMethods';

interface OtherSignInMethodsProps {
  onChooseOrganization(): void;
}

/** Shows the methods that the server has configured and this device supports. */
export function OtherSignInMethods({ onChooseOrganization }: OtherSignInMethodsProps): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  const isDarkTheme = useThemeName() === 'dark';
  const { data: methods, error, refetch } = useSignInMethods();
  const signIn = useMutation({ mutationFn: (runSignIn: () => Promise<void>) => runSignIn() });

  if (error) {
    const action = { label: t('common.retry'), onPress: refetch };
    return <Notice tone="warning" message={describeError(t, error)} action={action} />;
  }
  if (!methods || signIn.isPending) return <LoadingState />;

  const { AppleButton, GoogleButton } = auth.device.identityProviders;
  const { hasApple, googleWebClientId, hasOrganizations } = methods;
  const appleButton = hasApple && AppleButton && (
    <AppleButton
      isDarkTheme={isDarkTheme}
      onPress={() => signIn.mutate(() => signInWithApple(auth))}
    />
  );
  const googleButton = googleWebClientId !== null && GoogleButton && (
    <GoogleButton
      isDarkTheme={isDarkTheme}
      onPress={() => signIn.mutate(() => signInWithGoogle(auth, googleWebClientId))}
    />
  );
  if (!appleButton && !googleButton && !hasOrganizations) return null;

  return (
    <>
      <Text variant="status" color="muted" style={styles.separator}>
        {t('auth.otherMethods')}
      </Text>
      {appleButton}
      {googleButton}
      {hasOrganizations && (
        <Button
          variant="outlined"
          icon={Building}
          label={t('auth.signInWithOrganization')}
          onPress={onChooseOrganization}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ separator: { textAlign: 'center' } });
