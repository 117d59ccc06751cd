import * as fc from 'fast-check';

import { applyDiaryCommand } from '../../src/diary/applyDiaryCommand';
import { command, diary, RUN_OPTIONS } from './arbitraries';
import { sampleEntry } from './sampleEntry';

test('a replayed command changes nothing', () => {
  fc.assert(
    fc.property(diary, command, (entries, replayed) => {
      const once = applyDiaryCommand(entries, replayed, 0);
      expect(applyDiaryCommand(once, replayed, 1)).toEqual(once);
    }),
    RUN_OPTIONS,
  );
});

test('a command leaves other entries unchanged', () => {
  fc.assert(
    fc.property(diary, command, (entries, next) => {
      const isOther = ({ id }: { id: string }) => id !== next.entryId;
      expect(applyDiaryCommand(entries, next, 0).filter(isOther)).toEqual(entries.filter(isOther));
    }),
    RUN_OPTIONS,
  );
});

test('marking a day again replaces its portion', () => {
  const [entry] = applyDiaryCommand(
    [sampleEntry],
    { type: 'saveDiaryDay', entryId: 'a', date: '2027-01-04', portion: 'half' },
    0,
  );
  expect(entry.days.map(({ portion }) => portion)).toEqual(['half', 'half']);
});

test('correcting the wage keeps the days and payments', () => {
  const input = {
    title: 'Plaster work',
    employerName: 'Sample Builders',
    trade: 'mason' as const,
    dailyWage: 950,
  };
  const entries = applyDiaryCommand(
    [sampleEntry],
    { type: 'saveDiaryEntry', entryId: 'a', input },
    0,
  );
  expect(entries).toEqual([{ ...sampleEntry, dailyWage: 950 }]);
});
