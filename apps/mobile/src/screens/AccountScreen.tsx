import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountMenu } from '../account/AccountMenu';
import { OrganizationPanel } from '../account/OrganizationPanel';
import { ProfilePanel } from '../account/ProfilePanel';
import { SignOutButton } from '../account/SignOutButton';
import { UsagePanel } from '../account/UsagePanel';
import { VerifyEmailNotice } from '../auth/VerifyEmailNotice';
import { TabHeader } from '../design/Header';
import { Screen, ScreenBody } from '../design/Screen';
import { SyncBanner } from '../library/SyncBanner';
import { useAccount } from '../session/useSession';

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { organization } = useAccount();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Account')} />
      <SyncBanner />
      <ScreenBody>
        <ProfilePanel />
        <VerifyEmailNotice />
        {organization && <OrganizationPanel organization={organization} />}
        <UsagePanel />
        <AccountMenu />
        <SignOutButton />
      </ScreenBody>
    </Screen>
  );
}
