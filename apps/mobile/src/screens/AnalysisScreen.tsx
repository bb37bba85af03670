import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnalysisStatusPanel } from '../analysis/AnalysisStatusPanel';
import { ResultActions } from '../analysis/ResultActions';
import { ResultView } from '../analysis/ResultView';
import { getAnalysisTitle } from '../analysis/describeAnalysis';
import { loadResult } from '../analysis/loadResult';
import { EmptyState } from '../design/EmptyState';
import { StackHeader } from '../design/Header';
import { QueryFallback } from '../design/QueryFallback';
import { Screen, ScreenBody } from '../design/Screen';
import { Text } from '../design/Text';
import { formatDateTime } from '../i18n/formatDate';
import type { ScreenProps } from '../navigation/routes';
import { analyses, citations, files, segments } from '../storage/schema';
import { useDatabaseQuery } from '../storage/useDatabaseQuery';

export function AnalysisScreen({ route }: ScreenProps<'Analysis'>): ReactNode {
  const { analysisId } = route.params;
  const { t } = useTranslation();
  const resultQuery = useDatabaseQuery({
    key: ['analysisResult', analysisId],
    tables: [analyses, citations, files, segments],
    load: queries => loadResult(queries, analysisId),
  });
  const result = resultQuery.data;
  return (
    <Screen>
      <StackHeader
        title={t('analysis.title')}
        subtitle={result ? formatDateTime(result.analysis.createdAt) : undefined}
      >
        {result && <ResultActions result={result} />}
      </StackHeader>
      {result === undefined && <QueryFallback query={resultQuery} />}
      {result === null && (
        <EmptyState
          icon={FileX}
          title={t('analysis.missingTitle')}
          message={t('analysis.missingMessage')}
        />
      )}
      {result && (
        <ScreenBody>
          <Text role="heading" variant="heading">
            {getAnalysisTitle(t, result.analysis)}
          </Text>
          {result.analysis.status === 'done' ? (
            <ResultView result={result} />
          ) : (
            <AnalysisStatusPanel analysis={result.analysis} />
          )}
        </ScreenBody>
      )}
    </Screen>
  );
}
