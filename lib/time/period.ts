import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { startOfYear } from 'date-fns/startOfYear';
import { parseLocalDate, serializeLocalDate } from '@/lib/time/local-time';
import type { DateRange, LocalDate, Weekday } from '@/lib/time/local-time';

export type PeriodUnit = 'week' | 'month' | 'year';

function createDateRange(start: Date, end: Date): DateRange {
  return { from: serializeLocalDate(start), to: serializeLocalDate(end) };
}

/** Returns the calendar week, month or year that contains `date`. */
export function getPeriodRange(
  unit: PeriodUnit,
  date: LocalDate,
  firstWeekday: Weekday,
): DateRange {
  const day = parseLocalDate(date);
  const weekOptions = { weekStartsOn: firstWeekday };
  switch (unit) {
    case 'week':
      return createDateRange(startOfWeek(day, weekOptions), endOfWeek(day, weekOptions));
    case 'month':
      return createDateRange(startOfMonth(day), endOfMonth(day));
    case 'year':
      return createDateRange(startOfYear(day), endOfYear(day));
  }
}
