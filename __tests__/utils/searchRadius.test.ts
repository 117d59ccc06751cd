import { chooseWiderRadius } from '../../src/utils/searchRadius';

test('skips wider radii that have no jobs', () => {
  expect(chooseWiderRadius(5, (radius) => radius >= 25)).toBe(25);
});

test('chooses the next radius when none is known to have jobs', () => {
  expect(chooseWiderRadius(10, () => false)).toBe(25);
});

test('has no choice beyond the largest radius', () => {
  expect(chooseWiderRadius(50, () => true)).toBeUndefined();
});
