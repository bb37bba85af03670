import { getRemainingMinutes, getUsageResetDate } from '@quotepin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../design/Text';
import { gap } from '../design/tokens';
import { formatDateTime } from '../i18n/formatDate';
import type { RouteParams } from '../navigation/routes';
import { useAccount } from '../session/useSession';

/** Says which limit was reached, and when it resets. */
export function LimitSummary({ exhaustedLimit }: Required<RouteParams['Paywall']>): ReactNode {
  const { t } = useTranslation();
  const { profile, usage } = useAccount();
  const title =
    exhaustedLimit === 'minutes'
      ? t('billing.limitReached.minutes', { count: getRemainingMinutes(profile.plan, usage) })
      : t('billing.limitReached.analysisRuns');
  const date = formatDateTime(getUsageResetDate(usage.month));
  return (
    <View style={styles.summary}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="secondary">{t(`billing.limitReset.${exhaustedLimit}`, { date })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: gap.small } });
