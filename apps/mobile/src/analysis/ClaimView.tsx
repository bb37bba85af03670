import type { ResultClaim } from '@quotepin/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '../design/Notice';
import { Panel } from '../design/Panel';
import { StatusLabel } from '../design/StatusLabel';
import { Text } from '../design/Text';
import { CitationChip } from './CitationChip';
import { SourceQuote } from './SourceQuote';
import type { Source } from './loadResult';

interface ClaimViewProps {
  claim: ResultClaim;
  /** Every source of the analysis. */
  sources: Source[];
}

export function ClaimView({
  claim: { text, markers, contradiction },
  sources,
}: ClaimViewProps): ReactNode {
  const { t } = useTranslation();
  const claimSources = sources.filter(source => markers.includes(source.marker));

  if (contradiction) {
    return (
      <Panel>
        <StatusLabel
          color="warning"
          label={t('analysis.possibleConflict', {
            kind: t(`analysis.contradictionKind.${contradiction.kind}`),
          })}
        />
        <Text variant="label">{text}</Text>
        {claimSources.map(source => (
          <SourceQuote key={source.marker} source={source} />
        ))}
        {contradiction.hasLowConfidence && (
          <Notice tone="warning" message={t('analysis.lowConfidence')} />
        )}
      </Panel>
    );
  }

  const isSupported = claimSources.length > 0;
  return (
    <View>
      <Text selectable variant="reading" color={isSupported ? 'text' : 'muted'}>
        {text}
      </Text>
      {claimSources.map(source => (
        <CitationChip key={source.marker} source={source} />
      ))}
      {!isSupported && (
        <Text variant="meta" color="warning">
          {t('analysis.noSupport')}
        </Text>
      )}
    </View>
  );
}
