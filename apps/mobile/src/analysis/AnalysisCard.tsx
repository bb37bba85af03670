import type { Analysis } from '@quotepin/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../design/Icon';
import { Card } from '../design/Panel';
import { Text } from '../design/Text';
import { gap } from '../design/tokens';
import { formatDateTime } from '../i18n/formatDate';
import { useAppNavigation } from '../navigation/routes';
import { AnalysisStatusLabel } from './AnalysisStatusLabel';
import { useAnalysisState } from './analysisState';
import { getAnalysisTitle } from './describeAnalysis';
import { MODE_ICONS } from './modeIcons';

export function AnalysisCard({ analysis }: { analysis: Analysis }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const state = useAnalysisState(analysis);
  const firstSupportedClaim = analysis.sections
    .flatMap(section => section.claims)
    .find(claim => claim.markers.length > 0);
  return (
    <Card onPress={() => navigation.navigate('Analysis', { analysisId: analysis.id })}>
      <View style={styles.header}>
        <Icon glyph={MODE_ICONS[analysis.mode]} color="accent" />
        <Text variant="rowTitle" numberOfLines={2} style={styles.title}>
          {getAnalysisTitle(t, analysis)}
        </Text>
      </View>
      {state.kind === 'done' && (
        <Text color="secondary" numberOfLines={2}>
          {firstSupportedClaim?.text ?? t('analysis.noSupport')}
        </Text>
      )}
      <AnalysisStatusLabel state={state} />
      <Text variant="meta" color="muted">
        {t('analysis.cardSummary', {
          count: analysis.fileIds.length,
          date: formatDateTime(analysis.createdAt),
        })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: gap.small },
  title: { flex: 1 },
});
