import { zodResolver } from '@hookform/resolvers/zod';
import { passwordSignInRequestSchema } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { postPasswordSignIn } from '../api/authApi';
import { useAuth } from '../auth/useAuth';
import { Button } from '../design/Button';
import { FormField } from '../design/FormField';
import { Logo } from '../design/Logo';
import { Screen, ScreenBody } from '../design/Screen';
import { Text } from '../design/Text';
import { useColors } from '../design/theme';
import { gap, padding } from '../design/tokens';

const credentialsSchema = passwordSignInRequestSchema.pick({ email: true, password: true });

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const auth = useAuth();
  const { control, handleSubmit, setFocus } = useForm({ resolver: zodResolver(credentialsSchema) });
  const signIn = useMutation({
    async mutationFn(credentials: z.infer<typeof credentialsSchema>) {
      const deviceName = await auth.device.deviceInfo.getDeviceName();
      await auth.signIn(await postPasswordSignIn(auth.http, { ...credentials, deviceName }));
    },
  });
  const submitForm = handleSubmit(credentials => signIn.mutate(credentials));

  return (
    <Screen>
      <ScreenBody>
        <View style={styles.brand}>
          <Logo size={56} color={colors.accent} />
          <Text role="heading" variant="pageTitle">
            {t('common.appName')}
          </Text>
          <Text variant="reading" color="secondary">
            {t('auth.tagline')}
          </Text>
        </View>
        <FormField
          control={control}
          name="email"
          label={t('auth.email')}
          invalidMessage={t('auth.emailInvalid')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label={t('auth.password')}
          invalidMessage={t('auth.passwordInvalid')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        <Button label={t('auth.signIn')} isLoading={signIn.isPending} onPress={submitForm} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { gap: gap.small, paddingBottom: padding.page, paddingTop: 48 },
});
