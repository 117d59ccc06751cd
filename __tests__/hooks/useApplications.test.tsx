import { render, screen } from '@testing-library/react-native';

import type { Job } from '../../src/api/types';
import {
  useApplications,
  useApplicationState,
  useApply,
  useWithdraw,
} from '../../src/hooks/useApplications';
import { respondWith, respondWithError } from '../support/FakeApi';
import { FakeSocket } from '../support/FakeSocket';
import { createApplication, createJob, createPage } from '../support/records';
import { advanceTime, runAction, TestDevice } from '../support/TestDevice';

const job = createJob();
const APPLY_ROUTE = 'POST /jobs/job-1/apply';

function useApp() {
  return {
    list: useApplications(),
    state: useApplicationState(job),
    apply: useApply(),
    withdraw: useWithdraw(),
  };
}

function createDevice() {
  const device = new TestDevice();
  device.api.handle(APPLY_ROUTE, () => {
    device.api.handle('GET /applications', () => respondWith(createPage([createApplication(job)])));
    return respondWith(createApplication(job));
  });
  return device;
}

test('a queued application appears in the list as waiting', async () => {
  const device = createDevice();
  const app = await device.launch(useApp);
  await device.setOnline(false);
  await runAction(() => app.current.apply(job));
  expect(app.current.list.items).toMatchObject([{ job, status: 'applied', isWaiting: true }]);
});

test('a queued withdrawal overrides a queued application', async () => {
  const device = createDevice();
  const app = await device.launch(useApp);
  await device.setOnline(false);
  await runAction(() => app.current.apply(job));
  await runAction(() => app.current.withdraw(job));
  expect(app.current.state).toEqual({ status: 'withdrawn', isWaiting: true });
  expect(app.current.list.items).toMatchObject([{ status: 'withdrawn', isWaiting: true }]);
});

test('online, every render after the tap shows applied and not waiting', async () => {
  const renderedStates: unknown[] = [];
  const app = await createDevice().launch(() => {
    const current = useApp();
    renderedStates.push(current.state);
    return current;
  });
  renderedStates.length = 0;
  await runAction(() => app.current.apply(job));

  expect(renderedStates.length).toBeGreaterThan(0);
  for (const state of renderedStates)
    expect(state).toEqual({ status: 'applied', isWaiting: false });
});

test('a list response from before the application does not erase it', async () => {
  const device = createDevice();
  const app = await device.launch(useApp);
  device.api.handle('GET /applications', async () => {
    await new Promise((resolve) => setTimeout(resolve, 3_000));
    return respondWith(createPage([]));
  });
  await runAction(() => void app.current.list.refresh());
  await runAction(() => app.current.apply(job));
  await advanceTime(3_000);
  expect(app.current.list.items).toEqual([createApplication(job)]);
});

test('a delivered application survives an immediate kill and an offline launch', async () => {
  const device = createDevice();
  const app = await device.launch(useApp);
  await runAction(() => app.current.apply(job));
  device.kill();
  device.api.connection = 'offline';

  const relaunched = await device.launch(useApp);
  expect(relaunched.current.list.items).toEqual([createApplication(job)]);
});

test('a rejected application is undone, with a toast that gives the cause', async () => {
  const device = createDevice();
  device.api.handle(APPLY_ROUTE, () => respondWithError('job_closed', 409));
  const app = await device.launch(useApp);
  await runAction(() => app.current.apply(job));
  expect(app.current.state.status).toBeUndefined();
  expect(screen.getByText('Application not sent. This job has closed.')).toBeTruthy();
});

test("a live update changes the state on the job's card", async () => {
  const device = createDevice();
  const app = await device.launch(useApp);
  const hired = createApplication(job, { status: 'hired' });
  device.api.handle('GET /applications', () => respondWith(createPage([hired])));
  await runAction(() => FakeSocket.getLatest().receive(['applications']));
  expect(app.current.state.status).toBe('hired');
});

test('applying to one job does not re-render the card of another', async () => {
  const onRender = jest.fn<void, [string, ReturnType<typeof useApply>]>();
  function Card({ cardJob }: { cardJob: Job }) {
    useApplicationState(cardJob);
    onRender(cardJob.id, useApply());
    return null;
  }
  const cards = [job, createJob({ id: 'job-2' })].map((cardJob) => (
    <Card key={cardJob.id} cardJob={cardJob} />
  ));
  render(<>{cards}</>, { wrapper: createDevice().Providers });
  await advanceTime();
  const apply = onRender.mock.lastCall![1];
  onRender.mockClear();

  await runAction(() => apply(job));
  expect(new Set(onRender.mock.calls.map(([jobId]) => jobId))).toEqual(new Set([job.id]));
});
