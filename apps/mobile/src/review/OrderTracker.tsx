import type { ReviewOrder, ReviewOrderStatus } from '@quotepin/contracts';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '../design/Icon';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { type ColorName, gap } from '../design/tokens';
import { listOrderSteps, type OrderStep } from './listOrderSteps';

const CURRENT_STEP_ICONS: Record<ReviewOrderStatus, { glyph: IconGlyph; color: ColorName }> = {
  quoted: { glyph: CircleDot, color: 'warning' },
  paid: { glyph: CircleDot, color: 'accent' },
  in_review: { glyph: CircleDot, color: 'accent' },
  delivered: { glyph: CircleCheck, color: 'success' },
  refunded: { glyph: Undo2, color: 'secondary' },
  failed: { glyph: CircleAlert, color: 'danger' },
};

const OTHER_STEP_ICONS = {
  completed: { glyph: CircleCheck, color: 'success' },
  upcoming: { glyph: Circle, color: 'muted' },
} as const;

function StepRow({ status, state }: OrderStep): ReactNode {
  const { t } = useTranslation();
  const label = t(`review.status.${status}`);
  if (state !== 'current') {
    return (
      <View
        accessible
        aria-label={t(`review.stepState.${state}`, { status: label })}
        style={styles.row}
      >
        <Icon {...OTHER_STEP_ICONS[state]} />
        <Text variant="label" color="muted" style={styles.text}>
          {label}
        </Text>
      </View>
    );
  }
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <Icon {...CURRENT_STEP_ICONS[status]} />
      <View style={styles.text}>
        <Text variant="rowTitle">{label}</Text>
        <Text color="secondary">{t(`review.statusDetail.${status}`)}</Text>
      </View>
    </View>
  );
}

export function OrderTracker({ order }: { order: ReviewOrder }): ReactNode {
  const { t } = useTranslation();
  return (
    <Panel title={t('review.statusTitle')}>
      {listOrderSteps(order).map(step => (
        <StepRow key={step.status} {...step} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: gap.medium, paddingTop: gap.tight },
  text: { flex: 1 },
});
