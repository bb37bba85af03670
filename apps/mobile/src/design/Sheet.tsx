import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { ScreenFooter } from './Screen';
import { SheetPortal } from './SheetHost';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { gap, padding, radius } from './tokens';

const SLIDE_DISTANCE = 48;
const SLIDE_DURATION_MS = 160;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  headerAction?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <SheetPortal>
      <SheetLayout {...props} />
    </SheetPortal>
  );
}

function useAndroidBackButton(onPress: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress]);
}

function SheetLayout({ title, onClose, children, headerAction, footer }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  useAndroidBackButton(onClose);
  useEffect(
    () =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: SLIDE_DURATION_MS,
        useNativeDriver: true,
      }).start(),
    [translateY]
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.backdrop, { paddingTop: insets.top + padding.page }]}
    >
      <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
      >
        <View style={styles.header}>
          <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {headerAction}
          <IconButton icon={X} label={t('common.close')} color="muted" onPress={onClose} />
        </View>
        <ScrollView
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
        >
          {children}
        </ScrollView>
        {footer !== undefined && <ScreenFooter>{footer}</ScreenFooter>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.backdrop, flex: 1, justifyContent: 'flex-end' },
  sheet: {
    alignSelf: 'center',
    backgroundColor: colors.background,
    borderColor: colors.border,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    borderTopWidth: 1,
    flexShrink: 1,
    maxWidth: 640,
    width: '100%',
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: gap.medium,
    paddingLeft: padding.page,
  },
  title: { flex: 1 },
  content: { gap: gap.medium, padding: padding.page, paddingTop: 0 },
}));
