import type { PlanOffer } from '@quotepin/contracts';
import { PLAN_LIMITS } from '@quotepin/core';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel } from '../design/Panel';
import { StatusLabel } from '../design/StatusLabel';
import { Text } from '../design/Text';
import { gap } from '../design/tokens';
import { useAccount } from '../session/useSession';
import { FeatureRow } from './FeatureRow';
import { formatPrice } from './formatPrice';

export function PlanPanel({ offer }: { offer: PlanOffer }): ReactNode {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const { machineMinutes, analysisRuns } = PLAN_LIMITS[offer.id];
  return (
    <Panel>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {t(`account.usage.plans.${offer.id}`)}
        </Text>
        {offer.id === profile.plan ? (
          <StatusLabel label={t('billing.currentPlan')} color="success" />
        ) : (
          <Text variant="headerTitle">
            {t('billing.monthlyPrice', {
              price: formatPrice(offer.monthlyPriceCents, offer.currency),
            })}
          </Text>
        )}
      </View>
      <FeatureRow icon={AudioLines} text={t('billing.planMinutes', { minutes: machineMinutes })} />
      <FeatureRow
        icon={Sparkles}
        text={
          analysisRuns === Infinity
            ? t('billing.planUnlimitedRuns')
            : t('billing.planRuns', { runs: analysisRuns })
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: gap.medium,
    justifyContent: 'space-between',
  },
});
