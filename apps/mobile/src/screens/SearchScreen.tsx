import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../design/EmptyState';
import { TabHeader } from '../design/Header';
import { Screen } from '../design/Screen';
import { SearchField } from '../search/SearchField';
import { SearchResults } from '../search/SearchResults';
import { useDebouncedValue } from '../useDebouncedValue';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const [inputText, setInputText] = useState('');
  const queryText = useDebouncedValue(inputText);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Search')} />
      <SearchField value={inputText} onChangeText={setInputText} />
      {queryText.trim() === '' ? (
        <EmptyState
          icon={Search}
          title={t('search.introTitle')}
          message={t('search.introMessage')}
        />
      ) : (
        <SearchResults queryText={queryText} />
      )}
    </Screen>
  );
}
