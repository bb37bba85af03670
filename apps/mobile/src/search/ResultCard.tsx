import type { SearchResult } from '@quotepin/contracts';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../design/Button';
import { Icon } from '../design/Icon';
import { MarkedText } from '../design/MarkedText';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { Touchable } from '../design/Touchable';
import { createThemedStyles } from '../design/theme';
import { gap, padding } from '../design/tokens';
import { formatDate } from '../i18n/formatDate';
import { useAppNavigation } from '../navigation/routes';
import { HitRow } from './HitRow';
import { useOpenHit } from './useOpenHit';
import { useFileHits } from './useSearch';

interface ResultCardProps {
  result: SearchResult;
  queryText: string;
  /** Shows every hit in the file, a page at a time. */
  isExpanded: boolean;
  onExpand(): void;
}

export function ResultCard({
  result,
  queryText,
  isExpanded,
  onExpand,
}: ResultCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { fileId } = result;
  const openHit = useOpenHit(fileId, queryText);
  const hitsQuery = useFileHits(fileId, queryText, isExpanded);
  const pages = hitsQuery.data?.pages ?? [result];
  const hits = pages.flatMap(page => page.hits);

  return (
    <Panel style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('FileDetail', { fileId })}
        style={styles.header}
      >
        <View style={styles.headerTexts}>
          <MarkedText
            variant="rowTitle"
            text={result.title}
            highlightRanges={result.titleHighlightRanges}
          />
          <Text variant="meta" color="muted">
            {formatDate(result.createdAt)}
          </Text>
        </View>
        <Icon glyph={ChevronRight} color="muted" />
      </Touchable>
      {hits.map(hit => (
        <HitRow key={hit.segmentId} hit={hit} onPress={openHit} />
      ))}
      {pages.at(-1)?.hasMoreHits && (
        <View style={styles.footer}>
          <Button
            variant="plain"
            label={t('search.showMoreHits')}
            isLoading={hitsQuery.isFetching}
            onPress={isExpanded ? hitsQuery.fetchNextPage : onExpand}
          />
        </View>
      )}
    </Panel>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: 0, padding: 0 },
  header: { alignItems: 'center', flexDirection: 'row', gap: gap.small, padding: padding.row },
  headerTexts: { flex: 1, gap: 2 },
  footer: { borderTopColor: colors.border, borderTopWidth: 1 },
}));
