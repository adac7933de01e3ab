import type { Clock } from '@/lib/services';
import { isWithinWorkHours } from '@/lib/settings/work-hours';
import type { WorkHours } from '@/lib/settings/work-hours';
import {
  addLocalDays,
  getLocalDate,
  getLocalTime,
  getTimeMsInZone,
  getToday,
  getWeekday,
  MINUTE_MS,
} from '@/lib/time/local-time';

/** Returns `YYYY-MM-DDTHH:mm` on the simulated phone, as a `datetime-local` input takes it. */
export function formatInputValue(timeMs: number, clock: Clock): string {
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(timeMs);
  return `${getLocalDate(timeMs, utcOffsetMinutes)}T${getLocalTime(timeMs, utcOffsetMinutes)}`;
}

export function parseInputValue(value: string, clock: Clock): number {
  return getTimeMsInZone(value.slice(0, 10), value.slice(11, 16), clock);
}

/** Returns now if a call answered within a minute is in work hours, else their next start. */
export function findWorkingTimeMs(week: WorkHours[], clock: Clock): number {
  const timeMs = clock.getTimeMs();
  const isWorkingTime = [timeMs, timeMs + MINUTE_MS].every((instantMs) =>
    isWithinWorkHours(week, instantMs, clock.getUtcOffsetMinutes(instantMs)),
  );
  if (isWorkingTime) return timeMs;

  for (let dayOffset = 0; dayOffset <= 7; dayOffset += 1) {
    const date = addLocalDays(getToday(clock), dayOffset);
    const day = week.find(({ weekday, enabled }) => enabled && weekday === getWeekday(date));
    const startMs = day ? getTimeMsInZone(date, day.start, clock) : 0;
    if (startMs > timeMs) return startMs;
  }
  return timeMs;
}
