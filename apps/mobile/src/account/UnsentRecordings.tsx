import type { MediaFile } from '@quotepin/contracts';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../design/Button';
import { ConfirmSheet } from '../design/ConfirmSheet';
import { MenuRow } from '../design/MenuRow';
import { Panel } from '../design/Panel';
import { ScreenBody, ScreenFooter } from '../design/Screen';
import { Text } from '../design/Text';
import { shareMedia } from '../export/shareExports';
import { formatFileSummary } from '../library/formatFileSummary';
import { useSession } from '../session/useSession';

interface UnsentRecordingsProps {
  files: MediaFile[];
  onErase(): void;
}

/** Offers the recordings of a deleted account for export before they are erased. */
export function UnsentRecordings({ files, onErase }: UnsentRecordingsProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const saveFile = useMutation({ mutationFn: (file: MediaFile) => shareMedia(session, file) });
  return (
    <>
      <ScreenBody>
        <Text variant="reading" color="secondary">
          {t('account.deleted.message')}
        </Text>
        <Panel>
          {files.map(file => (
            <MenuRow
              key={file.id}
              icon={Share}
              label={t('account.deleted.save', { title: file.title })}
              description={formatFileSummary(file)}
              isDisabled={saveFile.isPending}
              onPress={() => saveFile.mutate(file)}
            />
          ))}
        </Panel>
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="danger"
          label={t('account.deleted.erase')}
          isDisabled={saveFile.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </ScreenFooter>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('account.deleted.confirmTitle')}
          message={t('account.deleted.confirmMessage')}
          confirmLabel={t('account.deleted.confirm')}
          onConfirm={onErase}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
