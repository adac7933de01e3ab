import type { WorkHours } from '@/lib/settings/work-hours';
import { WEEKDAYS } from '@/lib/time/local-time';
import type { Weekday } from '@/lib/time/local-time';

export const MONDAY: Weekday = 1;

export const WEEKDAY_NAMES: Record<Weekday, string> = {
  0: 'Sunday',
  1: 'Monday',
  2: 'Tuesday',
  3: 'Wednesday',
  4: 'Thursday',
  5: 'Friday',
  6: 'Saturday',
};

/** `Mon`. */
export function formatShortWeekday(weekday: Weekday): string {
  return WEEKDAY_NAMES[weekday].slice(0, 3);
}

/** Returns a copy of `week` that starts on `firstWeekday`. */
export function sortWeek(week: WorkHours[], firstWeekday: Weekday): WorkHours[] {
  function getDayIndex({ weekday }: WorkHours): number {
    return (weekday - firstWeekday + WEEKDAYS.length) % WEEKDAYS.length;
  }
  return [...week].sort((first, second) => getDayIndex(first) - getDayIndex(second));
}
