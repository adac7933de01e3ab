import { formatDateRange, formatLocalDate, formatShortDate } from '@/lib/format/date';
import { addLocalDays } from '@/lib/time/local-time';
import type { DateRange, LocalDate, Weekday } from '@/lib/time/local-time';
import { getPeriodRange } from '@/lib/time/period';
import type { PeriodUnit } from '@/lib/time/period';

export interface ReportPeriod {
  unit: PeriodUnit;
  dateRange: DateRange;
  firstWeekday: Weekday;
}

/** Returns the week, month or year that contains `date`. */
export function createReportPeriod(
  unit: PeriodUnit,
  date: LocalDate,
  firstWeekday: Weekday,
): ReportPeriod {
  return { unit, dateRange: getPeriodRange(unit, date, firstWeekday), firstWeekday };
}

export function getPreviousPeriod({ unit, dateRange, firstWeekday }: ReportPeriod): ReportPeriod {
  return createReportPeriod(unit, addLocalDays(dateRange.from, -1), firstWeekday);
}

export function getNextPeriod({ unit, dateRange, firstWeekday }: ReportPeriod): ReportPeriod {
  return createReportPeriod(unit, addLocalDays(dateRange.to, 1), firstWeekday);
}

export function hasPeriodEnded({ dateRange }: ReportPeriod, today: LocalDate): boolean {
  return dateRange.to < today;
}

/** Returns the months of a year, or the days of a week or month. */
export function splitPeriod({ unit, dateRange, firstWeekday }: ReportPeriod): DateRange[] {
  const ranges: DateRange[] = [];
  let date = dateRange.from;
  while (date <= dateRange.to) {
    const range =
      unit === 'year' ? getPeriodRange('month', date, firstWeekday) : { from: date, to: date };
    ranges.push(range);
    date = addLocalDays(range.to, 1);
  }
  return ranges;
}

/** `Mar 7 – Mar 13`, `March 2027` or `2027`. A week outside the current year has its year. */
export function formatPeriodTitle({ unit, dateRange }: ReportPeriod, today: LocalDate): string {
  const { from, to } = dateRange;
  if (unit !== 'week') return formatLocalDate(from, unit === 'month' ? 'MMMM yyyy' : 'yyyy');

  const startsThisYear = formatLocalDate(from, 'yyyy') === formatLocalDate(today, 'yyyy');
  return startsThisYear
    ? `${formatShortDate(from, today)} – ${formatShortDate(to, today)}`
    : formatDateRange(dateRange);
}
