import { formatPhoneNumber, normalizePhoneNumber } from '@/lib/calls/phone-number';
import { createTypedNumberSchema, listContactNumbers } from '@/lib/calls/typed-number';
import { findInputError } from '@/lib/validation';

describe('normalizePhoneNumber', () => {
  test.each([
    '(202) 555-0143',
    '202.555.0143',
    '+1 202 555 0143',
    '1-202-555-0143',
    '*672025550143',
    '#31#2025550143',
    '2025550143,,1234#',
    '2025550143;99',
    '202-555-0143 ext. 12',
    '\u202a+1 202\u2011555\u20110143\u202c',
    '２０２５５５０１４３',
  ])('reads %p as +12025550143', (number) => {
    expect(normalizePhoneNumber(number, 'US').phoneNumberE164).toBe('+12025550143');
  });

  test.each([
    ['020 7946 0958', 'GB'],
    ['+44 (0)20 7946 0958', 'US'],
    ['011 44 20 7946 0958', 'US'],
    ['+442079460958', null],
  ])('reads %p in region %p as a British number', (number, region) => {
    expect(normalizePhoneNumber(number, region).phoneNumberE164).toBe('+442079460958');
  });

  test.each(['*86', '911', '555-0143', '*21*2025550143#'])(
    'keeps only the raw number for %p',
    (number) => {
      expect(normalizePhoneNumber(number, 'US')).toEqual({
        phoneNumberE164: null,
        rawNumber: number,
      });
    },
  );

  test.each(['', '-1', '-2', '-3'])('treats %p as withheld', (number) => {
    expect(normalizePhoneNumber(number, 'US')).toEqual({ phoneNumberE164: null, rawNumber: '' });
  });
});

test.each([
  ['US', '(202) 555-0143'],
  ['GB', '+1 202 555 0143'],
])('formats a US number in region %s as %s', (region, expectedText) => {
  expect(formatPhoneNumber('+12025550143', region)).toBe(expectedText);
});

test.each([
  [' ', 'Enter a phone number'],
  ['555-0143', 'Enter one full number with its area code, or with + and its country code'],
])('rejects the typed number %p', (number, expectedError) => {
  expect(findInputError(createTypedNumberSchema('US'), number)).toBe(expectedError);
});

test('lists each full number of a contact once', () => {
  const contact = {
    name: 'Dana',
    numbers: ['(202) 555-0143', '+12025550143', '*86', '4155550112'],
  };

  expect(listContactNumbers(contact, 'US')).toEqual(['+12025550143', '+14155550112']);
});
