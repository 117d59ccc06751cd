import type { DiaryEntry } from '../../src/api/types';

export const sampleEntry: DiaryEntry = {
  id: 'a',
  title: 'Plaster work',
  employerName: 'Sample Builders',
  trade: 'mason',
  dailyWage: 900,
  createdAt: '2027-01-04T03:00:00Z',
  days: [
    { date: '2027-01-04', portion: 'full' },
    { date: '2027-01-05', portion: 'half' },
  ],
  payments: [{ id: 'p', kind: 'advance', amount: 500, date: '2027-01-04' }],
};
