// Import this file before the adapter under test.
import { getCalendars, getLocales } from 'expo-localization';
import type { Calendar, Locale } from 'expo-localization';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

/** The defaults are those of a phone in New York. */
export function setLocalization(locale: Partial<Locale> = {}, calendar: Partial<Calendar> = {}) {
  const defaultLocale = {
    languageTag: 'en-US',
    regionCode: 'US',
    currencyCode: 'USD',
    decimalSeparator: '.',
  };
  const defaultCalendar = { timeZone: 'America/New_York', uses24hourClock: false, firstWeekday: 1 };
  jest.mocked(getLocales).mockReturnValue([{ ...defaultLocale, ...locale } as Locale]);
  jest.mocked(getCalendars).mockReturnValue([{ ...defaultCalendar, ...calendar } as Calendar]);
}
