import type { PlanOffer } from '@quotepin/contracts';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LimitSummary } from '../billing/LimitSummary';
import { PlanPanel } from '../billing/PlanPanel';
import { PurchaseButton } from '../billing/PurchaseButton';
import { RestoreButton } from '../billing/RestoreButton';
import { useBilling } from '../billing/useBilling';
import { Button } from '../design/Button';
import { StackHeader } from '../design/Header';
import { Notice } from '../design/Notice';
import { QueryFallback } from '../design/QueryFallback';
import { Screen, ScreenBody, ScreenFooter } from '../design/Screen';
import { Text } from '../design/Text';
import type { ScreenProps } from '../navigation/routes';
import { useAccount } from '../session/useSession';

function PlanList({ offers, isPro }: { offers: PlanOffer[]; isPro: boolean }): ReactNode {
  const { t } = useTranslation();
  const { PlanPayment } = useBilling();
  const visibleOffers = isPro ? offers.filter(offer => offer.id === 'pro') : offers;
  return (
    <>
      {visibleOffers.map(offer => (
        <PlanPanel key={offer.id} offer={offer} />
      ))}
      {!isPro && <PlanPayment />}
      <Text color="muted">{t('billing.includedInEveryPlan')}</Text>
      <RestoreButton />
    </>
  );
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { exhaustedLimit } = route.params;
  const { t } = useTranslation();
  const billing = useBilling();
  const plansQuery = useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
  const offers = plansQuery.data;
  const isPro = useAccount().profile.plan === 'pro';
  const [wasProAtMount] = useState(isPro);
  const hasUpgraded = isPro && !wasProAtMount;

  return (
    <Screen>
      <StackHeader title={t('billing.title')} />
      <ScreenBody>
        {hasUpgraded && <Notice tone="success" message={t('billing.upgraded')} />}
        {!hasUpgraded && exhaustedLimit && <LimitSummary exhaustedLimit={exhaustedLimit} />}
        {offers ? <PlanList offers={offers} isPro={isPro} /> : <QueryFallback query={plansQuery} />}
      </ScreenBody>
      {offers && (
        <ScreenFooter>
          {isPro ? (
            <Button label={t('common.done')} onPress={navigation.goBack} />
          ) : (
            <PurchaseButton />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}
