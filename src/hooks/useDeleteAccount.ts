import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../contexts/ApiContext';
import { useSession } from '../contexts/SessionContext';
import { useToast } from '../contexts/ToastContext';

export function useDeleteAccount() {
  const api = useApi();
  const { t } = useTranslation();
  const { eraseAccountData } = useSession();
  const { showToast } = useToast();

  return useMutation({
    mutationFn: () => api.DELETE('/account'),
    // Signing out unmounts the screen, so a callback passed to mutate would not run.
    async onSuccess() {
      await eraseAccountData();
      showToast({ message: t('deletion.done'), tone: 'success' });
    },
  });
}
