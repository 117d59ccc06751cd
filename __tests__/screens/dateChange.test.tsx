import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { MonthCalendar } from '../../src/components/diary/MonthCalendar';
import { JobCard } from '../../src/components/jobs/JobCard';
import { ApplicationCard } from '../../src/components/myJobs/ApplicationCard';
import { createApplication, createEngagement, createJob } from '../support/records';
import { advanceTime, runAction, TestDevice } from '../support/TestDevice';

const job = createJob({ startDate: '2027-01-11' });

beforeEach(() => jest.setSystemTime(new Date('2027-01-10T23:59:00+05:30')));

async function reopenNextMorning() {
  await runAction(() => focusManager.setFocused(false));
  jest.setSystemTime(new Date('2027-01-11T06:00:00+05:30'));
  await runAction(() => focusManager.setFocused(true));
}

test('a hire for tomorrow reads as today when the app is reopened the next morning', async () => {
  const application = createApplication(job, { status: 'hired', engagement: createEngagement() });
  await new TestDevice().renderScreen(<ApplicationCard application={application} />);
  await reopenNextMorning();
  expect(screen.getByText(/Today, 8:00 am/)).toBeOnTheScreen();
});

test('a job for tomorrow reads as today after midnight passes with the app open', async () => {
  await new TestDevice().renderScreen(<JobCard job={job} hasAcceptedInvitation={false} />);
  await advanceTime(120_000);
  expect(screen.getByText(/Today/)).toBeOnTheScreen();
});

test('the new day can be marked when the diary is reopened the next morning', async () => {
  await new TestDevice().renderScreen(<MonthCalendar marks={new Map()} onPressDay={jest.fn()} />);
  await reopenNextMorning();
  expect(screen.getByRole('button', { name: '11 January' })).toBeEnabled();
});
