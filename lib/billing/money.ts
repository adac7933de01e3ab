/** An integer amount in the minor unit of an ISO 4217 currency. */
export interface Money {
  amountMinor: number;
  currency: string;
}

// The exceptions of ISO 4217. Intl's digits vary by Android version, which would rescale stored rates.
const ZERO_DIGIT_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DIGIT_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

export function getMinorUnitDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.has(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.has(currency) ? 3 : 2;
}

/** For display and spreadsheet cells only; arithmetic stays in minor units. */
export function convertToMajorUnits({ amountMinor, currency }: Money): number {
  return amountMinor / 10 ** getMinorUnitDigits(currency);
}

/** Returns one total per currency, ordered by currency code. */
export function sumByCurrency(amounts: Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { amountMinor, currency } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinor);
  }
  return [...totals]
    .map(([currency, amountMinor]) => ({ amountMinor, currency }))
    .sort((first, second) => (first.currency < second.currency ? -1 : 1));
}
