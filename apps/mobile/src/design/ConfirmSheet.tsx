import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="secondary">{message}</Text>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'filled'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={t('common.cancel')} variant="outlined" onPress={onClose} />
    </Sheet>
  );
}
