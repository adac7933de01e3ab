import { getCalendars, getLocales } from 'expo-localization';
import type { Locale } from '@/lib/services';
import { WEEKDAYS } from '@/lib/time/local-time';
import { phoneEventsModule } from '@/modules/phone-events';

/** For a language with no country, such as Latin American Spanish. */
const DEFAULT_CURRENCY = 'USD';

export const locale: Locale = {
  getSettings() {
    const [{ languageTag, currencyCode, decimalSeparator }] = getLocales();
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTag,
      currency: currencyCode ?? DEFAULT_CURRENCY,
      decimalSeparator: decimalSeparator ?? '.',
      uses24HourClock: uses24hourClock ?? false,
      // Expo numbers Sunday as 1.
      firstWeekday: WEEKDAYS.find((weekday) => weekday + 1 === firstWeekday) ?? 0,
    };
  },
  getPhoneRegion() {
    const region = phoneEventsModule.getSimRegion() ?? getLocales()[0].regionCode;
    return region ? region.toUpperCase() : null;
  },
};
