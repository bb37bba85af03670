import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusLabel } from '../design/StatusLabel';
import type { AnalysisState } from './analysisState';

const STATE_COLORS = {
  queued: 'secondary',
  pending: 'accent',
  refused: 'warning',
  failed: 'danger',
} as const;

/** Renders nothing for a finished analysis. */
export function AnalysisStatusLabel({ state: { kind } }: { state: AnalysisState }): ReactNode {
  const { t } = useTranslation();
  return (
    kind !== 'done' && (
      <StatusLabel label={t(`analysis.status.${kind}`)} color={STATE_COLORS[kind]} />
    )
  );
}
