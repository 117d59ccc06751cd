import * as fc from 'fast-check';

import { applyDiaryCommand } from '../../src/diary/applyDiaryCommand';
import { listMonths } from '../../src/diary/calendar';

export const RUN_OPTIONS = { seed: 20270110, numRuns: 300 };
export const MONTHS = listMonths('2027-01', 3);

const entryId = fc.constantFrom('a', 'b');
const paymentId = fc.constantFrom('p', 'q', 'r');
const date = fc
  .tuple(fc.constantFrom(...MONTHS), fc.constantFrom('01', '15', '28'))
  .map(([month, day]) => `${month}-${day}`);
const constant = fc.constant;

export const command = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: constant('saveDiaryEntry' as const),
      entryId,
      input: fc
        .integer({ min: 100, max: 5000 })
        .map((dailyWage) => ({ title: '', employerName: '', trade: 'mason' as const, dailyWage })),
    }),
  },
  {
    weight: 8,
    arbitrary: fc.record({
      type: constant('saveDiaryDay' as const),
      entryId,
      date,
      portion: fc.constantFrom('full', 'half'),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      type: constant('saveDiaryPayment' as const),
      entryId,
      paymentId,
      input: fc.record({
        kind: fc.constantFrom('payment', 'advance'),
        amount: fc.integer({ min: 1, max: 20_000 }),
        date,
      }),
    }),
  },
  fc.record({ type: constant('deleteDiaryDay' as const), entryId, date }),
  fc.record({ type: constant('deleteDiaryPayment' as const), entryId, paymentId }),
  fc.record({ type: constant('deleteDiaryEntry' as const), entryId }),
);

export const diary = fc
  .array(command, { minLength: 10, maxLength: 60 })
  .map((commands) =>
    commands.reduce<ReturnType<typeof applyDiaryCommand>>(
      (entries, next) => applyDiaryCommand(entries, next, 0),
      [],
    ),
  );
