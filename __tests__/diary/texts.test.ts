import { describeEntry, formatStatement, getEntryTitle } from '../../src/diary/texts';
import { sampleEntry } from './sampleEntry';

test('the statement lists every day and payment with the totals', () => {
  expect(formatStatement(sampleEntry, 'en').split('\n')).toEqual([
    'Work statement: Plaster work',
    'Sample Builders',
    'Wage: ₹900 a day',
    '',
    'Days worked: 1.5. Earned: ₹1,350',
    '4 January 2027: Full day, ₹900',
    '5 January 2027: Half day, ₹450',
    '',
    'Received: ₹500',
    '4 January 2027: Advance, ₹500',
    '',
    '₹850 due',
    'From my RozKaam work diary.',
  ]);
});

test('an overpaid entry is spoken as an advance', () => {
  expect(describeEntry({ ...sampleEntry, days: [] }, 'en')).toBe(
    'Mason work. Earned 0 rupees. Received 500 rupees. 500 rupees taken in advance.',
  );
});

test('an untitled entry of another trade has a grammatical Hindi title', () => {
  expect(getEntryTitle({ ...sampleEntry, title: '', trade: 'other' }, 'hi')).toBe('कोई और काम');
});
