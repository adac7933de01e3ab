import * as z from 'zod';
import type { Runtime } from '@/lib/runtime';
import { MONDAY, sortWeek } from '@/lib/settings/weekdays';
import type { WorkHours } from '@/lib/settings/work-hours';
import { WEEKDAYS } from '@/lib/time/local-time';
import { findInputError, parseInput } from '@/lib/validation';

const MIDNIGHT = '00:00';

const daySchema = z
  .object({
    weekday: z.literal(WEEKDAYS),
    enabled: z.boolean(),
    start: z.string(),
    end: z.string(),
  })
  .refine((day) => !day.enabled || day.end !== MIDNIGHT, {
    error: 'End time must be before midnight',
    abort: true,
  })
  .refine((day) => !day.enabled || day.end > day.start, 'End time must be after start time');

const weekSchema = z.array(daySchema);

export function findDayError(day: WorkHours): string | undefined {
  return findInputError(daySchema, day);
}

export function isWeekValid(week: WorkHours[]): boolean {
  return weekSchema.safeParse(week).success;
}

export function replaceDay(week: WorkHours[], changedDay: WorkHours): WorkHours[] {
  return week.map((day) => (day.weekday === changedDay.weekday ? changedDay : day));
}

/** Returns Monday, or the next work day when Monday is off. */
export function findCopySource(week: WorkHours[]): WorkHours | undefined {
  return sortWeek(week, MONDAY).find((day) => day.enabled);
}

export function copyHoursToWorkDays(week: WorkHours[], { start, end }: WorkHours): WorkHours[] {
  return week.map((day) => (day.enabled ? { ...day, start, end } : day));
}

export async function saveWorkHours({ repositories }: Runtime, week: WorkHours[]): Promise<void> {
  await repositories.settings.saveWorkHours(parseInput(weekSchema, week, 'week'));
}
