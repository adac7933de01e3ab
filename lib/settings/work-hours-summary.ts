import type { Formatter } from '@/lib/format/formatter';
import { formatShortWeekday, sortWeek } from '@/lib/settings/weekdays';
import type { WorkHours } from '@/lib/settings/work-hours';
import type { Weekday } from '@/lib/time/local-time';

const MIN_RANGE_DAY_COUNT = 3;

/** Returns the short names of the work days, with consecutive days in one group. */
function groupWorkDayNames(sortedWeek: WorkHours[]): string[][] {
  const groups: string[][] = [];
  for (const [index, day] of sortedWeek.entries()) {
    if (!day.enabled) continue;
    if (!sortedWeek[index - 1]?.enabled) groups.push([]);
    groups.at(-1)?.push(formatShortWeekday(day.weekday));
  }
  return groups;
}

function formatWorkDays(sortedWeek: WorkHours[]): string {
  if (sortedWeek.every((day) => day.enabled)) return 'Every day';
  return groupWorkDayNames(sortedWeek)
    .flatMap((names) =>
      names.length < MIN_RANGE_DAY_COUNT ? names : `${names[0]}–${names.at(-1)}`,
    )
    .join(', ');
}

/** `Mon–Fri, 9:00 AM – 5:00 PM`, `Mon, Wed–Sat, hours vary` or `No work days`. */
export function formatWorkHoursSummary(
  week: WorkHours[],
  firstWeekday: Weekday,
  { formatTime }: Formatter,
): string {
  const workDays = week.filter((day) => day.enabled);
  const [firstWorkDay] = workDays;
  if (!firstWorkDay) return 'No work days';

  const { start, end } = firstWorkDay;
  const hasSameHours = workDays.every((day) => day.start === start && day.end === end);
  const hoursText = hasSameHours ? `${formatTime(start)} – ${formatTime(end)}` : 'hours vary';
  return `${formatWorkDays(sortWeek(week, firstWeekday))}, ${hoursText}`;
}
