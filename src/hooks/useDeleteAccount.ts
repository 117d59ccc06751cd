import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession } from '../contexts/SessionContext';
import { useToast } from '../contexts/ToastContext';

export function useDeleteAccount() {
  const { t } = useTranslation();
  const { deleteAccount } = useSession();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: deleteAccount,
    // Signing out unmounts the screen, so a callback passed to mutate would not run.
    onSuccess: () => showToast({ message: t('deletion.done'), tone: 'success' }),
  });
}
