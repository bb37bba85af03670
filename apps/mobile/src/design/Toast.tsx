import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describeError } from '../i18n/describeError';
import { Notice, type NoticeProps } from './Notice';
import { createThemedStyles } from './theme';
import { padding } from './tokens';

const TOAST_DURATION_MS = 6000;
/** Below the header, where neither the keyboard, the player nor the tab bar covers it. */
const TOAST_TOP_OFFSET = 64;

type Toast = Pick<NoticeProps, 'message' | 'tone' | 'action'>;

const ShowToastContext = createContext<(toast: Toast) => void>(() => undefined);

export function useToast(): (toast: Toast) => void {
  return useContext(ShowToastContext);
}

/** Returns a function that shows the translated message of any error. */
export function useErrorToast(): (error: unknown) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return useCallback(
    error => showToast({ tone: 'danger', message: describeError(t, error) }),
    [showToast, t]
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast && (
        <Notice
          {...toast}
          action={toast.action && { label: toast.action.label, onPress: runAction }}
          style={[
            styles.toast,
            { top: insets.top + TOAST_TOP_OFFSET, pointerEvents: toast.action ? 'auto' : 'none' },
          ]}
        />
      )}
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: { borderColor: colors.muted, left: padding.row, position: 'absolute', right: padding.row },
}));
