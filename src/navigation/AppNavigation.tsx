import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { OfflineBannerLayout } from '../components/offline/OfflineBanner';
import { colors } from '../theme';
import { RootNavigator } from './RootNavigator';

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

export function AppNavigation() {
  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <OfflineBannerLayout>
        <RootNavigator />
      </OfflineBannerLayout>
    </NavigationContainer>
  );
}
