import type { Job } from '../../src/api/types';
import { describeJob, quoteEmployerText } from '../../src/speech/jobSpeech';
import { createJob } from '../support/records';

const NOW = Date.parse('2027-01-10T12:00+05:30');
const job = createJob({
  dailyWage: 950,
  distanceKm: 1.2,
  startDate: '2027-01-11',
  durationDays: 6,
});

test.each([
  ['en', 'Mason work, 950 rupees a day, 1 kilometre away, from tomorrow, for 6 days'],
  ['hi', 'राजमिस्त्री का काम, 950 रुपये रोज़, 1 किलोमीटर दूर, कल से, 6 दिन के लिए'],
] as const)('describes a job from its fields in %s', (language, expected) => {
  expect(describeJob(job, language, NOW)).toBe(expected);
});

test.each<[Partial<Job>, string]>([
  [{ distanceKm: 0.4 }, 'less than 1 kilometre away'],
  [{ distanceKm: 2.5 }, '3 kilometres away'],
  [{ startDate: '2027-01-10', durationDays: 1 }, 'from today, for 1 day'],
  [{ startDate: '2027-01-14' }, 'from 14 January'],
  [{ startDate: '2027-01-08' }, 'already started, for 4 days'],
])('describes %j as "%s"', (fields, expected) => {
  expect(describeJob({ ...job, ...fields }, 'en', NOW)).toContain(expected);
});

test('does not use "other" as the name of a trade in Hindi', () => {
  expect(describeJob({ ...job, trade: 'other' }, 'hi', NOW)).toMatch(/^कोई और काम,/);
});

test.each([
  ['Bring your own trowel.', 'en'],
  ['2 BHK फ़्लैट की पुताई', 'hi'],
])('speaks "%s" with the %s voice', (text, language) => {
  expect(quoteEmployerText(text).language).toBe(language);
});
