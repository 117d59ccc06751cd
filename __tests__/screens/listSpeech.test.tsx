import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { fireEvent, screen } from '@testing-library/react-native';

import { useApply } from '../../src/hooks/useApplications';
import type { TabParamList } from '../../src/navigation/types';
import { MyJobsScreen } from '../../src/screens/myJobs/MyJobsScreen';
import { respondWithError } from '../support/FakeApi';
import { createJob } from '../support/records';
import { pressButton, runAction, TestDevice } from '../support/TestDevice';

const Tab = createBottomTabNavigator<TabParamList>();

async function openMyJobsAfterApplying(device: TestDevice) {
  const apply = await device.launch(useApply);
  await runAction(() => apply.current(createJob()));
  await device.exit();
  await device.renderScreen(
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={() => null}>
      <Tab.Screen name="MyJobs" component={MyJobsScreen} />
    </Tab.Navigator>,
  );
}

async function readScreenAloud({ speech }: TestDevice): Promise<string> {
  speech.speak.mockResolvedValue();
  await pressButton('Read aloud');
  return speech.speak.mock.calls.map(([text]) => text).join(' ');
}

test('an unsent application is read as unsent, not as waiting for the employer', async () => {
  const device = new TestDevice();
  device.api.connection = 'offline';
  await openMyJobsAfterApplying(device);

  const spokenText = await readScreenAloud(device);

  expect(spokenText).toContain('Will send when online');
  expect(spokenText).not.toContain('Waiting for the employer');
});

test('an application that the server rejected is read with its cause', async () => {
  const device = new TestDevice();
  device.api.handle('POST /jobs/job-1/apply', () => respondWithError('job_closed', 409));
  await openMyJobsAfterApplying(device);

  expect(await readScreenAloud(device)).toContain('Application not sent. This job has closed.');
});

test('reading stops when another list replaces the one being read', async () => {
  const device = new TestDevice();
  device.api.connection = 'offline';
  await openMyJobsAfterApplying(device);
  await pressButton('Read aloud');

  await runAction(() => fireEvent.press(screen.getByRole('tab', { name: 'Invitations' })));

  expect(device.speech.stop).toHaveBeenCalledTimes(1);
});
