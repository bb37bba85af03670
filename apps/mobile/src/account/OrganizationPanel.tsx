import type { Organization } from '@quotepin/contracts';
import { TRASH_RETENTION_DAYS } from '@quotepin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel } from '../design/Panel';
import { StatusLabel } from '../design/StatusLabel';
import { Text } from '../design/Text';
import { gap } from '../design/tokens';

export function OrganizationPanel({ organization }: { organization: Organization }): ReactNode {
  const { t } = useTranslation();
  const { name, complianceStandards, retentionDays } = organization;
  return (
    <Panel title={t('account.organization.title')}>
      <Text variant="headerTitle">{name}</Text>
      {complianceStandards.length > 0 && (
        <>
          <View style={styles.badges}>
            {complianceStandards.map(standard => (
              <StatusLabel key={standard} label={standard} color="success" />
            ))}
          </View>
          <Text variant="meta" color="muted">
            {t('account.organization.standardsSource')}
          </Text>
        </>
      )}
      <Text color="secondary">
        {retentionDays === null
          ? t('account.organization.noRetention')
          : t('account.organization.retention', {
              count: retentionDays,
              trashDays: TRASH_RETENTION_DAYS,
            })}
      </Text>
      <Text color="secondary">{t('account.organization.auditLog')}</Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.small },
});
