import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DataProvider } from './contexts/DataProvider';
import { InviteCodeProvider } from './contexts/InviteCodeContext';
import { LanguageProvider } from './contexts/LanguageContext';
import { ServicesContext } from './contexts/ServicesContext';
import { ToastProvider } from './contexts/ToastContext';
import { WelcomeProvider } from './contexts/WelcomeContext';
import { AppNavigation } from './navigation/AppNavigation';
import { ErrorBoundary } from './screens/crash/ErrorBoundary';
import type { Services } from './services/types';
import { useAppFonts } from './theme';

void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <LanguageProvider>
              <ErrorBoundary onError={services.reportCrash}>
                <ToastProvider>
                  <InviteCodeProvider>
                    <DataProvider>
                      <WelcomeProvider>
                        <AppNavigation />
                      </WelcomeProvider>
                    </DataProvider>
                  </InviteCodeProvider>
                </ToastProvider>
              </ErrorBoundary>
            </LanguageProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
