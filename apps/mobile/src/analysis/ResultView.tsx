import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { ClaimView } from './ClaimView';
import { SourceQuote } from './SourceQuote';
import { describeCoverage } from './describeAnalysis';
import type { AnalysisResult } from './loadResult';

export function ResultView({ result }: { result: AnalysisResult }): ReactNode {
  const { t } = useTranslation();
  const { analysis, sources } = result;
  // A template's empty section is shown, to say that nothing was found for it.
  const sections = analysis.sections.filter(
    section => analysis.mode === 'template' || section.claims.length > 0
  );
  // A conflict card holds its quotes already.
  const hasSourceList =
    sources.length > 0 &&
    !sections.every(section => section.claims.every(claim => claim.contradiction));

  return (
    <>
      {sections.length === 0 && (
        <Panel>
          <Text variant="headerTitle">{t('analysis.noSupport')}</Text>
          <Text color="secondary">
            {t(
              analysis.mode === 'contradictions'
                ? 'analysis.noConflictAdvice'
                : 'analysis.noSupportAdvice'
            )}
          </Text>
        </Panel>
      )}
      {sections.map(({ heading, claims }, sectionIndex) => (
        <Fragment key={sectionIndex}>
          {heading !== null && (
            <Text role="heading" variant="headerTitle">
              {heading}
            </Text>
          )}
          {claims.length === 0 && <Text color="muted">{t('analysis.noSupport')}</Text>}
          {claims.map((claim, claimIndex) => (
            <ClaimView key={claimIndex} claim={claim} sources={sources} />
          ))}
        </Fragment>
      ))}
      {hasSourceList && (
        <Panel title={t('analysis.sources')}>
          {sources.map(source => (
            <SourceQuote key={source.marker} source={source} />
          ))}
        </Panel>
      )}
      <Text variant="meta" color="muted">
        {describeCoverage(t, result).join(' ')}
      </Text>
    </>
  );
}
