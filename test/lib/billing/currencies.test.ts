import { searchCurrencies } from '@/lib/billing/currencies';

function searchCodes(searchText: string, preferredCodes: string[] = []) {
  return searchCurrencies(searchText, preferredCodes).map(({ code }) => code);
}

test.each([
  ['sek', 'SEK'],
  ['swiss', 'CHF'],
  ['€', 'EUR'],
  ['icelandic krona', 'ISK'],
])('a search for %j finds %s', (searchText, expectedCode) => {
  expect(searchCodes(searchText)).toEqual([expectedCode]);
});

test('lists each preferred currency once, before the common ones', () => {
  expect(searchCodes('', ['SEK', 'EUR']).slice(0, 4)).toEqual(['SEK', 'EUR', 'USD', 'GBP']);
});

test('lists a preferred currency that is no longer in circulation', () => {
  expect(searchCodes('hrk', ['HRK'])).toEqual(['HRK']);
});
