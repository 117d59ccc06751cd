import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQueryClient } from '@tanstack/react-query';
import { useContext } from 'react';

import { StorageError } from '../../src/api/errors';
import { useApi } from '../../src/contexts/ApiContext';
import { OutboxContext } from '../../src/contexts/OutboxContext';
import { useSession } from '../../src/contexts/SessionContext';
import { respondWith, respondWithError } from '../support/FakeApi';
import { FakeSocket } from '../support/FakeSocket';
import { createApplication, createJob, createPage } from '../support/records';
import { advanceTime, runAction, SESSION_A, SESSION_B, TestDevice } from '../support/TestDevice';

const job = createJob();
const APPLY_ROUTE = 'POST /jobs/job-1/apply';

function useApp() {
  return {
    ...useSession(),
    api: useApi(),
    outbox: useContext(OutboxContext),
    queryClient: useQueryClient(),
  };
}

async function launchWithQueuedApplication() {
  const device = new TestDevice();
  device.api.handle('GET /jobs', () => respondWith(createPage([job])));
  device.api.handle(APPLY_ROUTE, () => respondWith(createApplication(job)));
  const app = await device.launch(useApp);
  await device.setOnline(false);
  await runAction(() => app.current.outbox?.enqueue({ type: 'apply', job }));
  await advanceTime(2_000);
  return { device, app };
}

async function listKeyRoots() {
  return (await AsyncStorage.getAllKeys()).map((key) => key.split('/')[0]);
}

test.each<[string, () => Promise<string | null>]>([
  ['throws', () => Promise.reject(new Error('Could not decrypt'))],
  ['is empty', async () => null],
  ['is corrupt', async () => '{"userId":'],
])('when secure storage %s, the app opens signed out and erases the cache', async (_name, read) => {
  const { device } = await launchWithQueuedApplication();
  device.kill();
  device.sessionStorage.read.mockImplementation(read);

  const app = await device.launch(useApp);
  expect(app.current.session).toBeNull();
  expect(app.current.queryClient.getQueryCache().getAll()).toEqual([]);
  expect(await listKeyRoots()).toEqual(['language', 'outbox']);
});

test('an offline sign-out erases everything but the outbox', async () => {
  const { device, app } = await launchWithQueuedApplication();
  await AsyncStorage.setItem('user/user-a/draft', 'text');
  await runAction(() => app.current.signOut());
  await advanceTime(5_000);

  expect(app.current.session).toBeNull();
  expect(device.storedSession).toBeNull();
  expect(device.push.unregister).toHaveBeenCalled();
  expect(await listKeyRoots()).toEqual(['language', 'outbox']);
});

test('sign-out fails when the stored session cannot be cleared', async () => {
  const device = new TestDevice();
  const app = await device.launch(useApp);
  device.sessionStorage.clear.mockRejectedValue(new Error('Keystore failure'));
  await expect(app.current.signOut()).rejects.toBeInstanceOf(StorageError);
  expect(app.current.session).toEqual(SESSION_A);
});

test.each([
  { session: SESSION_B, expectedTokens: [] },
  { session: SESSION_A, expectedTokens: ['token-a'] },
])(
  'after sign-out and a kill, $session.userId sends only their own items',
  async ({ session, expectedTokens }) => {
    const { device, app } = await launchWithQueuedApplication();
    await runAction(() => app.current.signOut());
    device.kill();

    const relaunched = await device.launch(useApp);
    await device.setOnline(true);
    await runAction(() => relaunched.current.signIn(session));
    await advanceTime(120_000);

    const applyRequests = device.api.requests.filter(({ route }) => route === APPLY_ROUTE);
    expect(applyRequests.map(({ token }) => token)).toEqual(expectedTokens);
    expect(relaunched.current.outbox?.getItems()).toEqual([]);
  },
);

test('deleteAccount leaves nothing of the user', async () => {
  const { device, app } = await launchWithQueuedApplication();
  device.api.handle(APPLY_ROUTE, () => respondWithError('internal', 500));
  await device.setOnline(true);
  await runAction(() => app.current.deleteAccount());
  await advanceTime(5_000);
  expect(device.storedSession).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
});

test('a deletion whose response was lost erases the outbox when the session expires', async () => {
  const { device, app } = await launchWithQueuedApplication();
  await runAction(() => app.current.deleteAccount().catch(() => undefined));
  device.api.handle(APPLY_ROUTE, () => respondWithError('session_expired', 401));
  await device.setOnline(true);
  expect(await AsyncStorage.getAllKeys()).toEqual(['language']);
});

test('a failed deletion keeps the session and the unsent item', async () => {
  const { app } = await launchWithQueuedApplication();
  await runAction(() => app.current.deleteAccount().catch(() => undefined));
  expect(app.current.session).toEqual(SESSION_A);
  expect(await listKeyRoots()).toContain('outbox');
});

test('session_expired signs out and keeps the unsent item', async () => {
  const { device, app } = await launchWithQueuedApplication();
  device.api.handle(APPLY_ROUTE, () => respondWithError('session_expired', 401));
  await device.setOnline(true);
  expect(app.current.session).toBeNull();
  expect(await listKeyRoots()).toEqual(['language', 'outbox']);
});

test('a 401 for a wrong code does not sign out', async () => {
  const device = new TestDevice();
  device.api.handle('POST /aadhaar/confirm', () => respondWithError('invalid_code', 401));
  const app = await device.launch(useApp);
  await runAction(() =>
    expect(app.current.api.POST('/aadhaar/confirm', { body: { code: '0' } })).rejects.toThrow(),
  );
  expect(app.current.session).toEqual(SESSION_A);
});

test("a late session_expired for one user does not end the next user's session", async () => {
  const device = new TestDevice();
  device.api.handle('POST /auth/sign-out', async () => {
    await new Promise((resolve) => setTimeout(resolve, 5_000));
    return respondWithError('session_expired', 401);
  });
  const app = await device.launch(useApp);
  await runAction(() => app.current.signOut());
  await runAction(() => app.current.signIn(SESSION_B));
  await advanceTime(5_000);
  expect(app.current.session).toEqual(SESSION_B);
});

test('live updates set and clear the suspended state', async () => {
  const device = new TestDevice();
  const app = await device.launch(useApp);
  device.api.handle('GET /settings', () => respondWithError('account_suspended', 403));
  await runAction(() => FakeSocket.getLatest().receive(['session']));
  expect(app.current.isSuspended).toBe(true);

  device.api.handle('GET /settings', () => respondWith({ language: 'en' }));
  await runAction(() => FakeSocket.getLatest().receive(['session']));
  expect(app.current.isSuspended).toBe(false);
});
