import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { gap, padding } from './tokens';

interface TabHeaderProps {
  title: string;
  /** The header's action buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="pageTitle" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface StackHeaderProps extends TabHeaderProps {
  subtitle?: string;
}

export function StackHeader({ title, subtitle, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      <View style={styles.title}>
        <Text role="heading" variant="headerTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="meta" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 56,
    paddingHorizontal: gap.small,
    paddingVertical: gap.tight,
  },
  tabHeader: { marginTop: gap.small, paddingLeft: padding.page },
  title: { flex: 1 },
});
