import { getCalendars } from 'expo-localization';
import type { Clock } from '@/lib/services';
import { MINUTE_MS } from '@/lib/time/local-time';
import { phoneEventsModule } from '@/modules/phone-events';

/** Reads the time zone from Android: Hermes's `Date` keeps the zone that the runtime started in. */
export const clock: Clock = {
  getTimeMs: () => Date.now(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getUtcOffsetMinutes: (timeMs) => Math.round(phoneEventsModule.getUtcOffsetMs(timeMs) / MINUTE_MS),
  waitForDuration: (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs)),
};
