import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../design/ConfirmSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface DiscardGuardProps {
  isActive: boolean;
  title: string;
  message: string;
}

/** Asks before the back button or gesture leaves the screen. `replace` and `popTo` pass unasked. */
export function DiscardGuard({ isActive, title, message }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [backAction, setBackAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setBackAction(action);
    else navigation.dispatch(action);
  });

  if (!backAction) return null;
  return (
    <ConfirmSheet
      isDestructive
      title={title}
      message={message}
      confirmLabel={t('common.discard')}
      onConfirm={() => navigation.dispatch(backAction)}
      onClose={() => setBackAction(null)}
    />
  );
}
