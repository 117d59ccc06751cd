import { useEffect } from 'react';

import { useLanguage } from '../contexts/LanguageContext';
import { useSettings, useUpdateSettings } from '../hooks/useSettings';
import { subscribeToResume } from '../offline/connectivity';

/** Sends the device's language to the server, which uses it for SMS and push. */
export function useLanguageSync(): void {
  const { language } = useLanguage();
  const serverLanguage = useSettings().data?.language;
  const { mutate: updateSettings } = useUpdateSettings();

  useEffect(() => {
    if (serverLanguage === undefined || serverLanguage === language) return;
    const sendLanguage = () => updateSettings({ language });
    sendLanguage();
    return subscribeToResume(sendLanguage);
  }, [language, serverLanguage, updateSettings]);
}
