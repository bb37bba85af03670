import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SignInForm } from '../auth/SignInForm';
import { Logo } from '../design/Logo';
import { Screen, ScreenBody } from '../design/Screen';
import { Text } from '../design/Text';
import { useColors } from '../design/theme';
import { gap, padding } from '../design/tokens';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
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
        <SignInForm />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ brand: { gap: gap.small, paddingVertical: padding.page } });
