import type { MediaFile } from '@quotepin/contracts';
import { getTrashDaysLeft } from '@quotepin/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { ButtonRow } from '../design/ButtonRow';
import { Panel } from '../design/Panel';
import { Text } from '../design/Text';
import { formatFileSummary } from '../library/formatFileSummary';
import { useEnqueue } from '../session/useEnqueue';
import { restoreFileOperation } from './operations';

interface TrashedFileCardProps {
  file: MediaFile;
  onPurge(): void;
}

export function TrashedFileCard({ file, onPurge }: TrashedFileCardProps): ReactNode {
  const { t } = useTranslation();
  const restoreFile = useEnqueue(restoreFileOperation);
  const daysLeft = file.deletedAt ? getTrashDaysLeft(file.deletedAt, new Date()) : 0;
  return (
    <Panel>
      <Text variant="rowTitle" numberOfLines={2}>
        {file.title}
      </Text>
      <Text variant="meta" color="muted">
        {t('trash.daysLeft', { count: daysLeft, summary: formatFileSummary(file) })}
      </Text>
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('trash.restore')}
          onPress={() => restoreFile({ fileId: file.id })}
        />
        <Button variant="danger" label={t('trash.purge')} onPress={onPurge} />
      </ButtonRow>
    </Panel>
  );
}
