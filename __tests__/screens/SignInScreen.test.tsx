import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { InviteCodeProvider } from '../../src/contexts/InviteCodeContext';
import { i18n } from '../../src/locales';
import type { RootStackParamList } from '../../src/navigation/types';
import { SignInScreen } from '../../src/screens/onboarding/SignInScreen';
import { respondWith } from '../support/FakeApi';
import { pressButton, runAction, TestDevice } from '../support/TestDevice';

jest.mock('expo-linking', () => ({
  getInitialURL: async () => null,
  addEventListener: () => ({ remove() {} }),
}));

const Stack = createNativeStackNavigator<RootStackParamList>();

function typePhone(phone: string) {
  const field = screen.getByLabelText(i18n.t('onboarding.signIn.phone'));
  return runAction(() => fireEvent.changeText(field, phone));
}

test("one number's rate limit is not shown for the next number", async () => {
  const device = new TestDevice();
  device.storedSession = null;
  device.api.handle('POST /auth/otp/request', () =>
    respondWith({ code: 'rate_limited', message: '', retryAfterSeconds: 600 }, 429),
  );
  await device.renderScreen(
    <InviteCodeProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </InviteCodeProvider>,
  );
  const notice = i18n.t('onboarding.signIn.retryInMinutes', { count: 10 });
  await typePhone('9876543210');
  await pressButton(i18n.t('onboarding.signIn.submit'));
  expect(screen.getByText(notice)).toBeOnTheScreen();

  await typePhone('9876543211');

  expect(screen.queryByText(notice)).toBeNull();
});
