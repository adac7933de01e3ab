import fc from 'fast-check';
import { createTypedRateSchema, formatTypedRate } from '@/lib/billing/typed-rate';
import { findInputError } from '@/lib/validation';

describe('a typed rate', () => {
  test.each([
    ['300', 'USD', '.', 30_000],
    ['0', 'USD', '.', 0],
    ['.5', 'USD', '.', 50],
    ['300.', 'USD', '.', 30_000],
    ['19.99', 'USD', '.', 1999],
    ['162,25', 'EUR', ',', 16_225],
    ['162,25', 'USD', '.', 16_225],
    ['162.25', 'EUR', ',', 16_225],
    ['1,200', 'USD', '.', 120_000],
    ['1.200', 'EUR', ',', 120_000],
    ['1,200.50', 'USD', '.', 120_050],
    ['1.200,50', 'USD', '.', 120_050],
    ['1 200,50', 'EUR', ',', 120_050],
    ['1\u202f200,50\u00a0€', 'EUR', ',', 120_050],
    ["1'200.50", 'CHF', '.', 120_050],
    ['Fr. 1’200.–', 'CHF', '.', 120_000],
    ['120,- €', 'EUR', ',', 12_000],
    [' $300 / hr ', 'USD', '.', 30_000],
    ['US$300', 'USD', '.', 30_000],
    ['300 usd per hour', 'USD', '.', 30_000],
    ['450 zł', 'PLN', ',', 45_000],
    ['₹12,34,567.50', 'INR', '.', 123_456_750],
    ['Rs.1,500/-', 'INR', '.', 150_000],
    ['1.500.000', 'VND', ',', 1_500_000],
    ['１０，０００円', 'JPY', '.', 10_000],
    ['10000.00', 'JPY', '.', 10_000],
    ['12.500', 'KWD', '.', 12_500],
    ['١٢٫٥٠٠', 'KWD', '٫', 12_500],
    ['999,999,999', 'USD', '.', 99_999_999_900],
  ])(
    '%j in %s with decimal separator %j is %d minor units',
    (text, currency, separator, amountMinor) => {
      expect(createTypedRateSchema(currency, separator).parse(text)).toEqual({
        amountMinor,
        currency,
      });
    },
  );

  test.each(['', '  '])('%j is no rate', (text) => {
    expect(createTypedRateSchema('USD', '.').parse(text)).toBeNull();
  });

  test.each([
    ['1.200', 'USD', '.', 'USD has 2 decimals. If “.” separates thousands, leave it out.'],
    ['1,200', 'EUR', ',', 'EUR has 2 decimals. If “,” separates thousands, leave it out.'],
    ['12,500', 'KWD', '.', 'Use “.” for decimals. If “,” separates thousands, leave it out.'],
    ['0.125', 'USD', '.', 'USD has 2 decimals'],
    ['1200,000', 'USD', '.', 'USD has 2 decimals'],
    ['1,200.000', 'USD', '.', 'USD has 2 decimals'],
    ['100.5', 'JPY', '.', 'JPY has no decimals'],
    ['1,2,3', 'USD', '.', 'Check the separators. Use only digits, and “.” for decimals.'],
    ['162 25', 'EUR', ',', 'Check the separators. Use only digits, and “,” for decimals.'],
    ['12..5', 'USD', '.', 'Check the separators. Use only digits, and “.” for decimals.'],
    ['€120', 'USD', '.', 'The currency is USD. Change it, or leave out “€”.'],
    ['120 EUR', 'USD', '.', 'The currency is USD. Change it, or leave out “EUR”.'],
    ['-$50', 'USD', '.', 'A rate can’t be negative'],
    ['1.5k', 'USD', '.', 'Enter one number, such as 150'],
    ['1e3', 'USD', '.', 'Enter one number, such as 150'],
    ['100-150', 'USD', '.', 'Enter one number, such as 150'],
    ['5/min', 'USD', '.', 'Enter one number, such as 150'],
    ['$', 'USD', '.', 'Enter one number, such as 150'],
    ['1000000000', 'USD', '.', 'Enter at most 999,999,999'],
  ])(
    '%j in %s with decimal separator %j is rejected',
    (text, currency, separator, expectedError) => {
      expect(findInputError(createTypedRateSchema(currency, separator), text)).toBe(expectedError);
    },
  );
});

describe('formatTypedRate', () => {
  test.each([
    [30_000, 'USD', '.', '300'],
    [16_250, 'EUR', ',', '162,50'],
    [5, 'USD', '.', '0.05'],
    [10_000, 'JPY', '.', '10000'],
  ])('formats %d %s with %j as %s', (amountMinor, currency, separator, expectedText) => {
    expect(formatTypedRate({ amountMinor, currency }, separator)).toBe(expectedText);
  });

  test('returns text that parses to the same rate', () => {
    const rateArbitrary = fc.record({
      amountMinor: fc.nat(999_999_999),
      currency: fc.constantFrom('USD', 'JPY', 'KWD'),
    });

    fc.assert(
      fc.property(rateArbitrary, fc.constantFrom('.', ',', '٫'), (rate, separator) => {
        const text = formatTypedRate(rate, separator);

        expect(createTypedRateSchema(rate.currency, separator).parse(text)).toEqual(rate);
      }),
      { seed: 2027, numRuns: 500 },
    );
  });
});
