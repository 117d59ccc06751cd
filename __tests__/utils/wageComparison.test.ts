import { compareWage } from '../../src/utils/wageComparison';

test.each([
  [950, 'above', 100],
  [875, 'above', 25],
  [874, 'usual', 24],
  [850, 'usual', 0],
  [826, 'usual', 24],
  [825, 'below', 25],
])('against a median of 850, a wage of %d is %s by %d', (dailyWage, level, difference) => {
  expect(compareWage(dailyWage, 850)).toEqual({ level, difference });
});
