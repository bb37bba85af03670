import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles, useColors } from './theme';
import { fonts, gap, padding, radius, typography } from './tokens';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then only for screen readers, as in a search box. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const caption = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text variant="meta" color="secondary">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      {caption !== undefined && (
        <Text aria-live="polite" variant="meta" color={error === undefined ? 'muted' : 'danger'}>
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  input: {
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderRadius: radius.chip,
    borderWidth: 1,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.reading.fontSize,
    minHeight: 48,
    paddingHorizontal: padding.row,
    paddingVertical: gap.medium,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
