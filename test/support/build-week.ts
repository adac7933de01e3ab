import type { WorkHours } from '@/lib/settings/work-hours';
import { WEEKDAYS } from '@/lib/time/local-time';
import type { Weekday } from '@/lib/time/local-time';

/** Returns a week, Sunday first, in which `workWeekdays` are enabled from 09:00 to 17:00. */
export function buildWeek(
  workWeekdays: readonly number[],
  overrides: Partial<Record<Weekday, Partial<WorkHours>>> = {},
): WorkHours[] {
  return WEEKDAYS.map((weekday) => ({
    weekday,
    enabled: workWeekdays.includes(weekday),
    start: '09:00',
    end: '17:00',
    ...overrides[weekday],
  }));
}
