import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { isRetryable } from '../api/errors';
import { Toast, type ToastContent } from '../components/common/Toast';
import { ToastOverlay } from '../components/common/ToastOverlay';
import { i18n } from '../locales';
import { describeError } from '../utils/errorText';

const DURATION_MS = 5_000;
const DURATION_WITH_ACTION_MS = 10_000;

interface Toasts {
  /** Replaces the toast on display. */
  showToast(content: ToastContent): void;
  /** Describes error, and offers onRetry when repeating the action can succeed. */
  showErrorToast(error: unknown, onRetry?: () => unknown): void;
  hideToast(): void;
  /** Hides a toast that has an action, which belongs to the screen that showed it. */
  hideActionToast(): void;
}

const ToastContext = createContext<Toasts | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(
      () => setContent(null),
      content.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content]);

  const toasts = useMemo<Toasts>(
    () => ({
      showToast: setContent,
      showErrorToast: (error, onRetry) =>
        setContent({
          tone: 'error',
          message: describeError(error, i18n.t),
          action:
            onRetry && isRetryable(error)
              ? { label: i18n.t('common.retry'), onPress: onRetry }
              : undefined,
        }),
      hideToast: () => setContent(null),
      hideActionToast: () => setContent((current) => (current?.action ? null : current)),
    }),
    [],
  );

  return (
    <ToastContext value={toasts}>
      {children}
      {content && (
        <ToastOverlay>
          <Toast {...content} onDismiss={toasts.hideToast} />
        </ToastOverlay>
      )}
    </ToastContext>
  );
}

/** The returned object never changes identity. */
export function useToast(): Toasts {
  const toasts = useContext(ToastContext);
  if (!toasts) throw new Error('useToast requires a ToastProvider');
  return toasts;
}
