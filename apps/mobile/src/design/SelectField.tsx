import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';
import { createThemedStyles } from './theme';
import { gap, padding, radius } from './tokens';

const MAX_OPTIONS_WITHOUT_FILTER = 20;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectFieldProps<Value> {
  label: string;
  value: Value;
  options: SelectOption<Value>[];
  onChange(value: Value): void;
}

/** A form field that opens its options in a sheet. */
export function SelectField<Value>({
  label,
  value,
  options,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [filterText, setFilterText] = useState('');
  const valueLabel = options.find(option => option.value === value)?.label ?? t('common.choose');
  const visibleOptions = options.filter(option =>
    `${option.label} ${option.description ?? ''}`
      .toLowerCase()
      .includes(filterText.trim().toLowerCase())
  );

  function selectOption(option: SelectOption<Value>): void {
    setIsOpen(false);
    setFilterText('');
    onChange(option.value);
  }

  return (
    <View style={styles.field}>
      <Text variant="meta" color="secondary">
        {label}
      </Text>
      <Touchable
        aria-label={label}
        aria-valuetext={valueLabel}
        onPress={() => setIsOpen(true)}
        style={styles.control}
      >
        <Text variant="reading" style={styles.value}>
          {valueLabel}
        </Text>
        <Icon glyph={ChevronDown} color="muted" />
      </Touchable>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          {options.length > MAX_OPTIONS_WITHOUT_FILTER && (
            <TextField
              isLabelHidden
              label={t('common.filter')}
              placeholder={t('common.filter')}
              autoCorrect={false}
              value={filterText}
              onChangeText={setFilterText}
            />
          )}
          {visibleOptions.map(option => (
            <MenuRow
              key={String(option.value)}
              label={option.label}
              description={option.description}
              trailingIcon={option.value === value ? Check : undefined}
              onPress={() => selectOption(option)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  field: { gap: 6 },
  control: {
    alignItems: 'center',
    backgroundColor: colors.panel,
    borderColor: colors.border,
    borderRadius: radius.chip,
    borderWidth: 1,
    flexDirection: 'row',
    gap: gap.small,
    minHeight: 48,
    paddingHorizontal: padding.row,
    paddingVertical: gap.small,
  },
  value: { flex: 1 },
}));
