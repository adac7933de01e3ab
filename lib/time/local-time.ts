import { addDays } from 'date-fns/addDays';
import { getDay } from 'date-fns/getDay';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { Clock } from '@/lib/services';

/** `YYYY-MM-DD`, with no time zone. Compares correctly as a string. */
export type LocalDate = string;
/** `HH:mm` on a 24-hour clock. Compares correctly as a string. */
export type LocalTime = string;

/** 0 is Sunday. */
export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Includes both ends. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

function formatLocalTimestamp(timeMs: number, utcOffsetMinutes: number): string {
  return new Date(timeMs + utcOffsetMinutes * MINUTE_MS).toISOString();
}

export function getLocalDate(timeMs: number, utcOffsetMinutes: number): LocalDate {
  return formatLocalTimestamp(timeMs, utcOffsetMinutes).slice(0, 10);
}

export function getLocalTime(timeMs: number, utcOffsetMinutes: number): LocalTime {
  return formatLocalTimestamp(timeMs, utcOffsetMinutes).slice(11, 16);
}

export function getToday(clock: Clock): LocalDate {
  const timeMs = clock.getTimeMs();
  return getLocalDate(timeMs, clock.getUtcOffsetMinutes(timeMs));
}

/** Returns the instant of a wall-clock date and time at a fixed UTC offset. */
export function getTimeMsAtOffset(
  date: LocalDate,
  time: LocalTime,
  utcOffsetMinutes: number,
): number {
  return Date.parse(`${date}T${time}:00Z`) - utcOffsetMinutes * MINUTE_MS;
}

/**
 * Returns the instant of a wall-clock date and time in the time zone of `clock`. A time that occurs
 * twice resolves to its first occurrence; a skipped time moves forward by the length of the gap.
 */
export function getTimeMsInZone(date: LocalDate, time: LocalTime, clock: Clock): number {
  const approximateTimeMs = getTimeMsAtOffset(date, time, 0);
  const offsetBefore = clock.getUtcOffsetMinutes(approximateTimeMs - DAY_MS);
  const offsetAfter = clock.getUtcOffsetMinutes(approximateTimeMs + DAY_MS);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => clock.getUtcOffsetMinutes(getTimeMsAtOffset(date, time, offset)) === offset,
  );
  return getTimeMsAtOffset(date, time, validOffset ?? offsetBefore);
}

/** Returns midnight of `date` in the JavaScript time zone, for calendar arithmetic in date-fns. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** The inverse of `parseLocalDate`. */
export function serializeLocalDate(date: Date): LocalDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return serializeLocalDate(addDays(parseLocalDate(date), dayCount));
}

export function getWeekday(date: LocalDate): Weekday {
  return getDay(parseLocalDate(date)) as Weekday;
}
