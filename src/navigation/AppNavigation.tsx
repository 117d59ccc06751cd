import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { OfflineBannerLayout } from '../components/offline/OfflineBanner';
import { useToast } from '../contexts/ToastContext';
import { colors } from '../theme';
import { RootNavigator } from './RootNavigator';

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

export function AppNavigation() {
  // A retry toast must not outlive the screen, or the user, whose action it repeats.
  const { hideActionToast } = useToast();

  function handleReady() {
    hideSplashScreen();
    hideActionToast();
  }

  return (
    <NavigationContainer theme={theme} onReady={handleReady} onStateChange={hideActionToast}>
      <OfflineBannerLayout>
        <RootNavigator />
      </OfflineBannerLayout>
    </NavigationContainer>
  );
}
