import type { MediaFile } from '@quotepin/contracts';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../design/Icon';
import { Card } from '../design/Panel';
import { ProgressBar } from '../design/ProgressBar';
import { Text } from '../design/Text';
import { gap } from '../design/tokens';
import { useAppNavigation } from '../navigation/routes';
import { FileStatusLabel } from './FileStatusLabel';
import { formatFileSummary } from './formatFileSummary';
import { useFileState } from './useFiles';

export function FileCard({ file }: { file: MediaFile }): ReactNode {
  const navigation = useAppNavigation();
  const state = useFileState(file);
  return (
    <Card onPress={() => navigation.navigate('FileDetail', { fileId: file.id })}>
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {file.title}
        </Text>
        <Text variant="meta" color="muted">
          {formatFileSummary(file)}
        </Text>
      </View>
      <View style={styles.footer}>
        <FileStatusLabel state={state} />
        {file.tag !== null && (
          <View style={styles.tag}>
            <Icon glyph={Tag} size="small" color="muted" />
            <Text variant="meta" color="secondary" numberOfLines={1} style={styles.tagText}>
              {file.tag}
            </Text>
          </View>
        )}
      </View>
      {'fraction' in state && <ProgressBar label={file.title} fraction={state.fraction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
  footer: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: gap.medium,
    justifyContent: 'space-between',
  },
  tag: { alignItems: 'center', flexDirection: 'row', flexShrink: 1, gap: 6 },
  tagText: { flexShrink: 1 },
});
