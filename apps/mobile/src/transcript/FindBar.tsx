import type { Segment } from '@quotepin/contracts';
import { matchesSearchQuery, type ParsedSearchQuery, parseSearchQuery } from '@quotepin/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../design/IconButton';
import { Text } from '../design/Text';
import { TextField } from '../design/TextField';
import { gap, padding } from '../design/tokens';
import { useDebouncedValue } from '../useDebouncedValue';

interface FindBarProps {
  segments: Segment[];
  onQueryChange(query: ParsedSearchQuery): void;
  onShowMatch(segment: Segment): void;
}

export function FindBar({ segments, onQueryChange, onShowMatch }: FindBarProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [{ matches, matchIndex }, setResult] = useState({
    matches: [] as Segment[],
    matchIndex: 0,
  });

  function showMatch(newMatches: Segment[], index: number): void {
    setResult({ matches: newMatches, matchIndex: index });
    const segment = newMatches[index];
    if (segment) onShowMatch(segment);
  }

  const findMatches = useEffectEvent((queryText: string) => {
    const query = parseSearchQuery(queryText);
    onQueryChange(query);
    showMatch(
      segments.filter(segment => matchesSearchQuery(segment.text, query)),
      0
    );
  });

  const debouncedText = useDebouncedValue(text);
  useEffect(() => findMatches(debouncedText), [debouncedText]);

  const hasMatches = matches.length > 0;
  const moveToMatch = (step: 1 | -1): void =>
    showMatch(matches, (matchIndex + step + matches.length) % matches.length);

  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <TextField
          isLabelHidden
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          label={t('transcript.findField')}
          placeholder={t('transcript.findField')}
          returnKeyType="search"
          value={text}
          onChangeText={setText}
        />
      </View>
      <Text aria-live="polite" variant="timestamp" color="muted">
        {t('transcript.matchPosition', {
          position: hasMatches ? matchIndex + 1 : 0,
          total: matches.length,
        })}
      </Text>
      <IconButton
        icon={ChevronUp}
        label={t('transcript.previousMatch')}
        isDisabled={!hasMatches}
        onPress={() => moveToMatch(-1)}
      />
      <IconButton
        icon={ChevronDown}
        label={t('transcript.nextMatch')}
        isDisabled={!hasMatches}
        onPress={() => moveToMatch(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: gap.tight,
    paddingLeft: padding.page,
    paddingRight: gap.small,
  },
  field: { flex: 1, marginRight: gap.medium },
});
