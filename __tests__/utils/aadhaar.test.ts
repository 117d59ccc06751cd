import * as fc from 'fast-check';

import cases from '../../server/internal/model/testdata/aadhaar_cases.json';
import {
  formatAadhaarNumber,
  isValidAadhaarNumber,
  maskAadhaarNumbers,
} from '../../src/utils/aadhaar';

describe('isValidAadhaarNumber', () => {
  test.each(cases.numbers)('$name is valid: $valid', ({ input, valid }) => {
    expect(isValidAadhaarNumber(input)).toBe(valid);
  });
});

describe('formatAadhaarNumber', () => {
  test.each([
    ['9999', '9999'],
    ['99994', '9999 4'],
    ['९९९९-४१०५-७०५८', '9999 4105 7058'],
  ])('formats %s as %s', (input, expected) => {
    expect(formatAadhaarNumber(input)).toBe(expected);
  });
});

describe('maskAadhaarNumbers', () => {
  test.each(cases.masking)('$name', ({ input, expected }) => {
    expect(maskAadhaarNumbers(input)).toBe(expected);
  });

  test('removes an ungrouped number from any surrounding text', () => {
    const surroundingText = fc.string({ unit: fc.constantFrom(...'0129४ -+aक') });
    fc.assert(
      fc.property(surroundingText, surroundingText, (prefix, suffix) => {
        expect(maskAadhaarNumbers(`${prefix}999941057058${suffix}`)).not.toContain('999941057058');
      }),
      { seed: 1 },
    );
  });
});
