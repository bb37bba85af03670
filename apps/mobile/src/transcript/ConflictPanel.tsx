import type { Segment } from '@quotepin/contracts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { createThemedStyles } from '../design/theme';
import { gap, padding } from '../design/tokens';
import { useEnqueue } from '../session/useEnqueue';
import { createEditPayload } from './createEditPayload';
import { editSegmentOperation } from './operations';

/** Shows the other texts of a segment below its current text, and lets the user pick one. */
export function ConflictPanel({ segment }: { segment: Segment }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const editSegment = useEnqueue(editSegmentOperation);

  function keepText(text: string): void {
    editSegment(
      createEditPayload(segment, {
        text,
        resolvedConflictIds: segment.conflicts.map(conflict => conflict.id),
      })
    );
  }

  return (
    <Panel style={styles.panel}>
      <Text variant="label" color="warning">
        {t('transcript.conflictTitle')}
      </Text>
      {segment.conflicts.map(conflict => (
        <View key={conflict.id} style={styles.conflict}>
          <Text variant="reading">{conflict.text}</Text>
          <Button
            variant="outlined"
            label={t('transcript.useOtherText')}
            onPress={() => keepText(conflict.text)}
          />
        </View>
      ))}
      <Button
        variant="outlined"
        label={t('transcript.keepCurrentText')}
        onPress={() => keepText(segment.text)}
      />
    </Panel>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: { borderColor: colors.warning, marginHorizontal: padding.row, marginVertical: gap.tight },
  conflict: { gap: gap.medium },
}));
