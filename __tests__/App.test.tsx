import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';

import { App } from '../src/App';
import type { Services } from '../src/services/types';
import { getIndiaDate } from '../src/utils/dates';
import { respondWith } from './support/FakeApi';
import { createJob, createPage } from './support/records';
import { advanceTime, pressButton, TestDevice } from './support/TestDevice';
import { createFakeServices } from './support/fakeServices';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
}));
jest.mock('expo-linking', () => ({
  getInitialURL: async () => null,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Runs the whole app, with the components that Android uses, for a signed-in worker. */
async function launchApp(overrides: Partial<Services> = {}) {
  const device = new TestDevice();
  const job = createJob({ startDate: getIndiaDate() });
  device.api.handle('GET /jobs', () => respondWith(createPage([job])));
  device.api.handle('GET /jobs/job-1', () => respondWith(job));
  const services = createFakeServices({ sessionStorage: device.sessionStorage, ...overrides });
  render(<App services={services} />);
  await advanceTime(1_000);
}

function launchFromNotification(data: unknown) {
  const subscribeToTaps = (listener: (data: unknown) => void) => {
    listener(data);
    return () => {};
  };
  return launchApp({ push: { ...createFakeServices().push, subscribeToTaps } });
}

test('an invitation notification that launches the app opens Invitations', async () => {
  await launchFromNotification({ type: 'invitation', jobId: 'job-1' });
  expect(screen.getByText('No invitations yet')).toBeOnTheScreen();
});

test('a job alert that launches the app opens Job detail', async () => {
  await launchFromNotification({ type: 'job_alert', jobId: 'job-1' });
  expect(screen.getByText('Build a 40 ft wall.')).toBeOnTheScreen();
});

test('the report form opens from the options sheet of Job detail', async () => {
  await launchApp();
  await pressButton(/Boundary wall brickwork/);
  await pressButton(/Never pay/);
  await pressButton(/Report this job/);
  expect(screen.getByRole('radio', { name: 'Fake job' })).toBeOnTheScreen();
});

test('a session that outlived a reinstall asks for the language first', async () => {
  await AsyncStorage.clear();
  await launchApp();
  expect(screen.getByRole('radio', { name: 'English' })).toBeOnTheScreen();
});
