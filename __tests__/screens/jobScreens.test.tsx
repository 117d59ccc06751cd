import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import type { Job } from '../../src/api/types';
import { JobDetail } from '../../src/components/jobDetail/JobDetail';
import { JobHeading } from '../../src/components/jobs/JobHeading';
import { ApplicationCard } from '../../src/components/myJobs/ApplicationCard';
import { JobsScreen } from '../../src/screens/jobs/JobsScreen';
import { getIndiaDate } from '../../src/utils/dates';
import { respondWith } from '../support/FakeApi';
import { createApplication, createEngagement, createJob, createPage } from '../support/records';
import { advanceTime, runAction, TestDevice } from '../support/TestDevice';

jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
// Each render of a card renders its heading, so this spy counts the renders of cards.
jest.mock('../../src/components/jobs/JobHeading', () => ({
  JobHeading: jest.fn(jest.requireActual('../../src/components/jobs/JobHeading').JobHeading),
}));

function createJobs(jobCount: number): Job[] {
  return Array.from({ length: jobCount }, (_, index) =>
    createJob({ id: `job-${index}`, startDate: getIndiaDate() }),
  );
}

async function renderWithJobs(element: ReactElement, jobs: Job[]) {
  const device = new TestDevice();
  device.api.handle('GET /jobs', () => respondWith(createPage(jobs)));
  device.api.handle('POST /jobs/job-0/apply', () => respondWith(createApplication(jobs[0]!)));
  await device.renderScreen(element);
  return device;
}

async function applyToFirstJob() {
  await runAction(() => fireEvent.press(screen.getAllByRole('button', { name: 'Apply' })[0]!));
  await advanceTime(1_000);
}

test('applying on one card re-renders no other card', async () => {
  const device = await renderWithJobs(<JobsScreen />, createJobs(5));
  jest.mocked(JobHeading).mockClear();

  await applyToFirstJob();

  const renderedJobIds = new Set(jest.mocked(JobHeading).mock.calls.map(([{ job }]) => job.id));
  expect(device.api.countRequests('POST /jobs/job-0/apply')).toBe(1);
  expect(renderedJobIds).toEqual(new Set(['job-0']));
});

test('applying gives a light haptic', async () => {
  await renderWithJobs(<JobsScreen />, createJobs(1));
  jest.mocked(impactAsync).mockClear();

  await applyToFirstJob();

  expect(jest.mocked(impactAsync).mock.calls).toEqual([[ImpactFeedbackStyle.Light]]);
});

test('a list of 1,000 jobs mounts only the cards near the viewport', async () => {
  const cardHeight = 160;
  const viewport = { width: 360, height: 640 };
  await renderWithJobs(<JobsScreen />, createJobs(1_000));
  const list = screen.getByTestId('job-list');

  fireEvent(list, 'layout', { nativeEvent: { layout: viewport } });
  fireEvent(list, 'contentSizeChange', viewport.width, 1_000 * cardHeight);
  screen.getAllByTestId('job-card').forEach((card, index) => {
    const layout = { x: 0, y: index * cardHeight, width: viewport.width, height: cardHeight };
    fireEvent(card, 'layout', { nativeEvent: { layout } });
  });
  await advanceTime(1_000);

  expect(screen.getByText('1000 jobs near')).toBeOnTheScreen();
  expect(screen.getAllByTestId('job-card').length).toBeLessThan(30);
});

test('without a Maps key, Job detail has no map and keeps the locality and Apply', async () => {
  const jobs = createJobs(1);
  await renderWithJobs(<JobDetail job={jobs[0]!} onRefresh={async () => {}} />, jobs);

  await applyToFirstJob();

  expect(screen.queryByLabelText('Map of Shakarpur')).toBeNull();
  expect(screen.getByText('Shakarpur')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Applied' })).toBeOnTheScreen();
});

describe('Call on a hired card', () => {
  async function pressCall() {
    const engagement = createEngagement();
    const application = createApplication(createJob(), { status: 'hired', engagement });
    await renderWithJobs(<ApplicationCard application={application} />, []);
    await runAction(() => fireEvent.press(screen.getByRole('button', { name: 'Call' })));
  }

  test('opens the dialler with the contact number', async () => {
    jest.mocked(openURL).mockResolvedValueOnce(true);
    await pressCall();
    expect(openURL).toHaveBeenLastCalledWith('tel:+919000000002');
  });

  test('shows the number when the device has no dialler', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('No activity handles tel: URLs'));
    await pressCall();
    expect(screen.getByText(/Dial \+91 90000 00002/)).toBeOnTheScreen();
  });
});
