import { getRemainingAnalysisRuns, getUsageMonth } from '@quotepin/core';
import { v4 as createUuid } from 'uuid';

import { useAppNavigation } from '../navigation/routes';
import { useEnqueue } from '../session/useEnqueue';
import { useAccount } from '../session/useSession';
import { type AnalysisSettings, runAnalysisOperation } from './operations';

/** Returns a function that queues an analysis and opens its result, or opens the Paywall at the limit. */
export function useRunAnalysis(): (settings: AnalysisSettings) => void {
  const navigation = useAppNavigation();
  const { profile, usage } = useAccount();
  const enqueueAnalysis = useEnqueue(runAnalysisOperation, ({ id }) =>
    navigation.navigate('Analysis', { analysisId: id })
  );

  return ({ mode, fileIds, prompt, topic, templateId, templateName }) => {
    const now = new Date();
    if (usage.month === getUsageMonth(now) && getRemainingAnalysisRuns(profile.plan, usage) === 0) {
      navigation.navigate('Paywall', { exhaustedLimit: 'analysisRuns' });
      return;
    }
    enqueueAnalysis({
      id: createUuid(),
      ownerId: profile.id,
      createdAt: now.toISOString(),
      mode,
      fileIds,
      prompt,
      topic,
      templateId,
      templateName,
    });
  };
}
