import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '../design/Sheet';
import { Text } from '../design/Text';
import { EmailForm } from './EmailForm';
import { signInWithOrganization } from './providerSignIn';
import { useAuth } from './useAuth';

interface OrganizationSignInSheetProps {
  initialEmail: string;
  onClose(): void;
}

export function OrganizationSignInSheet({
  initialEmail,
  onClose,
}: OrganizationSignInSheetProps): ReactNode {
  const { t } = useTranslation();
  const auth = useAuth();
  return (
    <Sheet title={t('auth.organizationTitle')} onClose={onClose}>
      <Text color="secondary">{t('auth.organizationMessage')}</Text>
      <EmailForm
        initialEmail={initialEmail}
        fieldLabel={t('auth.workEmail')}
        submitLabel={t('auth.continue')}
        onSubmit={email => signInWithOrganization(auth, email)}
      />
    </Sheet>
  );
}
