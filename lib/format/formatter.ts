import { convertToMajorUnits, getMinorUnitDigits } from '@/lib/billing/money';
import type { Money } from '@/lib/billing/money';
import type { Call } from '@/lib/calls/call';
import { UNKNOWN_NUMBER_LABEL } from '@/lib/calls/call-labels';
import { formatPhoneNumber } from '@/lib/calls/phone-number';
import type { CallNumber } from '@/lib/calls/phone-number';
import type { LocaleSettings } from '@/lib/services';
import { getLocalTime } from '@/lib/time/local-time';
import type { LocalTime } from '@/lib/time/local-time';

/** The formats that depend on the phone's settings. */
export interface Formatter {
  /** `3:48 PM` or `15:48`. */
  formatTime(time: LocalTime): string;
  formatStartTime(call: Pick<Call, 'startedAt' | 'utcOffsetMinutes'>): string;
  /** `$1,680.00`. */
  formatMoney(money: Money): string;
  /** `$300/h`, `$162.25/h`. */
  formatRate(hourlyRate: Money): string;
  formatPhoneNumber(phoneNumberE164: string): string;
  /** The formatted number, else the raw number, else "Unknown number". */
  formatCallNumber(call: CallNumber): string;
  /** The contact name, else `formatCallNumber`. */
  formatCaller(call: CallNumber & Pick<Call, 'contactName'>): string;
}

// Constructing an Intl.NumberFormat is slow on Hermes.
const currencyFormats = new Map<string, Intl.NumberFormat>();

function formatCurrency(money: Money, languageTag: string, fractionDigits: number): string {
  const cacheKey = `${languageTag} ${money.currency} ${fractionDigits}`;
  let currencyFormat = currencyFormats.get(cacheKey);
  if (!currencyFormat) {
    currencyFormat = new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency: money.currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    currencyFormats.set(cacheKey, currencyFormat);
  }
  return currencyFormat.format(convertToMajorUnits(money));
}

export function createFormatter(settings: LocaleSettings, phoneRegion: string | null): Formatter {
  function formatTime(time: LocalTime): string {
    if (settings.uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    return `${hour % 12 || 12}:${time.slice(3)} ${hour < 12 ? 'AM' : 'PM'}`;
  }

  function formatCallNumber({ phoneNumberE164, rawNumber }: CallNumber): string {
    if (phoneNumberE164 !== null) return formatPhoneNumber(phoneNumberE164, phoneRegion);
    return rawNumber || UNKNOWN_NUMBER_LABEL;
  }

  return {
    formatTime,
    formatStartTime: (call) => formatTime(getLocalTime(call.startedAt, call.utcOffsetMinutes)),
    formatMoney: (money) =>
      formatCurrency(money, settings.languageTag, getMinorUnitDigits(money.currency)),
    formatRate(hourlyRate) {
      const isWholeAmount = Number.isInteger(convertToMajorUnits(hourlyRate));
      const fractionDigits = isWholeAmount ? 0 : getMinorUnitDigits(hourlyRate.currency);
      return `${formatCurrency(hourlyRate, settings.languageTag, fractionDigits)}/h`;
    },
    formatPhoneNumber: (phoneNumberE164) => formatPhoneNumber(phoneNumberE164, phoneRegion),
    formatCallNumber,
    formatCaller: (call) => call.contactName ?? formatCallNumber(call),
  };
}
