import { useLanguage } from '../../src/contexts/LanguageContext';
import { useApply } from '../../src/hooks/useApplications';
import { respondWith } from '../support/FakeApi';
import { FakeSocket } from '../support/FakeSocket';
import { createApplication, createJob, createPage } from '../support/records';
import { advanceTime, runAction, TestDevice } from '../support/TestDevice';

const job = createJob();

function createDevice() {
  const device = new TestDevice();
  device.api.handle('POST /jobs/job-1/apply', () => respondWith(createApplication(job)));
  return device;
}

test('the other lists load after the first page of jobs, with no screen open', async () => {
  const device = createDevice();
  device.api.handle('GET /jobs', async () => {
    await new Promise((resolve) => setTimeout(resolve, 1_000));
    return respondWith(createPage([job]));
  });
  await device.launch(() => null);
  expect(device.api.requests.map(({ route }) => route)).toEqual(['GET /jobs']);

  await advanceTime(1_000);
  expect(device.api.requests.map(({ route }) => route)).toEqual(
    expect.arrayContaining(['GET /applications', 'GET /invitations', 'GET /reports']),
  );
});

test('a live reconnection refetches the lists', async () => {
  const device = createDevice();
  await device.launch(() => null);
  await runAction(() => FakeSocket.getLatest().receive([]));
  await runAction(() => FakeSocket.getLatest().onclose?.({ code: 1006 }));
  await advanceTime(2_000);
  device.api.requests.length = 0;

  await runAction(() => FakeSocket.getLatest().receive([]));
  expect(device.api.countRequests('GET /invitations')).toBe(1);
});

test('a language chosen offline reaches the server on reconnect', async () => {
  const device = createDevice();
  const updates: unknown[] = [];
  device.api.handle('PATCH /settings', async (request) => {
    updates.push(await request.json());
    return respondWith({ language: 'hi' });
  });
  const app = await device.launch(useLanguage);
  await device.setOnline(false);
  await runAction(() => app.current.setLanguage('hi'));
  await device.setOnline(true);
  expect(updates).toEqual([{ language: 'hi' }]);
});

test('push permission is requested at the first application and never again', async () => {
  const device = createDevice();
  const apply = await device.launch(useApply);
  expect(device.push.requestPermission).not.toHaveBeenCalled();
  await runAction(() => apply.current(job));
  await device.exit();

  const relaunchedApply = await device.launch(useApply);
  await runAction(() => relaunchedApply.current(job));
  expect(device.push.requestPermission).toHaveBeenCalledTimes(1);
});

test('a push token obtained offline is registered once on reconnect', async () => {
  const device = createDevice();
  const apply = await device.launch(useApply);
  device.push.requestPermission.mockResolvedValue(true);
  device.push.getToken.mockResolvedValue({ token: 'push-token', platform: 'android' });
  await device.setOnline(false);
  await runAction(() => apply.current(job));

  await device.setOnline(true);
  await device.setOnline(false);
  await device.setOnline(true);
  expect(device.api.countRequests('PUT /device-token')).toBe(1);
});
