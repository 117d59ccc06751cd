import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';

import { useLanguage } from '../contexts/LanguageContext';
import { useSession } from '../contexts/SessionContext';

import { radius } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const FORM_SHEET: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  sheetAllowedDetents: [0.94],
  sheetCornerRadius: radius.sheet,
};

function useStage() {
  const { chosenLanguage } = useLanguage();
  const { session, isSuspended } = useSession();
  if (!session) return chosenLanguage ? 'signedOut' : 'firstLaunch';
  if (isSuspended) return 'suspended';
  return session.hasProfile ? 'ready' : 'setup';
}

/** Each stage has its own screens, and a change of stage opens the first of them. */
export function RootNavigator() {
  const stage = useStage();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'signedOut' && <Stack.Group>{null}</Stack.Group>}
      {stage === 'ready' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={stage}>{null}</Stack.Group>
    </Stack.Navigator>
  );
}
