import { desc } from 'drizzle-orm';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalysisCard } from '../analysis/AnalysisCard';
import { Button } from '../design/Button';
import { CardList } from '../design/CardList';
import { EmptyState } from '../design/EmptyState';
import { TabHeader } from '../design/Header';
import { IconButton } from '../design/IconButton';
import { QueryFallback } from '../design/QueryFallback';
import { Screen } from '../design/Screen';
import { SyncBanner } from '../library/SyncBanner';
import { useAppNavigation } from '../navigation/routes';
import { analyses } from '../storage/schema';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const historyQuery = useDatabaseQuery({
    key: ['analyses'],
    tables: [analyses],
    load: queries => queries.select().from(analyses).orderBy(desc(analyses.createdAt)),
  });
  const openAsk = (): void => navigation.navigate('Ask', {});

  return (
    <Screen>
      <TabHeader title={t('common.tabs.History')}>
        <IconButton
          icon={Plus}
          color="accent"
          label={t('analysis.newAnalysis')}
          onPress={openAsk}
        />
      </TabHeader>
      <SyncBanner />
      {!historyQuery.data && <QueryFallback query={historyQuery} />}
      {historyQuery.data?.length === 0 && (
        <EmptyState
          icon={MessageSquareQuote}
          title={t('analysis.emptyTitle')}
          message={t('analysis.emptyMessage')}
        >
          <Button label={t('analysis.askQuestion')} onPress={openAsk} />
        </EmptyState>
      )}
      {Boolean(historyQuery.data?.length) && (
        <CardList
          data={historyQuery.data}
          keyExtractor={analysis => analysis.id}
          renderItem={({ item }) => <AnalysisCard analysis={item} />}
        />
      )}
    </Screen>
  );
}
