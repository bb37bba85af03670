import { MAX_VOCABULARY_TERM_COUNT, MAX_VOCABULARY_TERM_LENGTH } from '@quotepin/contracts';
import { without } from 'es-toolkit';
import type { TFunction } from 'i18next';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../design/Button';
import { IconButton } from '../design/IconButton';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { TextField } from '../design/TextField';
import { gap } from '../design/tokens';
import { DiscardGuard } from '../navigation/DiscardGuard';
import { useAccount } from '../session/useSession';
import { addVocabularyTerms } from './addVocabularyTerms';
import { useUpdateAccount } from './useUpdateAccount';

function describeExceededLimit(t: TFunction, vocabulary: string[]): string | undefined {
  if (vocabulary.length > MAX_VOCABULARY_TERM_COUNT)
    return t('account.vocabulary.tooMany', { limit: MAX_VOCABULARY_TERM_COUNT });
  if (vocabulary.some(term => term.length > MAX_VOCABULARY_TERM_LENGTH))
    return t('account.vocabulary.tooLong', { limit: MAX_VOCABULARY_TERM_LENGTH });
  return undefined;
}

export function VocabularyEditor(): ReactNode {
  const { t } = useTranslation();
  const { vocabulary } = useAccount().profile;
  const updateAccount = useUpdateAccount();
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';
  const extendedVocabulary = addVocabularyTerms(vocabulary, text);
  const error = describeExceededLimit(t, extendedVocabulary);
  // Each request replaces the whole list, so only one runs at a time.
  const canAdd = hasText && error === undefined && !updateAccount.isPending;

  function addTerms(): void {
    if (canAdd)
      updateAccount.mutate({ vocabulary: extendedVocabulary }, { onSuccess: () => setText('') });
  }

  return (
    <>
      <TextField
        label={t('account.vocabulary.field')}
        hint={t('account.vocabulary.fieldHint')}
        error={error}
        value={text}
        onChangeText={setText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={addTerms}
      />
      <Button
        label={t('account.vocabulary.add')}
        isDisabled={!canAdd}
        isLoading={updateAccount.isPending}
        onPress={addTerms}
      />
      <Panel
        title={t('account.vocabulary.termCount', {
          count: vocabulary.length,
          limit: MAX_VOCABULARY_TERM_COUNT,
        })}
      >
        {vocabulary.length === 0 && <Text color="secondary">{t('account.vocabulary.empty')}</Text>}
        {vocabulary.map(term => (
          <View key={term} style={styles.row}>
            <Text variant="reading" style={styles.term}>
              {term}
            </Text>
            <IconButton
              icon={X}
              color="muted"
              label={t('account.vocabulary.remove', { term })}
              isDisabled={updateAccount.isPending}
              onPress={() => updateAccount.mutate({ vocabulary: without(vocabulary, term) })}
            />
          </View>
        ))}
      </Panel>
      <DiscardGuard
        isActive={hasText}
        title={t('account.vocabulary.discardTitle')}
        message={t('account.vocabulary.discardMessage')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -gap.small,
    marginVertical: -gap.tight,
  },
  term: { flex: 1 },
});
