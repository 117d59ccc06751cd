import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../components/common';

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  const title = t('navigation.crash.title');
  const message = t('navigation.crash.message');

  // A crash during launch happens before the navigator has hidden the splash screen.
  useEffect(hideSplashScreen, []);

  return (
    <Screen
      getSpeech={() => [{ text: title }, { text: message }]}
      footer={<Button label={t('navigation.crash.restart')} icon="refresh" onPress={onRestart} />}
    >
      <EmptyState icon="construct" tone="waiting" title={title} message={message} />
    </Screen>
  );
}
