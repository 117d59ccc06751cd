import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { useToast } from '../contexts/ToastContext';
import { formatPhone } from '../utils/phone';

/** Opens the dialler or the mail app. Where there is none, a toast gives the contact instead. */
export function useContactLinks() {
  const { t } = useTranslation();
  const { showToast } = useToast();

  function openLink(url: string, failureMessage: string) {
    openURL(url).catch(() => showToast({ message: failureMessage, tone: 'error' }));
  }

  return {
    callPhone: (phone: string) =>
      openLink(
        `tel:${phone.replace(/\s/g, '')}`,
        t('suspension.contact.callFailed', { phone: formatPhone(phone) }),
      ),
    writeEmail: (email: string) =>
      openLink(`mailto:${email}`, t('suspension.contact.emailFailed', { email })),
  };
}
