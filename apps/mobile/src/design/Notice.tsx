import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { gap, padding, radius } from './tokens';

const TONE_ICONS = {
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export interface NoticeAction {
  label: string;
  onPress(): void;
}

export interface NoticeProps {
  message: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconGlyph;
  action?: NoticeAction;
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  tone = 'accent',
  icon = TONE_ICONS[tone],
  action,
  style,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.notice, style]}>
      <Icon glyph={icon} color={tone} />
      <Text color="secondary" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="plain" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderRadius: radius.row,
    borderWidth: 1,
    flexDirection: 'row',
    gap: gap.medium,
    paddingHorizontal: padding.row,
  },
  message: { flex: 1, paddingVertical: gap.medium },
  action: { maxWidth: '40%' },
}));
