import { MAX_SEARCH_QUERY_LENGTH } from '@quotepin/contracts';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../design/Icon';
import { IconButton } from '../design/IconButton';
import { TextField } from '../design/TextField';
import { gap, MIN_TOUCH_TARGET, padding } from '../design/tokens';

interface SearchFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <TextField
        isLabelHidden
        label={t('search.fieldLabel')}
        placeholder={t('search.placeholder')}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon glyph={Search} color="muted" />
      </View>
      {value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon={X}
            color="muted"
            label={t('search.clear')}
            onPress={() => onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center', marginBottom: gap.small, marginHorizontal: padding.page },
  input: { paddingHorizontal: MIN_TOUCH_TARGET },
  searchIcon: { left: padding.row, pointerEvents: 'none', position: 'absolute' },
  clearButton: { position: 'absolute', right: 0 },
});
