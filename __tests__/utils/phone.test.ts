import * as fc from 'fast-check';

import { formatPhone, parsePhone } from '../../src/utils/phone';

describe('parsePhone', () => {
  test.each([
    '9876543210',
    '+91 98765 43210',
    '91 98765-43210',
    '098765 43210',
    '0091 9876543210',
    '(+91) 98765 43210',
    '९८७६५४३२१०',
    '\u202a+91 98765 43210\u202c',
  ])('accepts %s', (input) => {
    expect(parsePhone(input)).toEqual({ phone: '+919876543210' });
  });

  test.each([
    ['', 'tooShort'],
    ['987654321', 'tooShort'],
    ['+91 98765 432', 'tooShort'],
    ['98765432101', 'tooLong'],
    ['2123456789', 'notMobile'],
    ['+1 987 654 3210', 'notMobile'],
    ['98765 4321o', 'notDigits'],
  ])('refuses "%s" as %s', (input, problem) => {
    expect(parsePhone(input)).toEqual({ problem });
  });

  test('keeps a leading 91 of ten digits', () => {
    expect(parsePhone('9123456789')).toEqual({ phone: '+919123456789' });
  });

  test('reads every formatted number back', () => {
    fc.assert(
      fc.property(fc.integer({ min: 6_000_000_000, max: 9_999_999_999 }), (number) => {
        const phone = `+91${number}`;
        expect(parsePhone(formatPhone(phone))).toEqual({ phone });
      }),
      { seed: 1 },
    );
  });
});

describe('formatPhone', () => {
  test('groups a mobile number', () => {
    expect(formatPhone('+919876543210')).toBe('+91 98765 43210');
  });

  test('leaves a toll-free number unchanged', () => {
    expect(formatPhone('1800-11-2526')).toBe('1800-11-2526');
  });
});
