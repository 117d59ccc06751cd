import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { useLanguage } from '../contexts/LanguageContext';
import { useSession } from '../contexts/SessionContext';
import { AadhaarVerifyScreen } from '../screens/aadhaar/AadhaarVerifyScreen';
import { DiaryEntryFormScreen } from '../screens/diary/DiaryEntryFormScreen';
import { DiaryEntryScreen } from '../screens/diary/DiaryEntryScreen';
import { DiaryPaymentScreen } from '../screens/diary/DiaryPaymentScreen';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { JobDetailScreen } from '../screens/jobs/JobDetailScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { LanguageScreen } from '../screens/onboarding/LanguageScreen';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { SignInCodeScreen } from '../screens/onboarding/SignInCodeScreen';
import { SignInScreen } from '../screens/onboarding/SignInScreen';
import { ChangeLocationScreen } from '../screens/profile/ChangeLocationScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/profile/EditProfileScreen';
import { BlockedEmployersScreen } from '../screens/reports/BlockedEmployersScreen';
import { MyReportsScreen } from '../screens/reports/MyReportsScreen';
import { ReportScreen } from '../screens/reports/ReportScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { PrivacyNoticeScreen } from '../screens/settings/PrivacyNoticeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SuspendedScreen } from '../screens/suspension/SuspendedScreen';
import { radius } from '../theme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const FORM_SHEET: NativeStackNavigationOptions = {
  // An iOS formSheet resizes a scroll view over the header and footer. A modal looks the same.
  presentation: Platform.OS === 'ios' ? 'modal' : 'formSheet',
  sheetAllowedDetents: [0.94],
  sheetCornerRadius: radius.sheet,
};

function useStage() {
  const { chosenLanguage } = useLanguage();
  const { session, isSuspended } = useSession();
  // On iOS a session outlives a reinstall, and the language does not.
  if (!chosenLanguage) return 'firstLaunch';
  if (!session) return 'signedOut';
  if (isSuspended) return 'suspended';
  return session.hasProfile ? 'ready' : 'setup';
}

/** Each stage has its own screens, and a change of stage opens the first of them. */
export function RootNavigator() {
  const stage = useStage();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {stage === 'firstLaunch' && <Stack.Screen name="Language" component={LanguageScreen} />}
      {stage === 'signedOut' && (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        </Stack.Group>
      )}
      {stage === 'setup' && <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />}
      {stage === 'suspended' && <Stack.Screen name="Suspended" component={SuspendedScreen} />}
      {stage === 'ready' && (
        <Stack.Group>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="JobDetail" component={JobDetailScreen} />
          <Stack.Screen name="Report" component={ReportScreen} options={FORM_SHEET} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="ChangeLocation" component={ChangeLocationScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="AadhaarVerify" component={AadhaarVerifyScreen} />
          <Stack.Screen name="MyReports" component={MyReportsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="BlockedEmployers" component={BlockedEmployersScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Diary" component={DiaryScreen} />
          <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
          <Stack.Screen name="DiaryEntryForm" component={DiaryEntryFormScreen} />
          <Stack.Screen name="DiaryPayment" component={DiaryPaymentScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="PrivacyNotice" component={PrivacyNoticeScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
