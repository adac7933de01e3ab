import type { PhoneStore } from '@/dev/fakes/phone-state';
import type { Clock } from '@/lib/services';

const offsetFormats = new Map<string, Intl.DateTimeFormat>();

function getZoneOffsetMinutes(timeZone: string, timeMs: number): number {
  const offsetFormat =
    offsetFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  offsetFormats.set(timeZone, offsetFormat);

  // A zero offset is formatted as plain "GMT".
  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(offsetFormat.format(timeMs)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

/** The clock stands still until it is set. Waiting advances it at once. */
export function createFakeClock(store: PhoneStore): Clock {
  return {
    getTimeMs: () => store.getState().timeMs,
    getTimeZone: () => store.getState().timeZone,
    getUtcOffsetMinutes: (timeMs) => getZoneOffsetMinutes(store.getState().timeZone, timeMs),
    async waitForDuration(durationMs) {
      store.setState(({ timeMs }) => ({ timeMs: timeMs + durationMs }));
    },
  };
}
