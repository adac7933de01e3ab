import { getLocalDate, getLocalTime, getWeekday } from '@/lib/time/local-time';
import type { LocalTime, Weekday } from '@/lib/time/local-time';

export interface WorkHours {
  weekday: Weekday;
  enabled: boolean;
  start: LocalTime;
  end: LocalTime;
}

/** Work hours include their start and exclude their end. */
export function isWithinWorkHours(
  week: WorkHours[],
  timeMs: number,
  utcOffsetMinutes: number,
): boolean {
  const weekday = getWeekday(getLocalDate(timeMs, utcOffsetMinutes));
  const time = getLocalTime(timeMs, utcOffsetMinutes);
  return week.some(
    (day) => day.weekday === weekday && day.enabled && day.start <= time && time < day.end,
  );
}
