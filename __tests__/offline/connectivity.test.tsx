import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '../../src/api/client';
import { useApplicationState, useApply } from '../../src/hooks/useApplications';
import { useIsOnline } from '../../src/hooks/useIsOnline';
import { DEFAULT_JOB_FILTERS, useJobs } from '../../src/hooks/useJobs';
import { respondWith, respondWithError } from '../support/FakeApi';
import { FakeSocket } from '../support/FakeSocket';
import { createApplication, createJob, createPage } from '../support/records';
import { advanceTime, runAction, TestDevice } from '../support/TestDevice';

const job = createJob();

async function launchJobsScreen() {
  const device = new TestDevice();
  device.api.handle('GET /jobs', () => respondWith(createPage([job])));
  device.api.handle('POST /jobs/job-1/apply', () => respondWith(createApplication(job)));
  const app = await device.launch(() => ({
    isOnline: useIsOnline(),
    jobs: useJobs(DEFAULT_JOB_FILTERS),
    application: useApplicationState(job),
    apply: useApply(),
  }));
  return { device, app };
}

test("NetInfo's reachability check uses the app's own server", async () => {
  await launchJobsScreen();
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: 'http://api.test/healthz' }),
  );
});

test.each([
  [true, null, true],
  [true, false, false],
  [false, false, false],
])('connected %s and reachable %s is online: %s', async (isConnected, isReachable, expected) => {
  const { device, app } = await launchJobsScreen();
  await device.emitNetInfo(isConnected, isReachable);
  expect(app.current.isOnline).toBe(expected);
});

test('a response that is processed after a disconnection does not count as online', async () => {
  const { device, app } = await launchJobsScreen();
  device.api.handle('GET /jobs', async () => {
    await new Promise((resolve) => setTimeout(resolve, 100));
    return respondWith(createPage([job]));
  });
  await runAction(() => void app.current.jobs.refresh());
  await device.setOnline(false);
  await advanceTime(100);
  expect(app.current.isOnline).toBe(false);
});

test('a reachable server overrides a NetInfo that wrongly reports no connection', async () => {
  const { device, app } = await launchJobsScreen();
  await device.emitNetInfo(false, false);
  await advanceTime(2_000);
  expect(app.current.isOnline).toBe(true);
});

test('a timeout while NetInfo says online keeps the list and counts as offline', async () => {
  const { device, app } = await launchJobsScreen();
  device.api.connection = 'stalled';
  await runAction(() => void app.current.jobs.refresh());
  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(app.current.isOnline).toBe(false);
  expect(app.current.jobs.items).toEqual([job]);
  expect(screen.getByText('The internet is too slow right now. Try again.')).toBeTruthy();
});

test('a write that timed out is sent with no NetInfo event', async () => {
  const { device, app } = await launchJobsScreen();
  device.api.connection = 'stalled';
  await runAction(() => app.current.apply(job));
  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(app.current.application).toEqual({ status: 'applied', isWaiting: true });

  device.api.connection = 'online';
  await advanceTime(5_000);
  expect(device.api.countRequests('POST /jobs/job-1/apply')).toBe(1);
  expect(app.current.application).toEqual({ status: 'applied', isWaiting: false });
});

test('the app comes back online with no NetInfo event and no user action', async () => {
  const { device, app } = await launchJobsScreen();
  device.api.connection = 'offline';
  await runAction(() => app.current.jobs.refresh());
  await advanceTime(600_000);
  expect(app.current.isOnline).toBe(false);

  device.api.connection = 'online';
  await advanceTime(60_000);
  expect(app.current.isOnline).toBe(true);
});

test('the retry toast refetches after a server error', async () => {
  const { device, app } = await launchJobsScreen();
  device.api.handle('GET /jobs', () => respondWithError('internal', 500));
  await runAction(() => app.current.jobs.refresh());

  device.api.handle('GET /jobs', () => respondWith(createPage([])));
  await runAction(() => fireEvent.press(screen.getByText('Try again')));
  expect(app.current.jobs.items).toEqual([]);
});

test('an idle app makes no request in an hour', async () => {
  const { device } = await launchJobsScreen();
  await runAction(() => FakeSocket.getLatest().receive([]));
  device.api.requests.length = 0;
  await advanceTime(3_600_000);
  expect(device.api.requests).toEqual([]);
});
