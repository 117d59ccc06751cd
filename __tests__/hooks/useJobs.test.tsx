import { useState } from 'react';

import { useJob } from '../../src/hooks/useJob';
import { DEFAULT_JOB_FILTERS, useJobs, type JobFilters } from '../../src/hooks/useJobs';
import { useSaveProfile } from '../../src/hooks/useProfile';
import { respondWith, respondWithError } from '../support/FakeApi';
import { createJob, createPage } from '../support/records';
import { runAction, TestDevice } from '../support/TestDevice';

const nearMason = createJob({ id: 'near-mason', distanceKm: 1, dailyWage: 700 });
const painter = createJob({ id: 'painter', distanceKm: 5, trade: 'painter', dailyWage: 800 });
const farMason = createJob({ id: 'far-mason', distanceKm: 9, dailyWage: 1000 });

function useJobsScreen() {
  const [filters, setFilters] = useState(DEFAULT_JOB_FILTERS);
  return { ...useJobs(filters), setFilters, saveProfile: useSaveProfile().mutateAsync };
}

function createDevice() {
  const device = new TestDevice();
  device.api.handle('GET /jobs', ({ url }) => {
    const cursor = new URL(url).searchParams.get('cursor');
    if (cursor === null) return respondWith(createPage([nearMason, painter], 'second'));
    return cursor === 'second'
      ? respondWith(createPage([farMason]))
      : respondWithError('invalid_request', 400);
  });
  return device;
}

async function launchWithBothPages() {
  const device = createDevice();
  const app = await device.launch(useJobsScreen);
  await runAction(() => app.current.loadMore());
  return { device, app };
}

test('cached pages show at launch before any response', async () => {
  const { device } = await launchWithBothPages();
  await device.exit();
  device.api.connection = 'stalled';
  expect((await device.launch(useJobsScreen)).current.items).toEqual([
    nearMason,
    painter,
    farMason,
  ]);
});

test('restored pages are refetched at launch', async () => {
  const { device } = await launchWithBothPages();
  await device.exit();
  device.api.requests.length = 0;
  const app = await device.launch(useJobsScreen);
  expect(device.api.countRequests('GET /jobs')).toBe(2);
  expect(app.current.error).toBeNull();
});

test('refresh requests the first page only', async () => {
  const { device, app } = await launchWithBothPages();
  device.api.requests.length = 0;
  await runAction(() => app.current.refresh());
  expect(device.api.countRequests('GET /jobs')).toBe(1);
});

test('a refresh that fails keeps every page', async () => {
  const { device, app } = await launchWithBothPages();
  device.api.connection = 'offline';
  await runAction(() => app.current.refresh());
  expect(app.current.items).toHaveLength(3);
});

test.each<[JobFilters, string[]]>([
  [{ radius: 5 }, ['near-mason', 'painter']],
  [{ radius: 50, trade: 'mason' }, ['near-mason', 'far-mason']],
  [{ radius: 10, minWage: 800 }, ['painter', 'far-mason']],
  [{ radius: 10, trade: 'driver' }, []],
])('offline, the uncached filters %j apply to the cached list', async (filters, expectedIds) => {
  const { device, app } = await launchWithBothPages();
  await device.setOnline(false);
  await runAction(() => app.current.setFilters(filters));
  expect(app.current.items?.map(({ id }) => id)).toEqual(expectedIds);
});

test('jobs near the old home are discarded when the home moves', async () => {
  const { device, app } = await launchWithBothPages();
  const profile = {
    name: 'A',
    trade: 'mason',
    experienceYears: 1,
    expectedWage: 800,
    lat: 19,
    lng: 73,
    locality: 'Thane',
  } as const;
  device.api.handle('POST /profile', () => respondWith(profile));
  device.api.handle('GET /jobs', () => respondWithError('internal', 500));
  await runAction(() => app.current.saveProfile(profile));
  expect(app.current.items).toBeUndefined();
});

test('a job opens offline from the cached list', async () => {
  const { device } = await launchWithBothPages();
  await device.exit();
  device.api.connection = 'offline';
  expect((await device.launch(() => useJob(farMason.id))).current.job).toEqual(farMason);
});

test('a cached job that the server has removed is not shown', async () => {
  const { device } = await launchWithBothPages();
  await device.exit();
  device.api.handle('GET /jobs/painter', () => respondWithError('not_found', 404));
  const app = await device.launch(() => useJob(painter.id));
  await runAction(() => app.current.refresh());
  expect(app.current.job).toBeUndefined();
});
