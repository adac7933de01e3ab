import { CURRENCY_TABLE } from '@/lib/billing/currency-table';
import { createSearchKey } from '@/lib/text';

export interface Currency {
  code: string;
  name: string;
  symbols: string[];
}

const CURRENCIES = CURRENCY_TABLE.map(([code, name, ...symbols]) => ({ code, name, symbols }));
const COMMON_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'INR', 'JPY'];

/** An unlisted `code`, such as a withdrawn currency on an old phone, is its own name. */
export function getCurrency(code: string): Currency {
  return CURRENCIES.find((currency) => currency.code === code) ?? { code, name: code, symbols: [] };
}

/** Matches any part of a code, name or symbol. Orders `preferredCodes` first, then common ones. */
export function searchCurrencies(searchText: string, preferredCodes: string[]): Currency[] {
  const searchKey = createSearchKey(searchText);
  const leadingCodes = new Set([...preferredCodes, ...COMMON_CODES]);
  const currencies = [
    ...[...leadingCodes].map(getCurrency),
    ...CURRENCIES.filter(({ code }) => !leadingCodes.has(code)),
  ];
  return currencies.filter(({ code, name, symbols }) =>
    createSearchKey([code, name, ...symbols].join(' ')).includes(searchKey),
  );
}

function createSignKey(sign: string): string {
  return sign.replace(/[\s.]/g, '').toUpperCase();
}

/** Whether `sign` is the code, a symbol, or a symbol after the start of the code (`US$`, `C$`). */
export function isCurrencySign(sign: string, { code, symbols }: Currency): boolean {
  const prefixes = ['', code.slice(0, 1), code.slice(0, 2), code];
  const signs = symbols.flatMap((symbol) => prefixes.map((prefix) => prefix + symbol));
  return [code, ...signs].map(createSignKey).includes(createSignKey(sign));
}
