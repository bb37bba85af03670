import { getUsageResetDate, PLAN_LIMITS } from '@quotepin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { Panel } from '../design/Panel';
import { ProgressBar } from '../design/ProgressBar';
import { Text } from '../design/Text';
import { ValueRow } from '../design/ValueRow';
import { formatDateTime } from '../i18n/formatDate';
import { useAppNavigation } from '../navigation/routes';
import { useAccount } from '../session/useSession';

interface UsageMeterProps {
  label: string;
  used: number;
  limit: number;
}

function UsageMeter({ label, used, limit }: UsageMeterProps): ReactNode {
  const { t } = useTranslation();
  if (limit === Infinity)
    return <ValueRow label={label} value={t('account.usage.usedWithoutLimit', { used })} />;
  return (
    <>
      <ValueRow label={label} value={t('account.usage.usedOfLimit', { used, limit })} />
      <ProgressBar
        label={label}
        fraction={used / limit}
        color={used < limit ? 'accent' : 'warning'}
      />
    </>
  );
}

export function UsagePanel(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { profile, usage } = useAccount();
  const limits = PLAN_LIMITS[profile.plan];
  return (
    <Panel title={t('account.usage.title')}>
      <ValueRow label={t('account.usage.plan')} value={t(`account.usage.plans.${profile.plan}`)} />
      <UsageMeter
        label={t('account.usage.minutes')}
        used={usage.machineMinutes}
        limit={limits.machineMinutes}
      />
      <UsageMeter
        label={t('account.usage.analysisRuns')}
        used={usage.analysisRuns}
        limit={limits.analysisRuns}
      />
      <Text variant="meta" color="muted">
        {t('account.usage.resetDate', { date: formatDateTime(getUsageResetDate(usage.month)) })}
      </Text>
      <Button
        variant={profile.plan === 'free' ? 'filled' : 'outlined'}
        label={t('account.usage.seePlans')}
        onPress={() => navigation.navigate('Paywall', {})}
      />
    </Panel>
  );
}
