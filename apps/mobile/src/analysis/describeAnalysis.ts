import type { Analysis, ResultClaim } from '@quotepin/contracts';
import { formatQuote } from '@quotepin/core';
import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { formatDateTime } from '../i18n/formatDate';
import type { AnalysisResult, Source } from './loadResult';

export function getAnalysisTitle(t: TFunction, { mode, prompt, templateName }: Analysis): string {
  return mode === 'question' ? prompt : (templateName ?? t(`analysis.mode.${mode}`));
}

/** Returns the sentences that say what a result covered and which analyzer made it. */
export function describeCoverage(t: TFunction, { analysis, files }: AnalysisResult): string[] {
  const { coverage, topic, hasPurgedSource } = analysis;
  if (!coverage) return [];
  const { analyzer, contradictionKinds, segmentCount, totalSegmentCount } = coverage;
  const titles = files.map(file => `“${file.title}”`).join(', ');
  const kinds = contradictionKinds
    .map(kind => t(`analysis.contradictionKind.${kind}`).toLowerCase())
    .join(', ');
  return compact([
    topic
      ? t('analysis.coveredTopic', { segmentCount, count: totalSegmentCount, topic, titles })
      : t('analysis.coveredAll', { titles }),
    kinds && t('analysis.checkedKinds', { kinds }),
    hasPurgedSource && t('analysis.purgedSource'),
    t(`analysis.analyzer.${analyzer}`, { defaultValue: t('analysis.otherAnalyzer', { analyzer }) }),
  ]);
}

/** Writes the result as plain text, with every quote and its speaker, file and time. */
export function formatResultDocument(t: TFunction, result: AnalysisResult): string {
  const { analysis, sources } = result;
  const noSupport = t('analysis.noSupport');
  const formatClaim = ({ text, markers }: ResultClaim): string =>
    `- ${text} ${markers.map(marker => `[${marker}]`).join('') || `(${noSupport})`}`;
  const formatSource = ({ marker, quote, speaker, title, target }: Source): string =>
    compact([
      `[${marker}] ${formatQuote({ text: quote, speaker, title, startMs: target.startMs })}`,
      !target.highlight && t('analysis.passageChangedDetail'),
    ]).join('\n');

  const sections = analysis.sections.map(({ heading, claims }) =>
    compact([heading, claims.map(formatClaim).join('\n') || noSupport]).join('\n')
  );
  const paragraphs = [
    `${getAnalysisTitle(t, analysis)}\n${formatDateTime(analysis.createdAt)}`,
    sections.join('\n\n') || noSupport,
    sources.length > 0 && t('analysis.sources'),
    ...sources.map(formatSource),
    describeCoverage(t, result).join(' '),
  ];
  return `${compact(paragraphs).join('\n\n')}\n`;
}
