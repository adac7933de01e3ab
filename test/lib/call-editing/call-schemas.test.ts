import {
  billedMinutesSchema,
  createCallNumberSchema,
  durationMinutesSchema,
} from '@/lib/call-editing/call-schemas';
import { findInputError } from '@/lib/validation';

describe('durationMinutesSchema', () => {
  test.each([
    ['1', 60],
    [' 30 ', 1800],
    ['007', 420],
    ['1440', 86_400],
    ['1,440', 86_400],
  ])('parses "%s" as %i s', (text, expectedSec) => {
    expect(durationMinutesSchema.parse(text)).toBe(expectedSec);
  });

  test.each(['', '0', '-5', '1441', '99999999999999999999'])('names the range for "%s"', (text) => {
    expect(findInputError(durationMinutesSchema, text)).toBe('Enter 1 to 1,440 minutes');
  });

  test.each(['1.5', '1,5', '1:30', '1e2', 'ten'])('asks for whole minutes for "%s"', (text) => {
    expect(findInputError(durationMinutesSchema, text)).toBe(
      'Enter whole minutes, using digits only',
    );
  });
});

test('billedMinutesSchema accepts 0', () => {
  expect(billedMinutesSchema.parse('0')).toBe(0);
});

describe('createCallNumberSchema', () => {
  const schema = createCallNumberSchema('US');

  test.each(['(202) 555-0143', '202.555.0143', '+1 202 555 0143'])('normalizes %s', (number) => {
    expect(schema.parse(number).phoneNumberE164).toBe('+12025550143');
  });

  test.each(['4021', '*86'])('keeps %s as typed', (number) => {
    expect(schema.parse(number)).toEqual({ phoneNumberE164: null, rawNumber: number });
  });

  test.each(['Dana', '+', '()'])('refuses %s', (number) => {
    expect(findInputError(schema, number)).toBe('Enter one phone number, using digits');
  });
});
