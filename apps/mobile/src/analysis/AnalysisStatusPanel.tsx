import type { Analysis } from '@quotepin/contracts';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { LoadingState } from '../design/LoadingState';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { useToast } from '../design/Toast';
import { describeErrorCode } from '../i18n/describeError';
import { useAppNavigation } from '../navigation/routes';
import { useSession } from '../session/useSession';
import { AnalysisStatusLabel } from './AnalysisStatusLabel';
import { useAnalysisState } from './analysisState';
import { useRunAnalysis } from './useRunAnalysis';

/** Explains an analysis that has no result, with the action that moves it on. */
export function AnalysisStatusPanel({ analysis }: { analysis: Analysis }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { push } = useSession();
  const showToast = useToast();
  const runAnalysis = useRunAnalysis();
  const state = useAnalysisState(analysis);

  useEffect(() => {
    if (state.kind === 'refused') showToast({ tone: 'danger', message: t('analysis.refused') });
  }, [showToast, state.kind, t]);

  if (state.kind === 'done') return null;
  const isOutOfRuns = state.kind === 'refused' && state.errorCode === 'analysis_runs_exhausted';
  return (
    <Panel>
      <AnalysisStatusLabel state={state} />
      <Text color="secondary">
        {state.kind === 'refused'
          ? describeErrorCode(t, state.errorCode)
          : t(`analysis.statusDetail.${state.kind}`)}
      </Text>
      {state.kind === 'pending' && <LoadingState />}
      {state.kind === 'failed' && (
        <Button
          variant="outlined"
          label={t('analysis.runAgain')}
          onPress={() => runAnalysis(analysis)}
        />
      )}
      {isOutOfRuns && (
        <Button
          variant="outlined"
          label={t('library.seePlans')}
          onPress={() => navigation.navigate('Paywall', { exhaustedLimit: 'analysisRuns' })}
        />
      )}
      {state.kind === 'refused' && !isOutOfRuns && (
        <Button
          variant="outlined"
          label={t('common.retry')}
          onPress={() => push.retryItems(item => item.entityId === analysis.id)}
        />
      )}
    </Panel>
  );
}
