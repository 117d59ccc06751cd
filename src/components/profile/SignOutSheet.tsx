import { useTranslation } from 'react-i18next';

import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { useUnsentCount } from '../../hooks/useOutbox';
import { ConfirmSheet, Notice, type SheetProps } from '../common';

export function SignOutSheet({ visible, onClose }: Pick<SheetProps, 'visible' | 'onClose'>) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { showErrorToast } = useToast();
  const unsentCount = useUnsentCount();
  const title = t('profile.signOut.title');
  const message = t('profile.signOut.message');
  const warning = unsentCount > 0 ? t('profile.signOut.unsent', { count: unsentCount }) : '';

  function confirmSignOut() {
    onClose();
    signOut().catch((error: unknown) => showErrorToast(error));
  }

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={title}
      message={message}
      confirmLabel={t('profile.signOut.label')}
      destructive={unsentCount > 0}
      onConfirm={confirmSignOut}
      getSpeech={() => [title, warning, message].map((text) => ({ text }))}
    >
      {warning ? (
        <Notice tone="waiting" icon="time">
          {warning}
        </Notice>
      ) : null}
    </ConfirmSheet>
  );
}
